import { createSlice } from '@reduxjs/toolkit';

const appStatusSlice = createSlice({
  name: 'appStatus',
  initialState: { isOnline: true, appState: 'active', syncCount: 0 },
  reducers: {
    onlineChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    appStateChanged(state, { payload: appState }) {
      state.appState = appState;
    },
    syncStarted(state) {
      state.syncCount += 1;
    },
  },
  selectors: {
    /** True when the phone has a network and the server answers on it. */
    selectIsOnline: state => state.isOnline,
    /** React Native's AppState value. `inactive` is iOS's app switcher and system prompts. */
    selectAppState: state => state.appState,
    selectIsInBackground: state => state.appState === 'background',
    /** Increases whenever events may have been missed. Whatever shows server data refetches then. */
    selectSyncCount: state => state.syncCount,
  },
});

export const appStatusReducer = appStatusSlice.reducer;
export const { onlineChanged, appStateChanged, syncStarted } =
  appStatusSlice.actions;
export const {
  selectIsOnline,
  selectAppState,
  selectIsInBackground,
  selectSyncCount,
} = appStatusSlice.selectors;
