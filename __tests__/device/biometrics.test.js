import { NativeModules } from 'react-native';

const nativeModule = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };

// The library reads its native module on import.
NativeModules.ReactNativeBiometrics = nativeModule;
const { biometrics } = require('../../src/device/biometrics');

test.each([
  ['FaceID', true, true, 'faceId'],
  ['TouchID', true, true, 'touchId'],
  ['Biometrics', true, true, 'biometrics'],
  ['FaceID', false, true, 'passcode'],
  ['FaceID', false, false, 'none'],
])(
  '%s with isEnrolled=%s and hasPasscode=%s gives %s',
  async (biometryType, isEnrolled, hasPasscode, expectedMethod) => {
    nativeModule.isSensorAvailable
      .mockReset()
      .mockResolvedValueOnce({ available: isEnrolled, biometryType })
      .mockResolvedValueOnce({ available: hasPasscode, biometryType });

    expect(await biometrics.getMethod()).toBe(expectedMethod);
  },
);

test.each([true, false])('returns the prompt result %s', async success => {
  nativeModule.simplePrompt.mockResolvedValue({ success });

  expect(await biometrics.authenticate('Unlock')).toBe(success);
});

test('allows the passcode as a fallback', async () => {
  await biometrics.authenticate('Unlock');

  expect(nativeModule.simplePrompt.mock.lastCall[0]).toMatchObject({
    allowDeviceCredentials: true,
  });
});

test('returns false when the prompt fails', async () => {
  nativeModule.simplePrompt.mockRejectedValue(new Error('lockout'));

  expect(await biometrics.authenticate('Unlock')).toBe(false);
});
