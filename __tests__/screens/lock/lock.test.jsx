import { screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createTestDevice } from '../../../dev/device/createTestDevice';
import { appStateChanged } from '../../../src/store/appStatusSlice';
import { lockedManually } from '../../../src/store/lockSlice';
import { expireSession } from '../../../src/store/session/endSessionThunks';
import { expiryWarningChanged } from '../../../src/store/session/sessionSlice';
import {
  createTestRuntime,
  launchRuntime,
  relaunchRuntime,
  signIn,
} from '../../support/createTestRuntime';
import { buildRecord } from '../../support/factories';
import { dispatchAction } from '../../support/interactions';
import { renderApp } from '../../support/renderWithProviders';

async function renderUnlockedApp() {
  const runtime = await createTestRuntime({ records: [buildRecord()] });
  await renderApp(runtime);
  return runtime;
}

async function renderRelaunchedApp(deviceSettings) {
  const firstRuntime = await createTestRuntime({ records: [buildRecord()] });
  await firstRuntime.flushStore();
  firstRuntime.device.controls.configure(deviceSettings);
  const runtime = await relaunchRuntime(firstRuntime);
  await renderApp(runtime);
  return runtime;
}

test.each([
  ['faceId', 'Use Face ID'],
  ['passcode', 'Use your passcode'],
  ['none', 'Open Settings'],
])('setup on a phone with %s offers "%s"', async (biometricMethod, name) => {
  const device = createTestDevice({ biometricMethod });
  const runtime = await launchRuntime({ device });
  await signIn(runtime);

  await renderApp(runtime);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a second sign-in skips the setup and opens the Inbox', async () => {
  const runtime = await createTestRuntime();
  await runtime.store.dispatch(expireSession());
  runtime.device.controls.configure({ biometricResult: false });
  await signIn(runtime);

  await renderApp(runtime);

  expect(screen.getByRole('tab', { name: 'Inbox' })).toBeSelected();
});

test('a launch renders no data until it is unlocked', async () => {
  await renderRelaunchedApp({ biometricResult: false });

  expect(
    screen.queryByText('Vasquez', { includeHiddenElements: true }),
  ).toBeNull();
});

test('a launch prompts by itself and then shows the data', async () => {
  await renderRelaunchedApp({ biometricResult: true });

  expect(await screen.findByText('Vasquez')).toBeOnTheScreen();
});

test('returning from a canceled prompt does not prompt again', async () => {
  const runtime = await renderRelaunchedApp({ biometricResult: false });
  const promptCount = runtime.device.controls.listBiometricPrompts().length;

  await dispatchAction(runtime, appStateChanged('background'));
  await dispatchAction(runtime, appStateChanged('active'));

  expect(runtime.device.controls.listBiometricPrompts()).toHaveLength(
    promptCount,
  );
});

test('the lock hides an open dialog from screen readers', async () => {
  const runtime = await renderUnlockedApp();
  await dispatchAction(runtime, expiryWarningChanged('idle'));

  await dispatchAction(runtime, lockedManually());

  expect(screen.queryByText('Still there?')).toBeNull();
});

test('the back button leaves the app instead of acting behind the lock', async () => {
  const runtime = await renderUnlockedApp();
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await dispatchAction(runtime, lockedManually());

  // Android calls the listener that was added last.
  const [, handleBackPress] = addBackListener.mock.lastCall;
  handleBackPress();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('unlocking returns to the screen that was open', async () => {
  await renderUnlockedApp();
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await userEvent.press(screen.getByRole('button', { name: /Lock now/ }));

  await userEvent.press(screen.getByRole('button', { name: /^Unlock with/ }));

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test.each(['inactive', 'background'])(
  'the app is blurred while %s',
  async appState => {
    const runtime = await renderUnlockedApp();

    await dispatchAction(runtime, appStateChanged(appState));

    expect(screen.getByTestId('blur-view')).toBeOnTheScreen();
  },
);
