import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createPracticeApi, renderSignedInApp } from '../../../test/renderApp';

function emitKeyboardEvent(name: 'keyboardDidShow' | 'keyboardDidHide') {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 400, height: 300 } }));
}

beforeEach(async () => {
  createPracticeApi();
  await renderSignedInApp();
  emitKeyboardEvent('keyboardDidShow');
});

test('the tab bar is hidden while the keyboard is open', () => {
  expect(screen.queryByRole('tab', { name: 'Calendar' })).toBeNull();
});

test('the tab bar returns when the keyboard closes', () => {
  emitKeyboardEvent('keyboardDidHide');

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeVisible();
});
