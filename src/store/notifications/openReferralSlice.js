import { createSlice } from '@reduxjs/toolkit';

import { selectIsInBackground } from '../appStatusSlice';
import { selectIsLocked } from '../lockSlice';

const openReferralSlice = createSlice({
  name: 'openReferral',
  /** @type {{params: {referralId: string, tab?: string, messageId?: string} | null}} */
  initialState: { params: null },
  reducers: {
    /** The route params of Referral Detail while it is the top screen, otherwise null. */
    openReferralChanged(state, { payload: params }) {
      state.params = params;
    },
  },
});

export const openReferralReducer = openReferralSlice.reducer;
export const { openReferralChanged } = openReferralSlice.actions;

/** The open referral's route params, or null when the user cannot see it. */
export const selectVisibleReferral = state =>
  selectIsLocked(state) || selectIsInBackground(state)
    ? null
    : state.openReferral.params;
