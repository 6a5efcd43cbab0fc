import { selectIsInBackground, selectIsOnline } from '../store/appStatusSlice';
import { observeStore } from '../store/observeStore';
import { combineCleanups } from '../utils/combineCleanups';

/** Keeps the socket connected, skipping its backoff when the network or the app comes back. */
export function startSocketConnection({ store, socket }) {
  socket.connect();
  return combineCleanups([
    observeStore(store, selectIsOnline, isOnline => {
      if (isOnline) {
        socket.reconnect();
      }
    }),
    observeStore(store, selectIsInBackground, isInBackground => {
      if (!isInBackground) {
        socket.reconnect();
      }
    }),
    socket.disconnect,
  ]);
}
