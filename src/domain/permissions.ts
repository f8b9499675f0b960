import type { Role } from './types';

/** Decides what the app shows. The server enforces the same table. */
const ROLES_BY_PERMISSION = {
  editCharts: ['provider', 'anesAssistant'],
  signCharts: ['provider'],
  managePractice: ['provider', 'officeStaff', 'admin'],
  manageStaff: ['provider', 'admin'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(role);
}
