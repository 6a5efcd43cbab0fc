import { createSlice } from '@reduxjs/toolkit';

const initialState = { counts: { pageCount: 0, messageCount: 0 } };

// Counts the unsent work that was deleted with its referral, until the user has been told.
const discardedWorkSlice = createSlice({
  name: 'discardedWork',
  initialState,
  reducers: {
    workDiscarded({ counts }, { payload: { pageCount, messageCount } }) {
      counts.pageCount += pageCount;
      counts.messageCount += messageCount;
    },
    discardedWorkAcknowledged: () => initialState,
  },
  selectors: {
    selectDiscardedCounts: state => state.counts,
  },
});

export const discardedWorkReducer = discardedWorkSlice.reducer;
export const { workDiscarded, discardedWorkAcknowledged } =
  discardedWorkSlice.actions;
export const { selectDiscardedCounts } = discardedWorkSlice.selectors;
