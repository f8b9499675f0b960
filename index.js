import './src/polyfills';

import { AppRegistry } from 'react-native';
import Config from 'react-native-config';

import { name as appName } from './app.json';
import { App } from './src/App';
import { nativePlatform } from './src/services/platform/native';

if (!Config.API_BASE_URL?.startsWith('https://')) {
  throw new Error(`API_BASE_URL=${Config.API_BASE_URL} in .env must be an https:// address`);
}

function ProductionApp() {
  return <App platform={nativePlatform} apiBaseUrl={Config.API_BASE_URL} />;
}

AppRegistry.registerComponent(appName, () => ProductionApp);
