import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hourglass from 'lucide-react-native/icons/hourglass';

export const STATUS_TONES = { draft: 'info', waitingStaff: 'warning', ready: 'success' } as const;

export const STATUS_ICONS = { draft: ClipboardList, waitingStaff: Hourglass, ready: CircleCheck };

export const ACTION_TONES = {
  continue: 'success',
  hold: 'warning',
  stop: 'danger',
  adjust: 'info',
} as const;
