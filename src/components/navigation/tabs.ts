import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';

import type { Permission } from '../../domain/permissions';

export type TabName = 'Calendar' | 'Settings';

export const TABS: { name: TabName; icon: LucideIcon; permission?: Permission }[] = [
  { name: 'Calendar', icon: CalendarDays },
  { name: 'Settings', icon: Settings },
];
