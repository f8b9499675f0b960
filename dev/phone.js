// The entry point of debug builds: the native adapters, the dev server and the test accounts.
import '../src/polyfills';

import { AppRegistry, TurboModuleRegistry } from 'react-native';
import Config from 'react-native-config';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { nativePlatform } from '../src/services/platform/native';

import { DevSignIn } from './DevSignIn';

const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const apiBaseUrl = `http://${new URL(scriptURL).hostname}:${Config.DEV_API_PORT || 8000}`;

function DevApp() {
  return <App platform={nativePlatform} apiBaseUrl={apiBaseUrl} signInFooter={<DevSignIn />} />;
}

AppRegistry.registerComponent(appName, () => DevApp);
