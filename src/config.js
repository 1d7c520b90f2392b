export const API_URL = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "");

export const REQUEST_TIMEOUT_MS = 15_000;
export const SERVER_RETRY_INTERVAL_MS = 10_000;
export const SEARCH_DEBOUNCE_MS = 300;

export const QUERY_CACHE_LIFETIME_MS = 24 * 60 * 60 * 1000;
// Android reads at most about 2 MB from one AsyncStorage row, and a character takes up to 3 bytes.
export const QUERY_CACHE_MAX_CHARACTERS = 600_000;
export const MEDIA_CACHE_MAX_BYTES = 300 * 1024 * 1024;
export const CACHED_CLIP_MAX_BYTES = 50 * 1024 * 1024;
