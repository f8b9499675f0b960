import { usePendingEntries } from './useOutbox';
import { listOperations } from '../domain/outbox';

/** True while this device has an anesthesia start or end that the server has not received. */
export function useHasUnsyncedTimes(chartId: string): boolean {
  return listOperations(usePendingEntries(chartId)).some(
    operation =>
      operation.type === 'shiftTimes' ||
      (operation.type === 'updateFields' &&
        ('anesStart' in operation.fields || 'anesEnd' in operation.fields)),
  );
}
