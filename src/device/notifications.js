import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { colors } from '../theme';
import { createPressChannel } from './pressChannel';

const ANDROID_CHANNEL = {
  id: 'referrals',
  name: 'Referrals and messages',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

function getPermissionStatus({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
}

/**
 * Call once while the entry file loads: Notifee requires its background
 * handler to be registered outside React.
 *
 * @returns {import('./types').Notifications}
 */
export function createNotifications() {
  const pressChannel = createPressChannel();
  const pressedIds = new Set();

  // A press that launches the app can arrive both as an event and as the initial notification.
  function publishPress({ id, data }) {
    if (!pressedIds.has(id)) {
      pressedIds.add(id);
      pressChannel.publish(JSON.parse(data.json));
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      publishPress(detail.notification);
    }
  }

  async function publishInitialPress() {
    const initialPress = await notifee.getInitialNotification();
    if (initialPress) {
      publishPress(initialPress.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  publishInitialPress();

  return {
    getPermission: async () =>
      getPermissionStatus(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      getPermissionStatus(await notifee.requestPermission()),

    async show({ id, title, body, data = {} }) {
      pressedIds.delete(id);
      await notifee.createChannel(ANDROID_CHANNEL);
      await notifee.displayNotification({
        id,
        title,
        body,
        // Notifee rejects null values in `data`.
        data: { json: JSON.stringify(data) },
        android: {
          channelId: ANDROID_CHANNEL.id,
          smallIcon: 'ic_notification',
          color: colors.primary,
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      });
    },

    cancel: id => notifee.cancelNotification(id),

    async cancelAll() {
      await Promise.all([
        notifee.cancelAllNotifications(),
        notifee.setBadgeCount(0),
      ]);
    },

    setBadgeCount: count => notifee.setBadgeCount(count),
    onPress: pressChannel.subscribe,
  };
}
