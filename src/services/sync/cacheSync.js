import { selectIsOnline } from '../../store/appStatusSlice';
import { observeStore } from '../../store/observeStore';
import { fetchRecord } from '../../store/referrals/referralThunks';
import { combineCleanups } from '../../utils/combineCleanups';
import { createFullSync, SYNC_RETRY_DELAY_MS } from './fullSync';

/** A sync is only gap-free once the socket is ready, but must not depend on the socket working. */
export const SOCKET_GRACE_MS = 2_000;
/** Above this many changed referrals, as in a back-fill, one snapshot is cheaper. */
export const MAX_PENDING_REFERRALS = 25;

/** Keeps the cached referrals, members and account equal to the server's. */
export function startCacheSync({ store, socket }) {
  const { scheduleSync, stop } = createFullSync(store);
  const pendingIds = new Set();
  let isFetching = false;

  async function fetchPendingRecords() {
    isFetching = true;
    // Iteration also visits the IDs that are added while a request is in flight.
    for (const referralId of pendingIds) {
      pendingIds.delete(referralId);
      try {
        await store.dispatch(fetchRecord(referralId, { isBackground: true }));
      } catch (error) {
        if (error.code !== 'not_found') {
          scheduleSync(SYNC_RETRY_DELAY_MS);
        }
      }
    }
    isFetching = false;
  }

  function handleReferralChanged({ referralId }) {
    pendingIds.add(referralId);
    if (pendingIds.size > MAX_PENDING_REFERRALS) {
      pendingIds.clear();
      scheduleSync(SOCKET_GRACE_MS);
    } else if (!isFetching) {
      fetchPendingRecords();
    }
  }

  scheduleSync(SOCKET_GRACE_MS);
  return combineCleanups([
    socket.subscribe('ready', () => scheduleSync(0)),
    socket.subscribe('resync', () => scheduleSync(0)),
    socket.subscribe('referral.changed', handleReferralChanged),
    observeStore(store, selectIsOnline, isOnline => {
      if (isOnline) {
        scheduleSync(SOCKET_GRACE_MS);
      }
    }),
    () => pendingIds.clear(),
    stop,
  ]);
}
