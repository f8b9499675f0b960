import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CreditCard from 'lucide-react-native/icons/credit-card';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import MapPin from 'lucide-react-native/icons/map-pin';
import MonitorDot from 'lucide-react-native/icons/monitor-dot';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Signature from 'lucide-react-native/icons/signature';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Syringe from 'lucide-react-native/icons/syringe';
import Users from 'lucide-react-native/icons/users';

import type { Permission } from '../../domain/permissions';

export interface SettingsLink {
  route:
    | 'PracticeDetails'
    | 'Offices'
    | 'Staff'
    | 'Templates'
    | 'DrugList'
    | 'Kits'
    | 'ConsentTexts'
    | 'Rates'
    | 'PaymentSettings'
    | 'Devices'
    | 'AuditLog';
  icon: LucideIcon;
  permission?: Permission;
}

export const PRACTICE_LINKS: SettingsLink[] = [
  { route: 'PracticeDetails', icon: Building, permission: 'managePractice' },
  { route: 'Offices', icon: MapPin, permission: 'managePractice' },
  { route: 'Staff', icon: Users, permission: 'manageStaff' },
  { route: 'ConsentTexts', icon: Signature, permission: 'managePractice' },
  { route: 'Rates', icon: DollarSign, permission: 'managePractice' },
  { route: 'PaymentSettings', icon: CreditCard, permission: 'managePractice' },
];

export const CHARTING_LINKS: SettingsLink[] = [
  { route: 'Templates', icon: ClipboardList, permission: 'managePractice' },
  { route: 'DrugList', icon: Syringe, permission: 'managePractice' },
  { route: 'Kits', icon: MonitorDot, permission: 'managePractice' },
];

export const SECURITY_LINKS: SettingsLink[] = [
  { route: 'Devices', icon: Smartphone },
  { route: 'AuditLog', icon: ScrollText, permission: 'manageStaff' },
];
