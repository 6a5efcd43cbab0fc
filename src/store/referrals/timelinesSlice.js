import { createSlice } from '@reduxjs/toolkit';

import { listTimelineEvents } from '../../api/referralDetail';
import { addEvictionReducer } from './recentReferralsSlice';

// The state is {referralId: TimelineEvent[]}, for the recently opened referrals.
const timelinesSlice = createSlice({
  name: 'timelines',
  initialState: {},
  reducers: {
    timelineReceived(state, { payload: { referralId, events } }) {
      state[referralId] = events;
    },
  },
  extraReducers: addEvictionReducer,
  selectors: {
    selectTimeline: (state, referralId) => state[referralId],
  },
});

export const timelinesReducer = timelinesSlice.reducer;
export const { selectTimeline } = timelinesSlice.selectors;
const { timelineReceived } = timelinesSlice.actions;

export const fetchTimeline =
  (referralId, options) =>
  async (dispatch, _getState, { client }) => {
    const events = await listTimelineEvents(client, referralId, options);
    dispatch(timelineReceived({ referralId, events }));
  };
