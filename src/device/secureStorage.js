import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

// The keychain holds one generic password per service.
function getServiceOptions(name) {
  return { service: `porchlight.${name}` };
}

/** @type {import('./types').SecureStorage} */
export const secureStorage = {
  async getItem(name) {
    const credentials = await getGenericPassword(getServiceOptions(name));
    return credentials ? credentials.password : null;
  },

  async setItem(name, value) {
    await setGenericPassword(name, value, {
      ...getServiceOptions(name),
      // iOS can start the app while the screen is locked, when WHEN_UNLOCKED items are unreadable.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeItem(name) {
    await resetGenericPassword(getServiceOptions(name));
  },
};
