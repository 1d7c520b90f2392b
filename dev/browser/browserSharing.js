/** A browser saves the file in place of opening a share sheet. */
export const browserSharing = {
  async shareFile({ uri, fileName }) {
    const link = document.createElement("a");
    link.href = uri;
    link.download = fileName;
    link.click();
  },
};
