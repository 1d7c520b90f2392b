import { useEffect, useState } from "react";

import { SEARCH_DEBOUNCE_MS } from "@/config";

/** Returns `value` once it has been unchanged for `delayMs`. */
export function useDebouncedValue(value, delayMs = SEARCH_DEBOUNCE_MS) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [value, delayMs]);

  return debouncedValue;
}
