export function createEmitter() {
  const listenersByEvent = new Map();

  return {
    /** Returns a function that unsubscribes `listener`. */
    subscribe(eventName, listener) {
      const listeners = listenersByEvent.get(eventName) ?? new Set();
      listenersByEvent.set(eventName, listeners.add(listener));
      return () => {
        listeners.delete(listener);
      };
    },
    emit(eventName, payload) {
      const listeners = [...(listenersByEvent.get(eventName) ?? [])];
      listeners.forEach(listener => listener(payload));
    },
  };
}
