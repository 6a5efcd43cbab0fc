import { version } from '../../package.json';
import App from '../../src/App';
import { createPreviewDevice } from '../device/createPreviewDevice';
import { mountPreview } from './mountPreview';

mountPreview(App, () => ({
  config: { apiUrl: `${window.location.origin}/api`, appVersion: version },
  device: createPreviewDevice(),
}));
