import { getFileName, isWithinPath, listChildren } from "./filePaths";

/**
 * A file store in memory. `files` maps each path to its text; an imported file holds its source URI.
 * `requestFile(url, headers)` supplies the text of a download.
 */
export function createMemoryFileStore({ rootUri = "file:///documents", requestFile } = {}) {
  const files = new Map();

  function writeFile(path, text) {
    // Insertion order stands for the modification time.
    files.delete(path);
    files.set(path, text);
  }

  function readFile(path) {
    if (!files.has(path)) throw new Error(`File ${path} does not exist.`);
    return files.get(path);
  }

  const listPathsWithin = (path) =>
    [...files.keys()].filter((filePath) => isWithinPath(filePath, path));

  const fileStore = {
    files,
    rootUri,
    exists: async (path) => files.has(path) || listPathsWithin(path).length > 0,
    getUri: async (path) => `${fileStore.rootUri}/${path}`,
    readText: async (path) => readFile(path),
    writeText: async (path, text) => writeFile(path, text),
    importFile: async (sourceUri, path) => writeFile(path, sourceUri),
    remove: async (path) => listPathsWithin(path).forEach((filePath) => files.delete(filePath)),

    async downloadFile(url, path, { headers, onProgress, signal } = {}) {
      const text = await requestFile(url, headers);
      if (signal?.aborted) throw new Error(`The download of ${url} was aborted.`);
      onProgress?.({ bytesWritten: text.length, totalBytes: text.length });
      writeFile(path, text);
    },

    async listEntries(directory) {
      const descriptions = [...files].map(([path, text], index) => ({
        path,
        sizeBytes: text.length,
        modifiedAt: index,
      }));
      return listChildren(descriptions, directory);
    },

    createFormPart: async (path, type) => new File([readFile(path)], getFileName(path), { type }),
  };
  return fileStore;
}
