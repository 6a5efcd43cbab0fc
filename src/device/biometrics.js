import ReactNativeBiometrics from 'react-native-biometrics';

const METHOD_BY_BIOMETRY_TYPE = { FaceID: 'faceId', TouchID: 'touchId' };

// With allowDeviceCredentials, `biometryType` is set even when nothing is
// enrolled, so enrollment needs a check of its own.
const biometricsOnly = new ReactNativeBiometrics();
const biometricsOrPasscode = new ReactNativeBiometrics({
  allowDeviceCredentials: true,
});

/** @type {import('./types').Biometrics} */
export const biometrics = {
  async getMethod() {
    const sensor = await biometricsOnly.isSensorAvailable();
    if (sensor.available) {
      return METHOD_BY_BIOMETRY_TYPE[sensor.biometryType] ?? 'biometrics';
    }
    const fallback = await biometricsOrPasscode.isSensorAvailable();
    return fallback.available ? 'passcode' : 'none';
  },

  async authenticate(promptMessage) {
    try {
      const { success } = await biometricsOrPasscode.simplePrompt({
        promptMessage,
      });
      return success;
    } catch {
      // The library rejects on lockout and when the system dismisses the prompt.
      return false;
    }
  },
};
