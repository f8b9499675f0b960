import { useCurrentTime } from './useCurrentTime';
import { useOffices } from './useOffices';
import { getPracticeToday, type LocalDate } from '../domain/dates';
import { MINUTE_MS } from '../domain/time';

export function useToday(): LocalDate {
  const now = useCurrentTime(MINUTE_MS);
  const offices = useOffices().data ?? [];
  return getPracticeToday(
    now,
    offices.map(office => office.timezone),
  );
}
