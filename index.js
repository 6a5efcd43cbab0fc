import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { apiUrl, name as appName } from './app.json';
import { version } from './package.json';
import App from './src/App';
import { createNativeDevice } from './src/device/createNativeDevice';
import { parseReleaseApiUrl } from './src/device/releaseApiUrl';

const config = { apiUrl: parseReleaseApiUrl(apiUrl), appVersion: version };
const device = createNativeDevice();

function ReleaseApp() {
  return <App config={config} device={device} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
