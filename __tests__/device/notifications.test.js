import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { Platform } from 'react-native';
import { createNotifications } from '../../src/device/notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const DATA = { referralId: 'referral-1', messageId: null };
const LOCAL_NOTIFICATION = {
  id: 'notification-1',
  title: 'New referral',
  data: DATA,
};
const notification = {
  id: 'notification-1',
  data: { json: JSON.stringify(DATA) },
};

async function startNotifications(initialPress = null) {
  notifee.getInitialNotification.mockResolvedValue(initialPress);
  const notifications = createNotifications();
  await notifee.getInitialNotification.mock.results.at(-1).value;
  const listener = jest.fn();
  notifications.onPress(listener);
  return { notifications, listener };
}

function emitEvent(registrationName, type) {
  return notifee[registrationName].mock.lastCall[0]({
    type,
    detail: { notification },
  });
}

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers a press from %s',
  async registrationName => {
    const { listener } = await startNotifications();

    await emitEvent(registrationName, EventType.PRESS);

    expect(listener).toHaveBeenCalledWith(DATA);
  },
);

test('ignores a dismissal', async () => {
  const { listener } = await startNotifications();

  await emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('delivers the press that launched the app to a later listener', async () => {
  const { listener } = await startNotifications({ notification });

  expect(listener).toHaveBeenCalledWith(DATA);
});

test('delivers a launch press once when it also arrives as an event', async () => {
  const { listener } = await startNotifications({ notification });

  await emitEvent('onBackgroundEvent', EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('delivers another press after the same id is shown again', async () => {
  const { notifications, listener } = await startNotifications({
    notification,
  });

  await notifications.show(LOCAL_NOTIFICATION);
  await emitEvent('onForegroundEvent', EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(2);
});

test.each(['android', 'ios'])(
  "a shown notification passes Notifee's validation on %s",
  async platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { notifications } = await startNotifications();

    await notifications.show(LOCAL_NOTIFICATION);

    expect(
      validateNotification(notifee.displayNotification.mock.lastCall[0]),
    ).toMatchObject(notification);
  },
);

test('cancelAll clears the badge', async () => {
  const { notifications } = await startNotifications();

  await notifications.cancelAll();

  expect(notifee.setBadgeCount).toHaveBeenLastCalledWith(0);
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reports the authorization %s as %s', async (statusName, expectedStatus) => {
  const { notifications } = await startNotifications();
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await notifications.getPermission()).toBe(expectedStatus);
});
