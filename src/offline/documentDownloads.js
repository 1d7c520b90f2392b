import { buildDocumentFileName } from "@/domain/documents";

const DIRECTORY = "documents";
// The app that receives a file may read it after the share sheet has closed, so the newest stay.
const KEPT_FILE_COUNT = 2;

async function removeOldDocuments(fileStore) {
  const entries = await fileStore.listEntries(DIRECTORY);
  entries.sort((first, second) => second.modifiedAt - first.modifiedAt);
  for (const { name } of entries.slice(KEPT_FILE_COUNT)) {
    await fileStore.remove(`${DIRECTORY}/${name}`);
  }
}

/**
 * Downloads the current version of a shipment's document, and resolves to the file to share.
 * `options` holds `onProgress` and `signal`.
 */
export async function downloadDocument({ device, downloadFile }, shipment, documentType, options) {
  const { cacheFiles } = device;
  const fileName = buildDocumentFileName(documentType, shipment.number);
  const path = `${DIRECTORY}/${fileName}`;
  await removeOldDocuments(cacheFiles);
  await downloadFile(`/shipments/${shipment.id}/${documentType.route}`, cacheFiles, path, options);
  return { uri: await cacheFiles.getUri(path), fileName, mimeType: documentType.mimeType };
}
