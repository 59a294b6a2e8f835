import type { WatchConnectivity } from './types';

// In Chromium NetInfo listens only for changes of link quality, and not for these events.
export const watchConnectivity: WatchConnectivity = (listener) => {
  const watching = new AbortController();
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => listener(navigator.onLine), { signal: watching.signal });
  }
  return () => watching.abort();
};
