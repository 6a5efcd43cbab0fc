import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { secureStorage } from '../../src/device/secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test.each([
  [{ password: 'secret' }, 'secret'],
  [false, null],
])('reads the credentials %j as %j', async (credentials, expectedValue) => {
  getGenericPassword.mockResolvedValue(credentials);

  expect(await secureStorage.getItem('token')).toBe(expectedValue);
});

test('stores an item for this device only', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('token', 'secret', {
    service: 'porchlight.token',
    accessible: 'thisDeviceOnly',
  });
});

test('removes only the named item', async () => {
  await secureStorage.removeItem('token');

  expect(resetGenericPassword).toHaveBeenCalledWith({
    service: 'porchlight.token',
  });
});
