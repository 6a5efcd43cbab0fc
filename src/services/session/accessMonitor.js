import * as accountApi from '../../api/account';
import { ignoreApiError } from '../../api/ApiError';
import {
  selectIsInBackground,
  selectIsOnline,
} from '../../store/appStatusSlice';
import { observeStore } from '../../store/observeStore';
import { endAccess, expireSession } from '../../store/session/endSessionThunks';
import { selectSessionStatus } from '../../store/session/sessionSlice';
import { combineCleanups } from '../../utils/combineCleanups';
import { CLOSE_ACCESS_ENDED, CLOSE_SESSION_EXPIRED } from '../socket';

const EXPIRED_TOKEN_CHECK_INTERVAL_MS = 5 * 60_000;

const selectCanCheckExpiredToken = state =>
  selectSessionStatus(state) === 'expired' &&
  selectIsOnline(state) &&
  !selectIsInBackground(state);

/** Ends the session or wipes the phone when the server says so, over HTTP or the socket. */
export function startAccessMonitor({ store, client, socket }) {
  // Unsent work outlives the session, so the phone keeps asking whether its owner was removed.
  function checkExpiredToken() {
    if (selectCanCheckExpiredToken(store.getState())) {
      accountApi
        .getAccount(client, { isBackground: true })
        .catch(ignoreApiError);
    }
  }

  const intervalId = setInterval(
    checkExpiredToken,
    EXPIRED_TOKEN_CHECK_INTERVAL_MS,
  );
  checkExpiredToken();

  return combineCleanups([
    client.subscribe('error', error => {
      if (error.code === 'access_ended') {
        store.dispatch(endAccess());
      } else if (error.code === 'session_expired') {
        store.dispatch(expireSession());
      }
    }),
    socket.subscribe('closed', ({ code }) => {
      if (code === CLOSE_ACCESS_ENDED) {
        store.dispatch(endAccess());
      } else if (code === CLOSE_SESSION_EXPIRED) {
        store.dispatch(expireSession());
      }
    }),
    observeStore(store, selectCanCheckExpiredToken, checkExpiredToken),
    () => clearInterval(intervalId),
  ]);
}
