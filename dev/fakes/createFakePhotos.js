/** A photo adapter for tests. A resized photo's URI is its source URI with a suffix. */
export function createFakePhotos() {
  const deletedUris = [];
  return {
    deletedUris,
    resizePhoto: async (uri) => `${uri}.resized`,
    deletePhoto(uri) {
      deletedUris.push(uri);
    },
  };
}
