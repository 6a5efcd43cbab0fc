import { AppState } from 'react-native';

/**
 * Lets touches and rendering run between two parts of a long computation. Android runs no timer in
 * the background, so there it does not wait, and leaving the app ends a wait that has begun.
 */
export function yieldToEventLoop() {
  if (AppState.currentState === 'background') {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const timerId = setTimeout(endWait, 0);
    const subscription = AppState.addEventListener('change', endWait);

    function endWait() {
      clearTimeout(timerId);
      subscription.remove();
      resolve();
    }
  });
}
