import { createSlice } from '@reduxjs/toolkit';

import { selectSavedViews } from './savedViewsSlice';

// Not persisted, so that every launch opens the default view.
const activeViewSlice = createSlice({
  name: 'activeView',
  initialState: { isChosen: false, viewId: null },
  reducers: {
    /** A null ID chooses all referrals. */
    viewChosen: (_state, { payload: viewId }) => ({ isChosen: true, viewId }),
  },
});

export const activeViewReducer = activeViewSlice.reducer;
export const { viewChosen } = activeViewSlice.actions;

/** The saved view that the Inbox shows, or undefined for all referrals. */
export function selectActiveView(state) {
  const { isChosen, viewId } = state.activeView;
  return selectSavedViews(state)?.find(view =>
    isChosen ? view.id === viewId : view.isDefault,
  );
}
