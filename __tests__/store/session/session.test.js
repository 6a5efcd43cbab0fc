import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { selectIsLocked } from '../../../src/store/lockSlice';
import { selectAllReferrals } from '../../../src/store/referrals/recordsSlice';
import { refreshRecord } from '../../../src/store/referrals/referralThunks';
import {
  endAccess,
  expireSession,
  signOut,
} from '../../../src/store/session/endSessionThunks';
import { selectSessionStatus } from '../../../src/store/session/sessionSlice';
import { requestCode } from '../../../src/store/session/signInThunks';
import {
  createTestRuntime,
  launchRuntime,
  relaunchRuntime,
  signIn,
} from '../../support/createTestRuntime';
import { buildId, buildRecord, TEAMMATE, USER } from '../../support/factories';

let runtime;
let store;
let controls;

const getStatus = ({ store: target }) => selectSessionStatus(target.getState());

beforeEach(async () => {
  runtime = await createTestRuntime({ records: [buildRecord()] });
  store = runtime.store;
  controls = runtime.device.controls;
  controls.addFile();
  await runtime.flushStore();
});

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['sign-out', signOut],
  ['removal', endAccess],
])('%s', (_name, endSession) => {
  test('leaves nothing on the phone', async () => {
    await runtime.device.notifications.show({ id: '1', title: 'New referral' });

    await store.dispatch(endSession());
    await runtime.flushStore();

    expect({
      referrals: selectAllReferrals(store.getState()),
      rowNames: await runtime.keyValueStore.getAllKeys(),
      keychain: await controls.getKeychainEntries(),
      fileNames: await controls.listFileNames(),
      notifications: controls.listNotifications(),
    }).toEqual({
      referrals: [],
      rowNames: [],
      keychain: {},
      fileNames: [],
      notifications: [],
    });
  });

  test('deletes the stored rows although the keychain fails', async () => {
    jest
      .spyOn(runtime.device.secureStorage, 'removeItem')
      .mockRejectedValue(new Error('Keychain unavailable'));

    await store.dispatch(endSession());

    expect(await runtime.keyValueStore.getAllKeys()).toEqual([]);
  });

  test('discards a response that is still in flight', async () => {
    const record = buildRecord();
    const resolveRecord = runtime.server.deferResponse(
      `GET /referrals/${record.referral.id}/record`,
    );
    const refresh = store.dispatch(refreshRecord(record.referral.id));

    await store.dispatch(endSession());
    resolveRecord(record);
    await refresh;

    expect(selectAllReferrals(store.getState())).toEqual([]);
  });

  test('allows a new sign-in that survives a relaunch', async () => {
    await store.dispatch(endSession());

    await signIn(runtime);

    expect(getStatus(await relaunchRuntime(runtime))).toBe('active');
  });
});

test('sign-out ends the session on the server', async () => {
  await store.dispatch(signOut());

  expect(runtime.server.getRequests('POST /auth/sign-out')).toMatchObject([
    { headers: { Authorization: 'Bearer session-token' } },
  ]);
});

test('expiry deletes the stored referrals', async () => {
  await store.dispatch(expireSession());

  expect(await runtime.keyValueStore.getAllKeys()).not.toContainEqual(
    expect.stringMatching(/^records\/bucket/),
  );
});

test('a launch deletes the referrals that an interrupted expiry left', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const removeMany = jest
    .spyOn(runtime.keyValueStore, 'removeMany')
    .mockRejectedValue(new Error('I/O error'));
  await store.dispatch(expireSession()).catch(() => {});
  removeMany.mockRestore();

  const relaunched = await relaunchRuntime(runtime);

  expect(selectAllReferrals(relaunched.store.getState())).toEqual([]);
});

test.each([
  ['the same user keeps', USER, 1],
  ['another user deletes', TEAMMATE, 0],
])('after expiry, %s unsent files', async (_name, user, fileCount) => {
  await store.dispatch(expireSession());

  await signIn(runtime, user);

  expect(await controls.listFileNames()).toHaveLength(fileCount);
});

test.each([
  [USER.email.toUpperCase(), 'accessEnded'],
  [TEAMMATE.email, 'expired'],
])('a refused sign-in for %s leads to %s', async (email, expectedStatus) => {
  await store.dispatch(expireSession());
  runtime.server.setError('POST /auth/code', 403, { code: 'access_ended' });

  await store.dispatch(requestCode(email)).catch(() => {});

  expect(getStatus(runtime)).toBe(expectedStatus);
});

test('a launch starts locked', async () => {
  const relaunched = await relaunchRuntime(runtime);

  expect(selectIsLocked(relaunched.store.getState())).toBe(true);
});

test.each([
  [29, 'active'],
  [31, 'expired'],
  [-5, 'expired'],
])('a launch %i minutes later is %s', async (minutes, expectedStatus) => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);

  expect(getStatus(await relaunchRuntime(runtime))).toBe(expectedStatus);
});

describe('keychain entries of an earlier install', () => {
  const reinstallApp = () =>
    launchRuntime({
      device: runtime.device,
      keyValueStore: createAsyncStorage(buildId()),
    });

  test('sign nobody in', async () => {
    expect(getStatus(await reinstallApp())).toBe('signedOut');
  });

  test('are deleted', async () => {
    await reinstallApp();

    expect(await controls.getKeychainEntries()).toEqual({});
  });
});
