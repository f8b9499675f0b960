import { configure } from '@testing-library/react-native';

import '../src/translations';
import { MockSocket } from './MockSocket';
import { stopRuntimes } from './startRuntime';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** Warnings about the code of libraries, which no change to the app can resolve. */
const LIBRARY_WARNINGS = [
  // @gorhom/bottom-sheet passes dependency arrays to Reanimated's hooks.
  'Dependencies should only be used on the web',
  // @gorhom/bottom-sheet looks up a native view, and the test renderer has none.
  "Couldn't find the scrollable node handle id",
  // react-native-modal uses InteractionManager.
  'InteractionManager has been deprecated',
];
const { warn: logWarning } = console;

console.warn = (message, ...details) => {
  if (!LIBRARY_WARNINGS.some(warning => String(message).includes(warning))) {
    logWarning(message, ...details);
  }
};

Object.assign(globalThis, { WebSocket: MockSocket });

// In fake time. It covers the HTTP client's retries and the outbox's first one.
configure({ asyncUtilTimeout: 5000 });

afterEach(stopRuntimes);
