/** Returns the part of RTK Query's state to persist: the newest results within `maxCharacters`. */
export function limitQueryCache({ queries, provided }, maxCharacters) {
  const limitedCache = { queries: {}, mutations: {}, provided: { keys: {} } };
  const newestEntries = Object.entries(queries)
    .filter(([, entry]) => entry.data !== undefined)
    .sort(([, first], [, second]) => second.fulfilledTimeStamp - first.fulfilledTimeStamp);

  let characterCount = JSON.stringify(limitedCache).length;
  for (const [cacheKey, entry] of newestEntries) {
    // RTK Query does not restore a pending entry, although it still holds the last result.
    const fulfilledEntry = { ...entry, status: "fulfilled", error: undefined };
    const tags = provided.keys[cacheKey] ?? [];
    const entryLength = JSON.stringify([cacheKey, fulfilledEntry, cacheKey, tags]).length;
    // One long list must not displace every other result.
    if (entryLength > maxCharacters / 2) continue;
    characterCount += entryLength;
    if (characterCount > maxCharacters) break;
    limitedCache.queries[cacheKey] = fulfilledEntry;
    limitedCache.provided.keys[cacheKey] = tags;
  }
  return limitedCache;
}
