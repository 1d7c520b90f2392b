const EVENT_NAMES = ["online", "offline"];

// In Chromium NetInfo listens to navigator.connection, which misses the return from offline mode.
export const browserNetwork = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    EVENT_NAMES.forEach((name) => window.addEventListener(name, notifyListener));
    notifyListener();
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, notifyListener));
  },
};
