import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 10000 });

// Jest does not cancel real timers when a test file ends. A sheet's closing animation would then run
// against the unloaded modules and crash the worker.
const timeoutIds = [];
const { setTimeout: setRealTimeout, clearTimeout: clearRealTimeout } = global;
global.setTimeout = (...args) => {
  const timeoutId = setRealTimeout(...args);
  timeoutIds.push(timeoutId);
  return timeoutId;
};
afterAll(() => timeoutIds.forEach(timeoutId => clearRealTimeout(timeoutId)));
