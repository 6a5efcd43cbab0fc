import { BlurView } from './preview/BlurView';
import { CameraView } from './preview/CameraView';
import { DatePicker } from './preview/DatePicker';
import { files } from './preview/files';
import { images } from './preview/images';
import { ImageView } from './preview/ImageView';
import { createNotificationBanner } from './preview/notificationBanner';
import { PdfView } from './preview/PdfView';
import { pickers } from './preview/pickers';
import { getKeychainEntries, secureStorage } from './preview/secureStorage';
import { createFakeSystem } from './shared/fakeSystem';

const SETTINGS_KEY = 'porchlightDeviceSettings';

/**
 * The browser's Device. Exposes its controls as `window.porchlightDevice`.
 *
 * @returns {import('../../src/device/types').Device}
 */
export function createPreviewDevice() {
  const { parts, controls } = createFakeSystem({
    initialSettings: JSON.parse(sessionStorage.getItem(SETTINGS_KEY)),
    onSettingsChange: settings =>
      sessionStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)),
    onNotificationsChange: createNotificationBanner({
      onPress: notification => controls.pressNotification(notification),
    }),
  });

  window.porchlightDevice = {
    ...controls,
    listFileNames: files.listFileNames,
    getKeychainEntries,
  };

  return {
    ...parts,
    secureStorage,
    files,
    images,
    pickers,
    CameraView,
    PdfView,
    ImageView,
    BlurView,
    DatePicker,
  };
}
