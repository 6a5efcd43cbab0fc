import { combineReducers, configureStore, isAnyOf } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { accountCleared, sessionExpired } from './accountActions';
import { persistSlice } from './persistence/persistSlice';
import { SLICES } from './slices';

const RESET_MATCHERS = {
  session: isAnyOf(accountCleared, sessionExpired),
  account: isAnyOf(accountCleared),
  device: () => false,
};

function buildSliceReducer(sliceName, storage) {
  const { reducer, lifetime, persist } = SLICES[sliceName];
  const isReset = RESET_MATCHERS[lifetime];
  const resettableReducer = (state, action) =>
    reducer(isReset(action) ? undefined : state, action);
  return persist
    ? persistSlice(sliceName, resettableReducer, storage, persist)
    : resettableReducer;
}

/**
 * Resolves once the persisted slices are restored. Thunks receive `dependencies` and `flushStore`,
 * which resolves when the current state is on disk and rejects when it cannot be written.
 */
export async function createStore({ storage, dependencies }) {
  const reducers = Object.keys(SLICES).map(sliceName => [
    sliceName,
    buildSliceReducer(sliceName, storage),
  ]);

  async function flushStore() {
    await persistor.flush();
    await storage.flush();
  }

  const store = configureStore({
    reducer: combineReducers(Object.fromEntries(reducers)),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...dependencies, storage, flushStore } },
        // Both development checks traverse all 500 cached records on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  let persistor;
  await new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  return { store, flushStore };
}
