import { startNotificationSync } from '../../../src/services/push/notificationSync';
import { startReadTracker } from '../../../src/services/push/readTracker';
import { SYNC_RETRY_DELAY_MS } from '../../../src/services/sync/fullSync';
import {
  appStateChanged,
  onlineChanged,
  syncStarted,
} from '../../../src/store/appStatusSlice';
import { lockedManually } from '../../../src/store/lockSlice';
import { notificationsRead } from '../../../src/store/notifications/notificationsSlice';
import { openReferralChanged } from '../../../src/store/notifications/openReferralSlice';
import { combineCleanups } from '../../../src/utils/combineCleanups';
import { createTestRuntime } from '../../support/createTestRuntime';
import { buildId } from '../../support/factories';
import {
  buildNotification,
  buildReplyNotification,
  LIST_ROUTE,
  listNotificationIds,
  loadNotifications,
  serveNotifications,
} from '../../support/notifications';

const referralId = buildId();
const notification = buildNotification({ referralId });

let runtime;
let stopServices;

async function dispatchAndSettle(...actions) {
  actions.forEach(action => runtime.store.dispatch(action));
  await jest.advanceTimersByTimeAsync(0);
}

async function sendNotificationFrames(frameCount = 1) {
  for (let index = 0; index < frameCount; index += 1) {
    runtime.socketServer.sendFrame({ type: 'notification.new', push: null });
  }
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime();
  runtime.socket.connect();
  runtime.socketServer.acceptConnection();
  stopServices = combineCleanups([
    startNotificationSync(runtime),
    startReadTracker(runtime),
  ]);
});

afterEach(() => stopServices());

test('a notification without a push still joins the list', async () => {
  serveNotifications(runtime.server, [notification]);

  await sendNotificationFrames();

  expect(listNotificationIds(runtime)).toEqual([notification.id]);
});

test('a burst of notifications causes two requests', async () => {
  serveNotifications(runtime.server, [notification]);

  await sendNotificationFrames(20);

  expect(runtime.server.getRequests(LIST_ROUTE)).toHaveLength(2);
});

test('a sync does not extend the session', async () => {
  await dispatchAndSettle(syncStarted());

  expect(runtime.server.getRequests(LIST_ROUTE)).toMatchObject([
    { headers: { 'X-Background-Request': 'true' } },
  ]);
});

test('a failed sync is repeated', async () => {
  await dispatchAndSettle(syncStarted());
  serveNotifications(runtime.server, [notification]);

  await jest.advanceTimersByTimeAsync(SYNC_RETRY_DELAY_MS);

  expect(listNotificationIds(runtime)).toEqual([notification.id]);
});

test('a read while offline reaches the server after reconnecting', async () => {
  const served = await loadNotifications(runtime, [notification]);
  await dispatchAndSettle(
    onlineChanged(false),
    notificationsRead([notification.id]),
  );

  await dispatchAndSettle(onlineChanged(true), syncStarted());

  expect(served.getUnreadCount()).toBe(0);
});

test.each([
  ['new_referral', 0, notification],
  ['status', 0, buildNotification({ referralId, kind: 'status' })],
  ['reply', 1, buildReplyNotification({ referralId })],
  ["another referral's", 1, buildNotification()],
])(
  'opening a referral with a %s notification leaves %i unread',
  async (_name, expectedCount, item) => {
    const served = await loadNotifications(runtime, [item]);

    await dispatchAndSettle(openReferralChanged({ referralId }));

    expect(served.getUnreadCount()).toBe(expectedCount);
  },
);

test('opening a referral reads a notification beyond the loaded pages', async () => {
  const served = await loadNotifications(
    runtime,
    [buildNotification(), notification],
    1,
  );

  await dispatchAndSettle(openReferralChanged({ referralId }));

  expect(served.getUnreadCount()).toBe(1);
});

test.each([
  ['in front', 0, appStateChanged('active')],
  ['in the background', 1, appStateChanged('background')],
  ['locked', 1, lockedManually()],
])(
  'a notification for the open referral while %s leaves %i unread',
  async (_name, expectedCount, action) => {
    await dispatchAndSettle(openReferralChanged({ referralId }), action);
    const served = serveNotifications(runtime.server, [notification]);

    await sendNotificationFrames();

    expect(served.getUnreadCount()).toBe(expectedCount);
  },
);
