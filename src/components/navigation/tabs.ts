import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';

import type { Permission } from '../../domain/permissions';

export type TabName = 'Calendar' | 'Charts' | 'Patients' | 'Production' | 'Settings';

export const TABS: { name: TabName; icon: LucideIcon; permission?: Permission }[] = [
  { name: 'Calendar', icon: CalendarDays },
  { name: 'Charts', icon: Activity, permission: 'editCharts' },
  { name: 'Patients', icon: Users, permission: 'managePractice' },
  { name: 'Production', icon: ChartColumn, permission: 'managePractice' },
  { name: 'Settings', icon: Settings },
];
