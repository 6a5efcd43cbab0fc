import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { referralsRemoved } from './recordsSlice';

/** Email bodies, the timeline and chat are kept offline for this many referrals. */
export const RECENT_REFERRAL_LIMIT = 20;

const recentReferralsSlice = createSlice({
  name: 'recentReferrals',
  initialState: { ids: [] },
  reducers: {
    referralOpened(state, { payload: referralId }) {
      state.ids = [referralId, ...state.ids.filter(id => id !== referralId)];
    },
    referralsEvicted: removeIds,
  },
  extraReducers: builder => {
    builder.addCase(referralsRemoved, removeIds);
  },
  selectors: {
    /** Most recently opened first. */
    selectRecentReferralIds: state => state.ids,
  },
});

function removeIds(state, { payload: referralIds }) {
  state.ids = state.ids.filter(id => !referralIds.includes(id));
}

export const recentReferralsReducer = recentReferralsSlice.reducer;
export const { selectRecentReferralIds } = recentReferralsSlice.selectors;
export const { referralsEvicted } = recentReferralsSlice.actions;
const { referralOpened } = recentReferralsSlice.actions;

export const markReferralOpened = referralId => (dispatch, getState) => {
  dispatch(referralOpened(referralId));
  const evictedIds = selectRecentReferralIds(getState()).slice(
    RECENT_REFERRAL_LIMIT,
  );
  if (evictedIds.length > 0) {
    dispatch(referralsEvicted(evictedIds));
  }
};

/** For a slice keyed by referral ID: drops a referral that is no longer recent or no longer visible. */
export function addEvictionReducer(builder) {
  builder.addMatcher(
    isAnyOf(referralsEvicted, referralsRemoved),
    (state, { payload: referralIds }) => {
      referralIds.forEach(referralId => delete state[referralId]);
    },
  );
}
