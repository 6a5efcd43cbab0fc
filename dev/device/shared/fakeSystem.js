import { createPressChannel } from '../../../src/device/pressChannel';
import { createFakePush } from '../fakePush';

const DEFAULT_SETTINGS = {
  biometricMethod: 'faceId',
  biometricResult: true,
  cameraPermission: 'granted',
  notificationPermission: 'granted',
  permissionPromptResult: 'granted',
  isSocketPushEnabled: true,
};

/**
 * The operating system services that the Jest and browser devices share.
 * Returns their `parts` of Device and the `controls` that tests use.
 */
export function createFakeSystem({
  initialSettings,
  onSettingsChange = () => {},
  onNotificationsChange = () => {},
}) {
  const settings = { ...DEFAULT_SETTINGS, ...initialSettings };
  const push = createFakePush({
    isSocketPushEnabled: () => settings.isSocketPushEnabled,
  });
  const pressChannel = createPressChannel();
  const biometricPrompts = [];
  let shownNotifications = [];
  let badgeCount = 0;
  let clipboardText = '';
  let settingsOpenCount = 0;

  function configure(changes) {
    onSettingsChange(Object.assign(settings, changes));
  }

  function createPermission(settingName) {
    return {
      getPermission: async () => settings[settingName],
      async requestPermission() {
        if (settings[settingName] === 'undetermined') {
          configure({ [settingName]: settings.permissionPromptResult });
        }
        return settings[settingName];
      },
    };
  }

  function setNotifications(notifications) {
    shownNotifications = notifications;
    onNotificationsChange(notifications);
  }

  function listOtherNotifications(id) {
    return shownNotifications.filter(notification => notification.id !== id);
  }

  const parts = {
    biometrics: {
      getMethod: async () => settings.biometricMethod,
      async authenticate(promptMessage) {
        biometricPrompts.push(promptMessage);
        return settings.biometricMethod !== 'none' && settings.biometricResult;
      },
    },
    camera: createPermission('cameraPermission'),
    notifications: {
      ...createPermission('notificationPermission'),
      async show(notification) {
        if (settings.notificationPermission === 'granted') {
          setNotifications([
            ...listOtherNotifications(notification.id),
            notification,
          ]);
        }
      },
      cancel: async id => setNotifications(listOtherNotifications(id)),
      async cancelAll() {
        badgeCount = 0;
        setNotifications([]);
      },
      async setBadgeCount(count) {
        badgeCount = count;
      },
      onPress: pressChannel.subscribe,
    },
    clipboard: {
      setText(text) {
        clipboardText = text;
      },
    },
    async openSettings() {
      settingsOpenCount += 1;
    },
    createPushGateway: push.createPushGateway,
  };

  const controls = {
    configure,
    emitPush: push.emitPush,
    getPushToken: push.getPushToken,
    listNotifications: () => shownNotifications,
    pressNotification({ id, data = {} }) {
      setNotifications(listOtherNotifications(id));
      pressChannel.publish(data);
    },
    getBadgeCount: () => badgeCount,
    listBiometricPrompts: () => biometricPrompts,
    getClipboardText: () => clipboardText,
    getSettingsOpenCount: () => settingsOpenCount,
  };

  return { parts, controls };
}
