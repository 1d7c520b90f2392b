/** A stand-in for an adapter that reports one changing value, such as the network state. */
export function createObservableValue(initialValue) {
  const listeners = new Set();
  let currentValue = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
