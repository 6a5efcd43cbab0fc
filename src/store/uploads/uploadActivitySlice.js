import { createSlice } from '@reduxjs/toolkit';

// Not persisted: after an app kill, an upload that was in flight is queued again.
const uploadActivitySlice = createSlice({
  name: 'uploadActivity',
  initialState: { activeClientId: null, percent: 0, isPickerOpen: false },
  reducers: {
    activeUploadChanged(state, { payload: clientId }) {
      state.activeClientId = clientId;
      state.percent = 0;
    },
    uploadProgressed(state, { payload: progress }) {
      state.percent = Math.floor(progress * 100);
    },
    pickerOpenChanged(state, { payload: isPickerOpen }) {
      state.isPickerOpen = isPickerOpen;
    },
  },
  selectors: {
    selectActiveClientId: state => state.activeClientId,
    /** Of the active upload, from 0 to 1. */
    selectUploadProgress: state => state.percent / 100,
    selectIsPickerOpen: state => state.isPickerOpen,
  },
});

export const uploadActivityReducer = uploadActivitySlice.reducer;
export const { activeUploadChanged, uploadProgressed, pickerOpenChanged } =
  uploadActivitySlice.actions;
export const {
  selectActiveClientId,
  selectUploadProgress,
  selectIsPickerOpen,
} = uploadActivitySlice.selectors;
