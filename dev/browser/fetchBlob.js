/** Downloads `url` as the native downloader does: with progress, rejecting unless it gets a 2xx. */
export async function fetchBlob(url, { headers, onProgress, signal } = {}) {
  const response = await fetch(url, { headers, signal, cache: "no-store" });
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}.`);

  const totalBytes = Number(response.headers.get("Content-Length") ?? -1);
  const chunks = [];
  let bytesWritten = 0;
  for await (const chunk of response.body) {
    chunks.push(chunk);
    bytesWritten += chunk.length;
    onProgress?.({ bytesWritten, totalBytes });
  }
  return new Blob(chunks, { type: response.headers.get("Content-Type") });
}
