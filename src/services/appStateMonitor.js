import { AppState } from 'react-native';

import { appStateChanged } from '../store/appStatusSlice';
import { setYieldEnabled } from '../utils/yieldToEventLoop';

/** Mirrors AppState into the store, and writes pending state before the system can kill the app. */
export function startAppStateMonitor({ store, flushStore }) {
  setYieldEnabled(true);
  const subscription = AppState.addEventListener('change', appState => {
    // Android runs no timer in the background, so a write that yields would never finish there.
    setYieldEnabled(appState !== 'background');
    store.dispatch(appStateChanged(appState));
    if (appState === 'background') {
      // A failed write is repeated by the next one.
      flushStore().catch(() => {});
    }
  });
  return () => subscription.remove();
}
