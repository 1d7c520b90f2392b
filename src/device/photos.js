import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.7;

export const photos = {
  /** Writes an upright, reduced JPEG copy of uri to the cache directory, and returns its URI. */
  async resizePhoto(uri) {
    const context = ImageManipulator.manipulate(uri, {
      maxWidth: MAX_EDGE_PX,
      maxHeight: MAX_EDGE_PX,
    });
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // Without this, each native bitmap stays in memory until the next garbage collection.
    context.release();
    image.release();
    return result.uri;
  },

  /** Deletes a file that the camera or resizePhoto wrote. */
  deletePhoto(uri) {
    const file = new File(uri);
    // The system can clear the cache directory at any time.
    if (file.exists) file.delete();
  },
};
