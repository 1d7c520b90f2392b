import { Directory, File, Paths } from "expo-file-system";
import { v4 as createUuid } from "uuid";

/**
 * Reads and writes files under the directory `getRoot()`. Paths are relative, because iOS moves
 * the app's directories on an update.
 */
function createFileStore(getRoot) {
  const getFile = (path) => new File(getRoot(), path);

  // An interrupted write or download leaves a partial file, so each is moved in once complete.
  // The move deletes an existing file first, so data that must survive needs a new path.
  async function replaceFile(path, writeContent) {
    const temporaryFile = new File(Paths.cache, `${createUuid()}.tmp`);
    try {
      await writeContent(temporaryFile);
      const file = getFile(path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await temporaryFile.move(file, { overwrite: true });
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete();
      throw error;
    }
  }

  return {
    exists: async (path) => Paths.info(Paths.join(getRoot(), path)).exists,
    getUri: async (path) => getFile(path).uri,
    readText: async (path) => getFile(path).text(),
    writeText: (path, text) => replaceFile(path, (file) => file.write(text)),
    importFile: (sourceUri, path) => replaceFile(path, (file) => new File(sourceUri).copy(file)),

    /** `options` holds `headers`, `onProgress` and `signal`. Rejects unless the status is 2xx. */
    downloadFile: (url, path, options) =>
      replaceFile(path, (file) => File.downloadFileAsync(url, file, options)),

    async listEntries(path) {
      const directory = new Directory(getRoot(), path);
      if (!directory.exists) return [];
      return directory.list().map((entry) => ({
        name: entry.name,
        isDirectory: entry instanceof Directory,
        sizeBytes: entry.size,
        modifiedAt: entry.lastModified,
      }));
    },

    /** Removes a file or a directory tree, if it exists. The path "" is the whole store. */
    async remove(path) {
      const uri = Paths.join(getRoot(), path);
      const { exists, isDirectory } = Paths.info(uri);
      if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
    },

    /** Resolves to the value that React Native's FormData takes for a file. */
    async createFormPart(path, mimeType) {
      const { uri, name } = getFile(path);
      return { uri, name, type: mimeType };
    },
  };
}

export const documentFiles = createFileStore(() => Paths.document);
export const cacheFiles = createFileStore(() => new Directory(Paths.cache, "docktally"));
