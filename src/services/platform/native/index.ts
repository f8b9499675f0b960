import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { getDeviceName } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';

import type { DevicePlatform } from '..';
import { biometrics } from './biometrics';
import { fileTransfer } from './fileTransfer';
import { cacheStorage, keyStorage, secureStorage } from './storage';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const nativePlatform: DevicePlatform = {
  keyStorage,
  secureStorage,
  cacheStorage,
  biometrics,
  files: fileTransfer,
  // isConnected is null until the first check, and requests should be attempted meanwhile.
  subscribeToNetwork: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  triggerHaptic: kind => trigger(HAPTIC_TYPES[kind]),
  getDeviceName,
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};
