import { AppState } from 'react-native';

import { appStateChanged } from '../store/appStatusSlice';

/** Mirrors AppState into the store, and writes pending state before the system can kill the app. */
export function startAppStateMonitor({ store, flushStore }) {
  const subscription = AppState.addEventListener('change', appState => {
    store.dispatch(appStateChanged(appState));
    if (appState === 'background') {
      // A failed write is repeated by the next one.
      flushStore().catch(() => {});
    }
  });
  return () => subscription.remove();
}
