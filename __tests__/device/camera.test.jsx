import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, VisionCamera } from 'react-native-vision-camera';
import { camera } from '../../src/device/camera';
import { CameraView } from '../../src/device/CameraView';
import { getFilePath } from '../../src/device/fileDirectory';
import { contentByPath } from './mocks/fs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fs'));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: { requestCameraPermission: jest.fn() },
  usePhotoOutput: () => ({
    capturePhotoToFile: async () => ({ filePath: '/temporary/photo.jpg' }),
  }),
}));

const getCameraProps = () => Camera.mock.lastCall[0];

function startCamera({ hasTorch }) {
  getCameraProps().ref.current = { controller: { device: { hasTorch } } };
  act(() => getCameraProps().onStarted());
}

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports the permission %s as %s', async (cameraStatus, expectedStatus) => {
  VisionCamera.cameraPermissionStatus = cameraStatus;

  expect(await camera.getPermission()).toBe(expectedStatus);
});

test('reports a refused prompt as denied', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  expect(await camera.requestPermission()).toBe('denied');
});

test('moves a captured photo into the protected directory', async () => {
  contentByPath.set('/temporary/photo.jpg', 'photo');
  const ref = createRef();
  render(<CameraView ref={ref} isActive />);

  const fileName = await ref.current.capturePhoto();

  expect([...contentByPath.keys()]).toEqual([getFilePath(fileName)]);
});

test('sets no torch mode before the camera starts', () => {
  render(<CameraView isActive isTorchOn />);

  expect(getCameraProps().torchMode).toBeUndefined();
});

test.each([
  [true, 'on'],
  [false, undefined],
])(
  'a camera with hasTorch=%s gets the torch mode %s',
  (hasTorch, expectedMode) => {
    render(<CameraView isActive isTorchOn onReady={jest.fn()} />);

    startCamera({ hasTorch });

    expect(getCameraProps().torchMode).toBe(expectedMode);
  },
);
