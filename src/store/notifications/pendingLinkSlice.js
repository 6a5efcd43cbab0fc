import { createSlice } from '@reduxjs/toolkit';

// Holds the target of a pressed notification until the user is signed in and has unlocked the app.
const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  /** @type {{link: {referralId: string, messageId?: string | null} | null}} */
  initialState: { link: null },
  reducers: {
    linkReceived(state, { payload: link }) {
      state.link = link;
    },
    linkOpened(state) {
      state.link = null;
    },
  },
  selectors: {
    selectPendingLink: state => state.link,
  },
});

export const pendingLinkReducer = pendingLinkSlice.reducer;
export const { linkReceived, linkOpened } = pendingLinkSlice.actions;
export const { selectPendingLink } = pendingLinkSlice.selectors;
