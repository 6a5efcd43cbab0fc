import { listMessages, markMessagesRead } from '../../api/messages';
import { selectRecentReferralIds } from '../referrals/recentReferralsSlice';
import {
  chatPositionReceived,
  selectReferral,
} from '../referrals/recordsSlice';
import { selectUserId } from '../session/sessionSlice';
import { hasGap, hasOlderMessages, isThreadLoaded } from './thread';
import {
  liveMessagesReceived,
  pageReceived,
  selectThread,
  threadRead,
} from './threadsSlice';
import { messageAcknowledged } from './unsentSlice';

const PAGE_SIZE = 50;
const BULK_PAGE_SIZE = 200;

const fetchPage =
  (referralId, params, options) =>
  async (dispatch, getState, { client }) => {
    const page = await listMessages(client, referralId, params, options);
    // The referral can be removed while the request is in flight.
    if (selectReferral(getState(), referralId)) {
      dispatch(pageReceived({ referralId, messages: page.items }));
    }
    return page;
  };

/** Fetches the latest page of a thread that is not loaded, or else every message that it missed. */
export const catchUpThread =
  (referralId, options) => async (dispatch, getState) => {
    const thread = selectThread(getState(), referralId);
    const isResuming = isThreadLoaded(thread);
    const params = isResuming
      ? { since: thread.syncedSequence, limit: BULK_PAGE_SIZE }
      : { limit: PAGE_SIZE };
    const { nextCursor } = await dispatch(
      fetchPage(referralId, params, options),
    );

    const nextThread = selectThread(getState(), referralId);
    const hasNewerPage = isResuming && nextCursor !== null;
    const isIncomplete = hasNewerPage || hasGap(nextThread);
    if (isIncomplete && nextThread !== thread) {
      await dispatch(catchUpThread(referralId, options));
    }
  };

export const fetchOlderMessages =
  (referralId, options, limit = PAGE_SIZE) =>
  async (dispatch, getState) => {
    const thread = selectThread(getState(), referralId);
    if (hasOlderMessages(thread)) {
      const before = thread.messages[0].sequence;
      await dispatch(fetchPage(referralId, { before, limit }, options));
    }
  };

/** Extends the thread until it holds `messageId`. Resolves to false if the server has no such message. */
export const fetchThroughMessage =
  (referralId, messageId, options) => async (dispatch, getState) => {
    const getThread = () => selectThread(getState(), referralId);
    const isFound = () => getThread().messages.some(m => m.id === messageId);
    if (!isFound()) {
      await dispatch(catchUpThread(referralId, options));
    }
    while (!isFound() && hasOlderMessages(getThread())) {
      await dispatch(fetchOlderMessages(referralId, options, BULK_PAGE_SIZE));
    }
    return isFound();
  };

/** Applies a `message.new` event to the thread, the outbox and the referral's unread count. */
export const receiveLiveMessage = message => (dispatch, getState) => {
  const { referralId, sequence } = message;
  const isOwn = message.authorId === selectUserId(getState());
  if (selectRecentReferralIds(getState()).includes(referralId)) {
    dispatch(liveMessagesReceived({ referralId, messages: [message] }));
  }
  if (isOwn) {
    dispatch(messageAcknowledged(message));
  }
  dispatch(
    chatPositionReceived({
      referralId,
      lastMessageSequence: sequence,
      // Sending moves the author's read position to the message.
      lastReadSequence: isOwn ? sequence : 0,
    }),
  );
};

export const markThreadRead =
  (referralId, sequence) =>
  async (dispatch, _getState, { client }) => {
    const { lastReadSequence, unreadCount, unreadNotificationCount } =
      await markMessagesRead(client, referralId, sequence, {
        isBackground: true,
      });
    dispatch(
      chatPositionReceived({
        referralId,
        lastMessageSequence: lastReadSequence + unreadCount,
        lastReadSequence,
      }),
    );
    dispatch(
      threadRead({ referralId, lastReadSequence, unreadNotificationCount }),
    );
  };
