import { getPracticeToday, type LocalDate } from '../domain/dates';
import { MINUTE_MS } from '../domain/time';

import { useCurrentTime } from './useCurrentTime';
import { useOffices } from './useOffices';

export function useToday(): LocalDate {
  const now = useCurrentTime(MINUTE_MS);
  const offices = useOffices().data ?? [];
  return getPracticeToday(
    now,
    offices.map(office => office.timezone),
  );
}
