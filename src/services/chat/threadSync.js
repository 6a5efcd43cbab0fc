import { ignoreApiError } from '../../api/ApiError';
import { selectIsOnline } from '../../store/appStatusSlice';
import { hasGap, isThreadLoaded } from '../../store/chat/thread';
import { selectThread } from '../../store/chat/threadsSlice';
import {
  catchUpThread,
  receiveLiveMessage,
} from '../../store/chat/threadThunks';
import { observeStore } from '../../store/observeStore';
import { selectRecentReferralIds } from '../../store/referrals/recentReferralsSlice';
import { selectReferral } from '../../store/referrals/recordsSlice';
import { selectLastSyncedAt } from '../../store/session/sessionSlice';
import { combineCleanups } from '../../utils/combineCleanups';

const selectLastOpenedId = state => selectRecentReferralIds(state)[0];

function isThreadStale(state, referralId) {
  const thread = selectThread(state, referralId);
  return (
    !isThreadLoaded(thread) ||
    hasGap(thread) ||
    selectReferral(state, referralId)?.lastMessageSequence >
      thread.syncedSequence
  );
}

/** Applies live messages, and keeps the recent referrals' threads current for reading offline. */
export function startThreadSync({ store, socket }) {
  const fetchingIds = new Set();

  async function syncThread(referralId) {
    if (fetchingIds.has(referralId) || !selectIsOnline(store.getState())) {
      return;
    }
    fetchingIds.add(referralId);
    await store
      .dispatch(catchUpThread(referralId, { isBackground: true }))
      .catch(ignoreApiError);
    fetchingIds.delete(referralId);
  }

  function syncStaleThreads() {
    const state = store.getState();
    selectRecentReferralIds(state)
      .filter(referralId => isThreadStale(state, referralId))
      .forEach(syncThread);
  }

  function handleMessage({ message }) {
    store.dispatch(receiveLiveMessage(message));
    if (hasGap(selectThread(store.getState(), message.referralId))) {
      syncThread(message.referralId);
    }
  }

  return combineCleanups([
    socket.subscribe('message.new', handleMessage),
    observeStore(store, selectLastOpenedId, referralId => {
      if (referralId) {
        syncThread(referralId);
      }
    }),
    // A completed sync has refreshed each referral's `lastMessageSequence`.
    observeStore(store, selectLastSyncedAt, syncStaleThreads),
  ]);
}
