export const DEBOUNCE_MS = 300;
export const MAX_DELAY_MS = 1_500;

/**
 * Coalesces a burst of cache tags into one `onFlush(tags)`: DEBOUNCE_MS after the last tag, and at
 * most MAX_DELAY_MS after the first.
 */
export function createTagBuffer(onFlush) {
  const tagsByKey = new Map();
  let debounceTimer = null;
  let maxDelayTimer = null;

  function clearTags() {
    clearTimeout(debounceTimer);
    clearTimeout(maxDelayTimer);
    maxDelayTimer = null;
    tagsByKey.clear();
  }

  function flushTags() {
    const tags = [...tagsByKey.values()];
    clearTags();
    onFlush(tags);
  }

  function addTags(tags) {
    for (const tag of tags) tagsByKey.set(`${tag.type}:${tag.id}`, tag);
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(flushTags, DEBOUNCE_MS);
    maxDelayTimer ??= setTimeout(flushTags, MAX_DELAY_MS);
  }

  return { addTags, clearTags };
}
