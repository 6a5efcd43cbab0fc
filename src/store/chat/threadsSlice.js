import { createAction, createSlice, original } from '@reduxjs/toolkit';

import { addEvictionReducer } from '../referrals/recentReferralsSlice';
import { mergeMessages, mergePage, UNLOADED_THREAD } from './thread';

const getThread = (state, referralId) => state[referralId] ?? UNLOADED_THREAD;

const createMergeReducer =
  merge =>
  (state, { payload: { referralId, messages } }) => {
    state[referralId] = merge(getThread(original(state), referralId), messages);
  };

// The state is {referralId: Thread}, for the recently opened referrals.
const threadsSlice = createSlice({
  name: 'threads',
  initialState: {},
  reducers: {
    pageReceived: createMergeReducer(mergePage),
    liveMessagesReceived: createMergeReducer(mergeMessages),
  },
  extraReducers: addEvictionReducer,
  selectors: { selectThread: getThread },
});

export const threadsReducer = threadsSlice.reducer;
export const { pageReceived, liveMessagesReceived } = threadsSlice.actions;
export const { selectThread } = threadsSlice.selectors;

/**
 * The server marked a thread read, with its reply and mention notifications. The payload is
 * `{referralId, lastReadSequence, unreadNotificationCount}`.
 */
export const threadRead = createAction('threads/threadRead');
