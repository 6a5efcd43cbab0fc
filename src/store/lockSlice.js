import { createSlice } from '@reduxjs/toolkit';

// Not persisted, so that every launch starts locked.
const lockSlice = createSlice({
  name: 'lock',
  initialState: { isLocked: true, wasEverUnlocked: false, isManualLock: false },
  reducers: {
    lockTimedOut(state) {
      state.isLocked = true;
    },
    lockedManually(state) {
      state.isLocked = true;
      state.isManualLock = true;
    },
    unlocked: () => ({
      isLocked: false,
      wasEverUnlocked: true,
      isManualLock: false,
    }),
  },
  selectors: {
    selectIsLocked: state => state.isLocked,
    selectWasEverUnlocked: state => state.wasEverUnlocked,
    selectIsManualLock: state => state.isManualLock,
  },
});

export const lockReducer = lockSlice.reducer;
export const { lockTimedOut, lockedManually, unlocked } = lockSlice.actions;
export const { selectIsLocked, selectWasEverUnlocked, selectIsManualLock } =
  lockSlice.selectors;
