import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';

import { type EventKind, hasDetails } from '../../../domain/chart/events';
import { toIsoString } from '../../../domain/time';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { usePlatform } from '../../../hooks/useRuntime';
import { useToast } from '../../../hooks/useToast';
import { useChartContext } from '../chartContext';
import { useEntryTime } from '../useEntryTime';

/** Returns a function that charts an event now, and then offers its optional details or Undo. */
export function useAddEvent(): (kind: EventKind) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const isDoubleTap = useDoubleTapGuard();
  const { triggerHaptic } = usePlatform();
  const { editChart, openSheet, closeSheet } = useChartContext();
  const { getDefaultTime } = useEntryTime();

  return function addEvent(kind) {
    if (isDoubleTap()) {
      return;
    }
    const id = generateId();
    editChart({
      type: 'upsertEvent',
      entry: { id, kind, occurredAt: toIsoString(getDefaultTime()) },
    });
    if (hasDetails(kind)) {
      triggerHaptic('success');
      openSheet({ name: 'event', eventId: id, isNew: true });
    } else {
      closeSheet();
      showToast({
        message: t('events.charted', { name: t(`events.kinds.${kind}`) }),
        onUndo: () => editChart({ type: 'deleteEvent', entryId: id }),
      });
    }
  };
}
