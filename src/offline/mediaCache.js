const MEDIA_DIRECTORY = "media";
// iOS chooses the video decoder by the file extension.
const EXTENSIONS_BY_KIND = { image: "jpg", video: "mp4" };

/**
 * Keeps viewed stills and clips as files, and removes the oldest beyond `maxBytes`. Media on the
 * server is immutable, so a file named after its API path never goes stale.
 */
export function createMediaCache({ fileStore, downloadFile, maxBytes }) {
  const pendingDownloads = new Map();

  const getFilePath = (apiPath, kind) =>
    `${MEDIA_DIRECTORY}/${apiPath.replace(/\W/g, "_")}.${EXTENSIONS_BY_KIND[kind]}`;

  async function evictOldestFiles() {
    const entries = await fileStore.listEntries(MEDIA_DIRECTORY);
    entries.sort((first, second) => second.modifiedAt - first.modifiedAt);
    let totalBytes = 0;
    for (const { name, sizeBytes } of entries) {
      totalBytes += sizeBytes;
      if (totalBytes > maxBytes) await fileStore.remove(`${MEDIA_DIRECTORY}/${name}`);
    }
  }

  async function storeFile(apiPath, filePath) {
    try {
      await downloadFile(apiPath, fileStore, filePath);
    } finally {
      pendingDownloads.delete(filePath);
      // One directory listing serves a whole screen of thumbnails.
      if (pendingDownloads.size === 0) await evictOldestFiles();
    }
  }

  return {
    /** Resolves to the cached file's URI, or to null if it is not cached. */
    async findUri(apiPath, kind) {
      const filePath = getFilePath(apiPath, kind);
      return (await fileStore.exists(filePath)) ? fileStore.getUri(filePath) : null;
    },

    /** Resolves to the cached file's URI, downloading it first if necessary. */
    async loadUri(apiPath, kind) {
      const filePath = getFilePath(apiPath, kind);
      if (!(await fileStore.exists(filePath))) {
        if (!pendingDownloads.has(filePath)) {
          pendingDownloads.set(filePath, storeFile(apiPath, filePath));
        }
        await pendingDownloads.get(filePath);
      }
      return fileStore.getUri(filePath);
    },

    removeFile: (apiPath, kind) => fileStore.remove(getFilePath(apiPath, kind)),
  };
}
