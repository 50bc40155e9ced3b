import type { ConnectivityMonitor } from '@/providers/dependencies';

/** Uses the browser's own events: NetInfo starts stale on the web and repeats events. */
export function createConnectivityMonitor(): ConnectivityMonitor {
  return {
    subscribe(listener) {
      const notify = (): void => listener(navigator.onLine);
      window.addEventListener('online', notify);
      window.addEventListener('offline', notify);
      notify();
      return () => {
        window.removeEventListener('online', notify);
        window.removeEventListener('offline', notify);
      };
    },
  };
}
