import 'react-native-get-random-values';
import { AppRegistry, NativeModules } from 'react-native';
import { name as appName } from '../app.json';
import { version } from '../package.json';
import App from '../src/App';
import { createNativeDevice } from '../src/device/createNativeDevice';
import { getDevelopmentApiUrl } from './device/developmentApiUrl';
import { createFakePush } from './device/fakePush';

const { scriptURL } = NativeModules.SourceCode.getConstants();
const config = { apiUrl: getDevelopmentApiUrl(scriptURL), appVersion: version };

const { createPushGateway, emitPush } = createFakePush();
const device = { ...createNativeDevice(), createPushGateway };

// For the console of React Native DevTools.
global.porchlightDevice = { emitPush };

function DevelopmentApp() {
  return <App config={config} device={device} />;
}

AppRegistry.registerComponent(appName, () => DevelopmentApp);
