import { createSlice } from '@reduxjs/toolkit';

import { getInsights } from '../api/insights';

// The state is {days: Insights}: the last response for each period.
const insightsSlice = createSlice({
  name: 'insights',
  initialState: {},
  reducers: {
    insightsReceived(state, { payload: insights }) {
      state[insights.days] = insights;
    },
  },
  selectors: {
    selectInsights: (state, days) => state[days],
  },
});

export const insightsReducer = insightsSlice.reducer;
export const { insightsReceived } = insightsSlice.actions;
export const { selectInsights } = insightsSlice.selectors;

export const fetchInsights =
  (days, options) =>
  async (dispatch, _getState, { client }) => {
    dispatch(insightsReceived(await getInsights(client, days, options)));
  };
