import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MonitorDot from 'lucide-react-native/icons/monitor-dot';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { Permission } from '../../domain/permissions';

interface SettingsLink {
  route: 'Offices' | 'Kits' | 'Devices' | 'AuditLog';
  icon: LucideIcon;
  permission?: Permission;
}

export const SETTINGS_LINKS: SettingsLink[] = [
  { route: 'Offices', icon: MapPin, permission: 'managePractice' },
  { route: 'Kits', icon: MonitorDot, permission: 'managePractice' },
  { route: 'Devices', icon: Smartphone },
  { route: 'AuditLog', icon: ScrollText, permission: 'manageStaff' },
];
