/**
 * Passes notification presses to listeners. A press that launches the app
 * precedes every subscription, so it is held for the first listener.
 */
export function createPressChannel() {
  const listeners = new Set();
  let pendingData = null;

  return {
    publish(data) {
      pendingData = listeners.size === 0 ? data : null;
      listeners.forEach(listener => listener(data));
    },

    subscribe(listener) {
      listeners.add(listener);
      if (pendingData) {
        const data = pendingData;
        pendingData = null;
        listener(data);
      }
      return () => listeners.delete(listener);
    },
  };
}
