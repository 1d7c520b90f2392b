import { useEffect, useRef, useState } from "react";

import { useDependencies } from "@/hooks/useDependencies";
import { downloadDocument } from "@/offline/documentDownloads";

const NO_PROGRESS = { bytesWritten: 0, totalBytes: -1 };

/**
 * Downloads a document of `shipment` and opens the share sheet.
 * `download` is null, or {documentType, progress}, or {documentType, hasFailed}.
 * Unmounting cancels the download.
 */
export function useDocumentSharing(shipment) {
  const dependencies = useDependencies();
  const [download, setDownload] = useState(null);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function shareDocument(documentType) {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onProgress = (progress) => setDownload({ documentType, progress });

    onProgress(NO_PROGRESS);
    try {
      const options = { onProgress, signal };
      const file = await downloadDocument(dependencies, shipment, documentType, options);
      if (signal.aborted) return;
      await dependencies.device.sharing.shareFile(file);
      setDownload(null);
    } catch {
      if (!signal.aborted) setDownload({ documentType, hasFailed: true });
    }
  }

  return { download, shareDocument };
}
