// The entry point of the browser preview: fake adapters, the dev server and the test accounts.
import './webCompatibility';

import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { DevSignIn } from '../DevSignIn';

import { createBrowserPlatform } from './browserPlatform';

const rootTag = document.getElementById('root');
const apiBaseUrl = `http://${window.location.hostname}:${rootTag.dataset.apiPort}`;
const platform = createBrowserPlatform();

// Flows and the browser console control the fake device through this.
window.fakePlatform = platform;

function PreviewApp() {
  return <App platform={platform} apiBaseUrl={apiBaseUrl} signInFooter={<DevSignIn />} />;
}

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, { rootTag });
