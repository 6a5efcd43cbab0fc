import { AppState } from 'react-native';

import { startAppStateMonitor } from '../../src/services/appStateMonitor';
import {
  recordsReceived,
  selectAllReferrals,
} from '../../src/store/referrals/recordsSlice';
import { yieldToEventLoop } from '../../src/utils/yieldToEventLoop';
import {
  createTestRuntime,
  relaunchRuntime,
} from '../support/createTestRuntime';
import { buildRecord } from '../support/factories';

let runtime;
let setAppState;

// Fake timers that are never advanced behave as Android's do in the background.
beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime();
  startAppStateMonitor(runtime);
  [, setAppState] = AppState.addEventListener.mock.lastCall;
});

afterEach(() => setAppState('active'));

test('a write of several rows completes in the background', async () => {
  runtime.store.dispatch(recordsReceived([buildRecord(), buildRecord()]));

  setAppState('background');
  await runtime.flushStore();

  const { store } = await relaunchRuntime(runtime);
  expect(selectAllReferrals(store.getState())).toHaveLength(2);
});

test('leaving the app ends a yield that is waiting for its timer', async () => {
  const pendingYield = yieldToEventLoop();

  setAppState('background');

  await expect(pendingYield).resolves.toBeUndefined();
});
