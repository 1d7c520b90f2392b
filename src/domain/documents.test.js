import { buildDocumentFileName, formatDownloadProgress, PROOF_ZIP } from "@/domain/documents";

it.each([
  ["WH/OUT/00042", "proof-of-load-WH-OUT-00042.zip"],
  ["../Łódź #7?", "proof-of-load-Łódź-7.zip"],
  ["%", "proof-of-load.zip"],
])("names the file of shipment %s safely", (shipmentNumber, expectedName) => {
  expect(buildDocumentFileName(PROOF_ZIP, shipmentNumber)).toBe(expectedName);
});

it("shows progress without a total when the length is unknown", () => {
  const progress = { bytesWritten: 3 * 1024 * 1024, totalBytes: -1 };

  expect(formatDownloadProgress(progress)).toBe("3.0 MB downloaded");
});
