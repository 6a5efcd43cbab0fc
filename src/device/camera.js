import { VisionCamera } from 'react-native-vision-camera';

const STATUS_BY_CAMERA_STATUS = {
  authorized: 'granted',
  'not-determined': 'undetermined',
};

/** @type {import('./types').Permission} */
export const camera = {
  async getPermission() {
    return (
      STATUS_BY_CAMERA_STATUS[VisionCamera.cameraPermissionStatus] ?? 'denied'
    );
  },

  async requestPermission() {
    const isGranted = await VisionCamera.requestCameraPermission();
    return isGranted ? 'granted' : 'denied';
  },
};
