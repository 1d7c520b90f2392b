/**
 * Calls `listener(value, previousValue)` now and whenever the selected value changes.
 * Returns the function that unsubscribes.
 */
export function observeStore(store, selector, listener) {
  let currentValue = selector(store.getState());
  const unsubscribe = store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selector(store.getState());
    if (currentValue !== previousValue) listener(currentValue, previousValue);
  });
  listener(currentValue, undefined);
  return unsubscribe;
}
