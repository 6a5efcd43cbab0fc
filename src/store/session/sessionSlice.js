import { createSlice } from '@reduxjs/toolkit';

import { sessionExpired } from '../accountActions';

const initialState = {
  /** @type {'signedOut' | 'active' | 'expired' | 'accessEnded'} */
  status: 'signedOut',
  /** Kept after expiry, to recognize whose unsent work is on the phone. */
  user: null,
  agency: null,
  notificationSettings: null,
  isBiometricSetupComplete: false,
  // Instants are epoch milliseconds on the phone's clock, which may differ from the server's.
  expiresAt: null,
  lastActiveAt: null,
  lastSyncedAt: null,
  idleTimeoutMs: null,
  /** @type {'idle' | 'absolute' | null} */
  expiryWarning: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload }) {
      state.status = 'active';
      state.user = payload.user;
      state.agency = payload.agency;
      state.lastActiveAt = payload.signedInAt;
      state.expiresAt = payload.signedInAt + payload.expiresInSeconds * 1000;
      state.idleTimeoutMs = payload.idleTimeoutSeconds * 1000;
    },
    accountReceived(state, { payload }) {
      state.user = payload.user;
      state.agency = payload.agency;
      state.notificationSettings = payload.notificationSettings;
    },
    notificationSettingsChanged(state, { payload: changes }) {
      Object.assign(state.notificationSettings, changes);
    },
    biometricSetupCompleted(state) {
      state.isBiometricSetupComplete = true;
    },
    activityRecorded(state, { payload: activeAt }) {
      state.lastActiveAt = activeAt;
    },
    syncCompleted(state, { payload: syncedAt }) {
      state.lastSyncedAt = syncedAt;
    },
    expiryWarningChanged(state, { payload: expiryWarning }) {
      state.expiryWarning = expiryWarning;
    },
    accessEnded: () => ({ ...initialState, status: 'accessEnded' }),
  },
  extraReducers: builder => {
    builder.addCase(sessionExpired, state => {
      state.status = 'expired';
      state.lastSyncedAt = null;
      state.expiryWarning = null;
    });
  },
  selectors: {
    selectSession: state => state,
    selectSessionStatus: state => state.status,
    selectIsSignedIn: state => state.status === 'active',
    selectUser: state => state.user,
    selectUserId: state => state.user?.id,
    selectAgency: state => state.agency,
    selectBranch: (state, branchId) =>
      state.agency?.branches.find(branch => branch.id === branchId),
    selectNotificationSettings: state => state.notificationSettings,
    selectIsBiometricSetupComplete: state => state.isBiometricSetupComplete,
    selectLastSyncedAt: state => state.lastSyncedAt,
    selectExpiryWarning: state => state.expiryWarning,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const {
  signedIn,
  accountReceived,
  notificationSettingsChanged,
  biometricSetupCompleted,
  activityRecorded,
  syncCompleted,
  expiryWarningChanged,
  accessEnded,
} = sessionSlice.actions;
export const {
  selectSession,
  selectSessionStatus,
  selectIsSignedIn,
  selectUser,
  selectUserId,
  selectAgency,
  selectBranch,
  selectNotificationSettings,
  selectIsBiometricSetupComplete,
  selectLastSyncedAt,
  selectExpiryWarning,
} = sessionSlice.selectors;
