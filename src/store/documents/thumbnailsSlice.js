import { createSlice } from '@reduxjs/toolkit';

import * as documentsApi from '../../api/documents';
import { addEvictionReducer } from '../referrals/recentReferralsSlice';

// The state is {referralId: {documentId: ArrayBuffer}}. It stays in memory, so no thumbnail is on disk.
const thumbnailsSlice = createSlice({
  name: 'thumbnails',
  initialState: {},
  reducers: {
    thumbnailReceived(state, { payload: { referralId, documentId, bytes } }) {
      state[referralId] ??= {};
      state[referralId][documentId] = bytes;
    },
  },
  extraReducers: addEvictionReducer,
  selectors: {
    selectThumbnail: (state, referralId, documentId) =>
      state[referralId]?.[documentId],
  },
});

export const thumbnailsReducer = thumbnailsSlice.reducer;
export const { selectThumbnail } = thumbnailsSlice.selectors;
const { thumbnailReceived } = thumbnailsSlice.actions;

export const fetchThumbnail =
  (referralId, documentId, { signal }) =>
  async (dispatch, getState, { client }) => {
    if (!selectThumbnail(getState(), referralId, documentId)) {
      const bytes = await documentsApi.getThumbnail(client, documentId, {
        signal,
        isBackground: true,
      });
      dispatch(thumbnailReceived({ referralId, documentId, bytes }));
    }
  };
