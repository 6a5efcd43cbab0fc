/**
 * Calls `listener(value, previousValue)` whenever the value of `selector` changes, but not for the
 * current value. Returns a function that stops observing.
 */
export function observeStore(store, selector, listener) {
  let currentValue = selector(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selector(store.getState());
    if (currentValue !== previousValue) {
      listener(currentValue, previousValue);
    }
  });
}
