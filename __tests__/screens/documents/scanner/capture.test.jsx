import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../../dev/device/createTestDevice';
import { appStateChanged } from '../../../../src/store/appStatusSlice';
import { lockTimedOut } from '../../../../src/store/lockSlice';
import { MAX_SCAN_PAGES } from '../../../../src/store/scans/scansSlice';
import { pressButton } from '../../../support/interactions';
import { renderScanner } from '../../../support/renderScanner';

const findCamera = () => screen.findByTestId('camera-view');
const getShutter = () => screen.getByRole('button', { name: 'Take photo' });

async function leaveAppAndReturn({ store }) {
  await act(async () => store.dispatch(appStateChanged('background')));
  await act(async () => store.dispatch(appStateChanged('active')));
}

test('counts the pages as they are taken', async () => {
  await renderScanner({ pageCount: 1 });
  await pressButton('Add');

  await pressButton('Take photo');

  expect(await screen.findByText('2 pages')).toBeOnTheScreen();
});

test('a double tap on the shutter takes one photo', async () => {
  const { runtime } = await renderScanner();
  await findCamera();
  const shutter = getShutter();

  await act(async () => {
    fireEvent.press(shutter);
    fireEvent.press(shutter);
  });

  await screen.findByText('1 page');
  expect(await runtime.device.files.listFileNames()).toHaveLength(3);
});

test('disables the shutter at the page limit and says why', async () => {
  await renderScanner({ pageCount: MAX_SCAN_PAGES });

  await pressButton('Add');

  expect(screen.getByText(/A scan can have up to 30 pages/)).toBeOnTheScreen();
  expect(getShutter()).toBeDisabled();
});

test('a full scan still allows a retake', async () => {
  await renderScanner({ pageCount: MAX_SCAN_PAGES });

  await pressButton('Retake');

  await findCamera();
  expect(getShutter()).toBeEnabled();
});

test('turns the torch on', async () => {
  await renderScanner();

  await pressButton('Turn flashlight on');

  expect(await findCamera()).toHaveProp('isTorchOn', true);
});

test('offers no torch on a camera without one', async () => {
  await renderScanner();

  fireEvent(await findCamera(), 'ready', { hasTorch: false });

  expect(screen.queryByRole('button', { name: /flashlight/ })).toBeNull();
});

test.each([
  ['locked', lockTimedOut()],
  ['in the background', appStateChanged('background')],
])('stops the camera while the app is %s', async (_name, action) => {
  const { runtime } = await renderScanner();
  expect(await findCamera()).toHaveProp('isActive', true);

  await act(async () => runtime.store.dispatch(action));

  expect(await findCamera()).toHaveProp('isActive', false);
});

test('says when a photo could not be processed', async () => {
  const { runtime } = await renderScanner();
  jest
    .spyOn(runtime.device.images, 'cropImage')
    .mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Take photo');

  expect(
    await screen.findByText("That page wasn't captured"),
  ).toBeOnTheScreen();
});

test('restarts a camera that failed', async () => {
  await renderScanner();
  fireEvent(await findCamera(), 'error', new Error('Camera in use'));
  expect(getShutter()).toBeDisabled();

  await pressButton('Try again');

  expect(getShutter()).toBeEnabled();
});

test('asks for camera access on first use', async () => {
  await renderScanner({
    device: createTestDevice({ cameraPermission: 'undetermined' }),
  });

  expect(await findCamera()).toBeOnTheScreen();
});

test('opens Settings when camera access is denied', async () => {
  const device = createTestDevice({ cameraPermission: 'denied' });
  await renderScanner({ device });

  await pressButton('Open Settings');

  expect(device.controls.getSettingsOpenCount()).toBe(1);
});

test('starts the camera when the user returns with access granted', async () => {
  const device = createTestDevice({ cameraPermission: 'denied' });
  const { runtime } = await renderScanner({ device });
  await screen.findByText('Camera access is off');

  device.controls.configure({ cameraPermission: 'granted' });
  await leaveAppAndReturn(runtime);

  expect(await findCamera()).toBeOnTheScreen();
});

test('does not prompt again on return after a refusal', async () => {
  const device = createTestDevice({ cameraPermission: 'undetermined' });
  jest.spyOn(device.camera, 'requestPermission').mockResolvedValue('denied');
  const { runtime } = await renderScanner({ device });
  await screen.findByText('Camera access is off');

  await leaveAppAndReturn(runtime);

  expect(device.camera.requestPermission).toHaveBeenCalledTimes(1);
});
