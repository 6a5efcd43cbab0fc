import { enableScreens } from 'react-native-screens';
import { version } from '../../package.json';
import App from '../../src/App';
import { createPreviewDevice } from '../device/createPreviewDevice';
import { setFontScale } from './fontScale';
import { mountPreview } from './mountPreview';

// As on a phone, inactive tabs are detached instead of staying focusable behind the active one.
enableScreens();

window.porchlightDisplay = { setFontScale };

mountPreview(App, () => ({
  config: { apiUrl: `${window.location.origin}/api`, appVersion: version },
  device: createPreviewDevice(),
}));
