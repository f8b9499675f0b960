import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import '../src/translations';
import { MockSocket } from './MockSocket';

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
const { setTimeout: setNativeTimeout, clearTimeout: clearNativeTimeout } = globalThis;
const timers: ReturnType<typeof setTimeout>[] = [];

console.warn = (message, ...details) => {
  if (!LIBRARY_WARNINGS.some(warning => String(message).includes(warning))) {
    logWarning(message, ...details);
  }
};

/** Clock ticks and animation frames set state from timers, outside the acts of the test. */
function setTimeoutInAct(callback: (...args: unknown[]) => void, delayMs = 0, ...args: unknown[]) {
  const timer = setNativeTimeout(() => {
    act(() => {
      callback(...args);
    });
  }, delayMs);
  timers.push(timer);
  return timer;
}

// A pending timer would keep the process running after the last test.
afterAll(() => timers.forEach(timer => clearNativeTimeout(timer)));

Object.assign(globalThis, { WebSocket: MockSocket, setTimeout: setTimeoutInAct });
configure({ asyncUtilTimeout: 15_000 });
// Query results arrive from timers, outside the acts of the test.
notifyManager.setNotifyFunction(notify => act(notify));
setUpTests();
