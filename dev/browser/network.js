/** Stand-in for NetInfo: the browser's `online` and `offline` events. */
export const network = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    addEventListener('online', notifyListener);
    addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      removeEventListener('online', notifyListener);
      removeEventListener('offline', notifyListener);
    };
  },
};
