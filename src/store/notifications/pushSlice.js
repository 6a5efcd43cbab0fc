import { createSlice } from '@reduxjs/toolkit';

const pushSlice = createSlice({
  name: 'push',
  initialState: { token: null, hasRequestedPermission: false },
  reducers: {
    pushTokenCreated(state, { payload: token }) {
      state.token = token;
    },
    permissionRequested(state) {
      state.hasRequestedPermission = true;
    },
  },
  selectors: {
    selectPushToken: state => state.token,
    selectHasRequestedPermission: state => state.hasRequestedPermission,
  },
});

export const pushReducer = pushSlice.reducer;
export const { pushTokenCreated, permissionRequested } = pushSlice.actions;
export const { selectPushToken, selectHasRequestedPermission } =
  pushSlice.selectors;
