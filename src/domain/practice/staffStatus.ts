import type { StaffMember } from './types';

export const STAFF_STATUSES = ['notInvited', 'active', 'invited', 'deactivated'] as const;

export function getStaffStatus({
  isActive,
  hasSignedIn,
  invitedAt,
}: StaffMember): (typeof STAFF_STATUSES)[number] {
  if (!isActive) {
    return 'deactivated';
  }
  if (hasSignedIn) {
    return 'active';
  }
  return invitedAt === null ? 'notInvited' : 'invited';
}
