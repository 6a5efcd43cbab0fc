import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createTestDevice } from '../../dev/device/createTestDevice';
import { createRuntime } from '../../src/createRuntime';
import { onlineChanged } from '../../src/store/appStatusSlice';
import { membersReceived } from '../../src/store/membersSlice';
import { recordsReceived } from '../../src/store/referrals/recordsSlice';
import { unlockApp } from '../../src/store/session/accountThunks';
import { accountReceived } from '../../src/store/session/sessionSlice';
import { verifyCode } from '../../src/store/session/signInThunks';
import {
  buildAccount,
  buildId,
  buildSignInResponse,
  TEAMMATE,
  USER,
} from './factories';
import { createFakeServer } from './fakeServer';
import { createFakeSocketServer } from './fakeSocketServer';

export const CONFIG = {
  apiUrl: 'https://api.porchlight.example',
  appVersion: '1.0.0',
};

/** Under Jest's fake timers, runs the zero-delay timers that persistence yields to. */
export async function resolveWithTimers(promise) {
  let isSettled = false;
  const trackedPromise = promise.finally(() => {
    isSettled = true;
  });
  trackedPromise.catch(() => {});
  while (!isSettled && 'clock' in setTimeout) {
    await jest.advanceTimersByTimeAsync(0);
    if (!isSettled) {
      await jest.advanceTimersByTimeAsync(1);
    }
  }
  return trackedPromise;
}

/** Launches the real runtime on a stand-in device and network. Starts no service. */
export async function launchRuntime({
  device = createTestDevice(),
  keyValueStore = createAsyncStorage(buildId()),
  server = createFakeServer(),
} = {}) {
  const socketServer = createFakeSocketServer();
  const transports = {
    keyValueStore,
    httpAdapter: server.httpAdapter,
    createWebSocket: socketServer.createWebSocket,
  };
  const runtime = await resolveWithTimers(
    createRuntime({ config: CONFIG, device, transports }),
  );
  return { ...runtime, keyValueStore, server, socketServer };
}

/** Launches again on the same phone, as after an app kill. State that was not flushed may be lost. */
export const relaunchRuntime = ({ device, keyValueStore, server }) =>
  launchRuntime({ device, keyValueStore, server });

export async function signIn({ store, server }, user = USER) {
  server.setResponse('POST /auth/verify', buildSignInResponse({ user }));
  await resolveWithTimers(
    store.dispatch(verifyCode({ email: user.email, code: '123456' })),
  );
}

/** A runtime in which USER is signed in and unlocked, with `records` in the cache. */
export async function createTestRuntime({
  records = [],
  members = [USER, TEAMMATE],
  account = buildAccount(),
  isOnline = true,
  device,
} = {}) {
  const runtime = await launchRuntime({ device });
  await signIn(runtime, account.user);
  await runtime.store.dispatch(unlockApp());
  runtime.store.dispatch(accountReceived(account));
  runtime.store.dispatch(membersReceived(members));
  runtime.store.dispatch(recordsReceived(records));
  runtime.store.dispatch(onlineChanged(isOnline));
  return runtime;
}
