/** The documents of a shipment. `route` is the last segment of the API path. */
export const PROOF_PDF = {
  route: "proof.pdf",
  mimeType: "application/pdf",
  fileNamePrefix: "proof-of-load",
  label: "Proof of load (PDF)",
  description: "Pallets, load times, stills and damage",
  icon: "document-text-outline",
};

export const PROOF_ZIP = {
  route: "proof.zip",
  mimeType: "application/zip",
  fileNamePrefix: "proof-of-load",
  label: "Proof with videos (ZIP)",
  description: "The PDF and all original videos and photos",
  icon: "archive-outline",
};

export const LABELS_PDF = {
  route: "labels.pdf",
  mimeType: "application/pdf",
  fileNamePrefix: "labels",
  label: "Pallet labels (PDF)",
  description: "Large markers for the dock camera",
  icon: "qr-code-outline",
};

const MAX_NUMBER_LENGTH = 50;
const MEGABYTE = 1024 * 1024;

/** Returns a name such as "proof-of-load-SH-1042.pdf", whatever `shipmentNumber` holds. */
export function buildDocumentFileName({ route, fileNamePrefix }, shipmentNumber) {
  const words = shipmentNumber.slice(0, MAX_NUMBER_LENGTH).match(/[\p{L}\p{N}_]+/gu) ?? [];
  const extension = route.split(".")[1];
  return `${[fileNamePrefix, ...words].join("-")}.${extension}`;
}

/** `totalBytes` is -1 where a proxy has removed the response's length. */
export function formatDownloadProgress({ bytesWritten, totalBytes }) {
  const formatMegabytes = (byteCount) => Math.max(byteCount / MEGABYTE, 0.1).toFixed(1);
  if (bytesWritten === 0) return "Preparing the file…";
  const totalText = totalBytes > 0 ? ` of ${formatMegabytes(totalBytes)}` : "";
  return `${formatMegabytes(bytesWritten)}${totalText} MB downloaded`;
}
