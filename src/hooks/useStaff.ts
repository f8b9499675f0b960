import { useQuery } from '@tanstack/react-query';

import { getStaffQuery } from '../services/api/staff';

export function useStaff() {
  return useQuery(getStaffQuery());
}

/** Returns a function that joins the display names of user ids with commas. */
export function useStaffNames(): (...userIds: (string | null)[]) => string {
  const staff = useStaff().data ?? [];
  return (...userIds) =>
    userIds.flatMap(userId => staff.find(user => user.id === userId)?.displayName ?? []).join(', ');
}
