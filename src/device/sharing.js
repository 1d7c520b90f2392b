import { shareAsync } from "expo-sharing";

export const sharing = {
  /** Opens the share sheet for the local file `uri`, and resolves when the sheet closes. */
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
};
