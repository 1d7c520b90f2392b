import { getFileName, isWithinPath, listChildren } from "../fakes/filePaths";
import { fetchBlob } from "./fetchBlob";

/** A file store in the browser's Cache Storage, which survives a reload. */
export function createBrowserFileStore(cacheName) {
  const openCache = () => caches.open(cacheName);
  const getKey = (path) => `/${encodeURIComponent(path)}`;

  async function writeBlob(path, blob) {
    const headers = {
      "Content-Type": blob.type,
      "Size-Bytes": blob.size,
      "Modified-At": Date.now(),
    };
    const cache = await openCache();
    await cache.put(getKey(path), new Response(blob, { headers }));
  }

  async function findResponse(path) {
    const cache = await openCache();
    return cache.match(getKey(path));
  }

  async function readBlob(path) {
    const response = await findResponse(path);
    if (!response) throw new Error(`File ${path} does not exist.`);
    return response.blob();
  }

  async function listPathsWithin(path) {
    const cache = await openCache();
    const requests = await cache.keys();
    return requests
      .map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)))
      .filter((filePath) => isWithinPath(filePath, path));
  }

  async function describeFile(path) {
    const response = await findResponse(path);
    const readNumber = (name) => Number(response?.headers.get(name) ?? 0);
    return { path, sizeBytes: readNumber("Size-Bytes"), modifiedAt: readNumber("Modified-At") };
  }

  return {
    exists: async (path) => (await listPathsWithin(path)).length > 0,
    getUri: async (path) => URL.createObjectURL(await readBlob(path)),
    readText: async (path) => (await readBlob(path)).text(),
    writeText: (path, text) => writeBlob(path, new Blob([text], { type: "text/plain" })),
    importFile: async (sourceUri, path) => writeBlob(path, await fetchBlob(sourceUri)),
    downloadFile: async (url, path, options) => writeBlob(path, await fetchBlob(url, options)),
    createFormPart: async (path, type) =>
      new File([await readBlob(path)], getFileName(path), { type }),

    async listEntries(path) {
      const paths = await listPathsWithin(path);
      return listChildren(await Promise.all(paths.map(describeFile)), path);
    },

    async remove(path) {
      const cache = await openCache();
      const paths = await listPathsWithin(path);
      await Promise.all(paths.map((filePath) => cache.delete(getKey(filePath))));
    },
  };
}
