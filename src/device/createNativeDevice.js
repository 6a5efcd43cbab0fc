import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { createSocketPushGateway } from '../services/push/socketPushGateway';
import { biometrics } from './biometrics';
import { BlurView } from './BlurView';
import { camera } from './camera';
import { CameraView } from './CameraView';
import { DatePicker } from './DatePicker';
import {
  getFileSize,
  listFileNames,
  readFirstBytes,
  removeAllFiles,
  removeFile,
} from './fileDirectory';
import { images } from './images';
import { ImageView } from './ImageView';
import { createNotifications } from './notifications';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { secureStorage } from './secureStorage';
import { downloadFile, uploadFiles } from './transfers';

/** @returns {import('./types').Device} */
export function createNativeDevice() {
  return {
    secureStorage,
    biometrics,
    files: {
      listFileNames,
      getFileSize,
      readFirstBytes,
      removeFile,
      removeAllFiles,
      uploadFiles,
      downloadFile,
    },
    images,
    pickers,
    camera,
    notifications: createNotifications(),
    clipboard: { setText: text => Clipboard.setString(text) },
    openSettings: () => Linking.openSettings(),
    createPushGateway: createSocketPushGateway,
    CameraView,
    PdfView,
    ImageView,
    BlurView,
    DatePicker,
  };
}
