import type { MonthDay, OfficeCount, OfficeDay, Role, User } from './types';

export type CalendarView = 'day' | 'month';

/** Keeps the provider's cases and their offices. A null `providerId` keeps everything. */
export function filterByProvider(offices: OfficeDay[], providerId: string | null): OfficeDay[] {
  if (providerId === null) {
    return offices;
  }
  return offices.flatMap(office => {
    const appointments = office.appointments.filter(item => item.providerIds.includes(providerId));
    const patientCount = appointments.filter(item => item.status !== 'cancelled').length;
    return appointments.length > 0 ? { ...office, appointments, patientCount } : [];
  });
}

/** Sums each office's patients over `days`, and orders the offices by name. */
export function sumOfficeCounts(days: MonthDay[]): OfficeCount[] {
  const totals = new Map<string, OfficeCount>();
  for (const office of days.flatMap(day => day.offices)) {
    const previousCount = totals.get(office.id)?.patientCount ?? 0;
    totals.set(office.id, { ...office, patientCount: previousCount + office.patientCount });
  }
  return [...totals.values()].sort((first, second) => first.name.localeCompare(second.name));
}

/** Lists the active users of `role`, and the selected users who have since left it. */
export function listSelectableStaff(
  staff: User[],
  role: Role,
  selectedIds: readonly (string | null)[] = [],
): User[] {
  return staff.filter(
    user => (user.role === role && user.isActive) || selectedIds.includes(user.id),
  );
}
