import { act, screen, userEvent } from '@testing-library/react-native';

import { NotificationSettings } from '../../../src/screens/settings/NotificationSettings';
import {
  appStateChanged,
  onlineChanged,
} from '../../../src/store/appStatusSlice';
import { createTestRuntime } from '../../support/createTestRuntime';
import { renderWithProviders } from '../../support/renderWithProviders';

const SAVE_ROUTE = 'PATCH /me/notification-settings';
const PERMISSION_ROW = { name: /^Alerts are off/ };

let runtime;

const renderSettings = () =>
  renderWithProviders(<NotificationSettings />, runtime);
const getSwitch = label =>
  screen.getByRole('switch', { name: new RegExp(`^${label}`) });
const listSavedBodies = () =>
  runtime.server.getRequests(SAVE_ROUTE).map(request => request.body);

beforeEach(async () => {
  runtime = await createTestRuntime();
});

test.each([
  ['New referrals', 'newReferral'],
  ['Replies', 'reply'],
  ['Mentions', 'mention'],
  ['Status changes', 'status'],
  ['Email reminders', 'email'],
])('the %s switch saves %s', async (label, settingName) => {
  runtime.server.setResponse(SAVE_ROUTE, {});
  await renderSettings();

  await userEvent.press(getSwitch(label));

  expect(listSavedBodies()).toEqual([{ [settingName]: false }]);
});

test('a switch changes before the server answers', async () => {
  runtime.server.deferResponse(SAVE_ROUTE);
  await renderSettings();

  await userEvent.press(getSwitch('Replies'));

  expect(getSwitch('Replies')).not.toBeChecked();
});

test('the last of two quick presses wins', async () => {
  const sendResponse = runtime.server.deferResponse(SAVE_ROUTE);
  await renderSettings();
  await userEvent.press(getSwitch('Replies'));
  await userEvent.press(getSwitch('Replies'));

  await act(async () => sendResponse({}));

  expect(listSavedBodies()).toEqual([{ reply: false }, { reply: true }]);
  expect(getSwitch('Replies')).toBeChecked();
});

test('a failed save is undone with a message', async () => {
  await renderSettings();

  await userEvent.press(getSwitch('Replies'));

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(getSwitch('Replies')).toBeChecked();
});

test('offline, a switch is disabled with a reason', async () => {
  runtime.store.dispatch(onlineChanged(false));

  await renderSettings();

  expect(getSwitch('Replies')).toBeDisabled();
  expect(getSwitch('Replies')).toHaveTextContent(/Reconnect to change this/);
});

describe('with the permission denied', () => {
  beforeEach(async () => {
    runtime.device.controls.configure({ notificationPermission: 'denied' });
    await renderSettings();
  });

  test("a row opens the system's Settings", async () => {
    await userEvent.press(screen.getByRole('button', PERMISSION_ROW));

    expect(runtime.device.controls.getSettingsOpenCount()).toBe(1);
  });

  test('the row is gone on returning with the permission', async () => {
    await act(async () =>
      runtime.store.dispatch(appStateChanged('background')),
    );
    runtime.device.controls.configure({ notificationPermission: 'granted' });

    await act(async () => runtime.store.dispatch(appStateChanged('active')));

    expect(screen.queryByRole('button', PERMISSION_ROW)).toBeNull();
  });
});
