import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState, Platform } from 'react-native';
import { getDeviceName } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';

import type { DevicePlatform } from '..';

import { biometrics } from './biometrics';
import { camera } from './camera';
import { documentPicker } from './documentPicker';
import { fileTransfer } from './fileTransfer';
import { createForegroundServiceNotifier } from './foregroundServiceNotifier';
import { appleIdentity, googleIdentity } from './identity';
import { createLiveActivityNotifier } from './liveActivityNotifier';
import { cacheStorage, intakeStorage, keyStorage, secureStorage } from './storage';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const nativePlatform: DevicePlatform = {
  keyStorage,
  secureStorage,
  cacheStorage,
  intakeStorage,
  biometrics,
  identityProviders: { apple: appleIdentity, google: googleIdentity },
  notifier:
    Platform.OS === 'ios' ? createLiveActivityNotifier() : createForegroundServiceNotifier(),
  files: fileTransfer,
  documentPicker,
  camera,
  // isConnected is null until the first check, and requests should be attempted meanwhile.
  subscribeToNetwork: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  subscribeToVisibility(listener) {
    // iOS is 'inactive' under a system prompt, when the app is still on screen.
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(state === 'background');
      }
    });
    return () => subscription.remove();
  },
  triggerHaptic: kind => trigger(HAPTIC_TYPES[kind]),
  getDeviceName,
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};
