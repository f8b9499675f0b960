import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { type DisplayStatus, getDisplayStatus } from '../../domain/cases';
import type { ScheduledCase } from '../../domain/types';
import type { Tone } from '../../styles/colors';
import { Pill } from '../common/Pill';

export const STATUS_APPEARANCE: Record<DisplayStatus, { tone: Tone; icon?: LucideIcon }> = {
  evaluation: { tone: 'warning' },
  confirmed: { tone: 'info' },
  inProgress: { tone: 'solid', icon: Activity },
  ended: { tone: 'primary', icon: Check },
  completed: { tone: 'success', icon: Check },
  cancelled: { tone: 'neutral' },
};

export function StatusPill({ scheduledCase }: { scheduledCase: ScheduledCase }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(scheduledCase);
  return <Pill label={t(`cases.status.${status}`)} {...STATUS_APPEARANCE[status]} />;
}
