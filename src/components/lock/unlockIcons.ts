import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanFace from 'lucide-react-native/icons/scan-face';

import type { UnlockMethod } from '../../services/platform/biometrics';

export const UNLOCK_ICONS: Record<UnlockMethod, LucideIcon> = {
  faceId: ScanFace,
  touchId: FingerprintPattern,
  biometrics: FingerprintPattern,
  passcode: KeyRound,
};
