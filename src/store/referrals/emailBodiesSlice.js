import { createSlice } from '@reduxjs/toolkit';

import { listEmails } from '../../api/referralDetail';
import { addEvictionReducer } from './recentReferralsSlice';
import { selectRecord } from './recordsSlice';

/** Characters of email text that are persisted for one referral. */
export const MAX_STORED_BODY_LENGTH = 50_000;

// The state is {referralId: {emailId: bodyText}}, newest email first, for the recently opened referrals.
const emailBodiesSlice = createSlice({
  name: 'emailBodies',
  initialState: {},
  reducers: {
    emailsReceived(state, { payload: { referralId, emails } }) {
      state[referralId] = Object.fromEntries(
        emails.map(email => [email.id, email.bodyText]),
      );
    },
  },
  extraReducers: addEvictionReducer,
  selectors: {
    selectEmailBody: (state, { referralId, id }) => state[referralId]?.[id],
  },
});

export const emailBodiesReducer = emailBodiesSlice.reducer;
export const { selectEmailBody } = emailBodiesSlice.selectors;
const { emailsReceived } = emailBodiesSlice.actions;

/** The newest bodies that fit in MAX_STORED_BODY_LENGTH. A body is stored whole or not at all. */
export function selectStoredBodies(bodiesById) {
  const storedBodies = {};
  let remainingLength = MAX_STORED_BODY_LENGTH;
  for (const [emailId, bodyText] of Object.entries(bodiesById)) {
    if (bodyText.length <= remainingLength) {
      storedBodies[emailId] = bodyText;
      remainingLength -= bodyText.length;
    }
  }
  return storedBodies;
}

/** An email never changes, so this sends no request when every body is already in the store. */
export const fetchMissingEmailBodies =
  (referralId, options) =>
  async (dispatch, getState, { client }) => {
    const summaries = selectRecord(getState(), referralId)?.emails ?? [];
    const isBodyMissing = email =>
      selectEmailBody(getState(), email) === undefined;
    if (summaries.some(isBodyMissing)) {
      const emails = await listEmails(client, referralId, options);
      dispatch(emailsReceived({ referralId, emails }));
    }
  };
