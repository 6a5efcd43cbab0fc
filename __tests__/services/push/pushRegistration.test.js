import { startPushRegistration } from '../../../src/services/push/pushRegistration';
import { startSystemNotifications } from '../../../src/services/push/systemNotifications';
import { syncStarted } from '../../../src/store/appStatusSlice';
import { lockedManually, unlocked } from '../../../src/store/lockSlice';
import { notificationsRead } from '../../../src/store/notifications/notificationsSlice';
import { openReferralChanged } from '../../../src/store/notifications/openReferralSlice';
import { referralsRemoved } from '../../../src/store/referrals/recordsSlice';
import {
  expireSession,
  signOut,
} from '../../../src/store/session/endSessionThunks';
import {
  createTestRuntime,
  resolveWithTimers,
  signIn,
} from '../../support/createTestRuntime';
import { buildId, TEAMMATE, USER } from '../../support/factories';
import {
  buildNotification,
  loadNotifications,
  READ_AT,
} from '../../support/notifications';

let runtime;
let controls;

async function dispatchAndSettle(action) {
  await resolveWithTimers(Promise.resolve(runtime.store.dispatch(action)));
  await jest.advanceTimersByTimeAsync(0);
}

const getTokenRoute = method =>
  `${method} /me/push-tokens/${controls.getPushToken()}`;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime();
  controls = runtime.device.controls;
});

describe('the push token', () => {
  let stopRegistration;

  beforeEach(() => {
    stopRegistration = startPushRegistration(runtime);
  });

  test('is sent on each sync until the server accepts it', async () => {
    await dispatchAndSettle(syncStarted());
    runtime.server.setResponse(getTokenRoute('PUT'), '');

    await dispatchAndSettle(syncStarted());
    await dispatchAndSettle(syncStarted());

    expect(runtime.server.getRequests(getTokenRoute('PUT'))).toHaveLength(2);
  });

  test('is unregistered when the service stops', () => {
    stopRegistration();

    expect(controls.getPushToken()).toBeNull();
  });

  test.each([
    ['kept for the same user', USER, true],
    ['replaced for another user', TEAMMATE, false],
  ])('is %s after expiry', async (_name, user, isSameToken) => {
    const firstToken = controls.getPushToken();
    await dispatchAndSettle(expireSession());
    stopRegistration();

    await signIn(runtime, user);
    startPushRegistration(runtime);

    expect(controls.getPushToken() === firstToken).toBe(isSameToken);
  });

  test('is deleted on the server at sign-out', async () => {
    await dispatchAndSettle(signOut());

    expect(runtime.server.getRequests(getTokenRoute('DELETE'))).toMatchObject([
      { headers: { Authorization: 'Bearer session-token' } },
    ]);
  });

  test('does not stop the sign-out when its deletion fails', async () => {
    await dispatchAndSettle(signOut());

    expect(runtime.server.getRequests('POST /auth/sign-out')).toHaveLength(1);
  });
});

describe('the permission prompt', () => {
  let requestPermission;

  beforeEach(() => {
    requestPermission = jest.spyOn(
      runtime.device.notifications,
      'requestPermission',
    );
    runtime.store.dispatch(lockedManually());
    startPushRegistration(runtime);
  });

  test('does not show over the lock', () => {
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('shows after the first unlock only', () => {
    [unlocked(), lockedManually(), unlocked()].forEach(action =>
      runtime.store.dispatch(action),
    );

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('the notification shade', () => {
  const notification = buildNotification();
  const { referralId } = notification;
  const emitPush = fields =>
    controls.emitPush({ title: 'New referral', referralId, ...fields });

  beforeEach(async () => {
    startPushRegistration(runtime);
    startSystemNotifications(runtime);
    await loadNotifications(runtime, [notification]);
  });

  test('keeps only the IDs of a payload', () => {
    emitPush({ patientLast: 'Vasquez' });

    expect(controls.listNotifications()[0].data).toEqual({
      referralId,
      messageId: null,
    });
  });

  test.each([
    ['its chat', 0, { referralId, tab: 'chat' }],
    ['another tab', 1, { referralId, tab: 'flags' }],
    ['another chat', 1, { referralId: buildId(), tab: 'chat' }],
  ])(
    'a reply while %s is on screen shows %i notifications',
    (_name, expectedCount, params) => {
      runtime.store.dispatch(openReferralChanged(params));

      emitPush({ messageId: buildId() });

      expect(controls.listNotifications()).toHaveLength(expectedCount);
    },
  );

  test.each([
    ['is read', notificationsRead([notification.id])],
    ['is no longer visible', referralsRemoved([referralId])],
  ])('loses a notification that %s', async (_name, action) => {
    emitPush();

    await dispatchAndSettle(action);

    expect(controls.listNotifications()).toEqual([]);
  });

  test('loses a notification that was read on another device', async () => {
    emitPush();

    await loadNotifications(runtime, [{ ...notification, readAt: READ_AT }]);

    expect(controls.listNotifications()).toEqual([]);
  });

  test('keeps its notifications when the session expires', async () => {
    emitPush();

    await dispatchAndSettle(expireSession());

    expect(controls.listNotifications()).toHaveLength(1);
  });
});

test('the app icon shows the unread count', async () => {
  startSystemNotifications(runtime);

  await loadNotifications(runtime, [buildNotification(), buildNotification()]);

  expect(controls.getBadgeCount()).toBe(2);
});
