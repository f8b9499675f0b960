import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import '../src/translations';
import { MockSocket } from './MockSocket';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Object.assign(globalThis, { WebSocket: MockSocket });
configure({ asyncUtilTimeout: 15_000 });
// Query results arrive from timers, outside the acts of the test.
notifyManager.setNotifyFunction(notify => act(notify));
setUpTests();
