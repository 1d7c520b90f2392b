// A page of 50 full trucks is about 600 kB.
const PAGE_TIMEOUT_MS = 60_000;
// Paging stops at this number of shipments and assets together: about 370 full trucks.
const SNAPSHOT_RECORD_LIMIT = 10_000;

export function countSnapshotRecords(records) {
  return records.reduce((count, record) => count + 1 + (record.assets?.length ?? 0), 0);
}

async function requestRecords(httpClient, url, siteId, signal) {
  const records = [];
  let cursor;
  do {
    const config = { params: { siteId, cursor }, signal, timeout: PAGE_TIMEOUT_MS };
    const { data } = await httpClient.get(url, config);
    records.push(...data.results);
    cursor = data.nextCursor;
  } while (cursor && countSnapshotRecords(records) < SNAPSHOT_RECORD_LIMIT);
  return records;
}

export async function requestSiteSnapshot(httpClient, siteId, signal) {
  const fetchedAt = Date.now();
  const [shipments, damageTypes] = await Promise.all([
    requestRecords(httpClient, "/open-shipments", siteId, signal),
    requestRecords(httpClient, "/damage-types", siteId, signal),
  ]);
  return { siteId, fetchedAt, shipments, damageTypes };
}
