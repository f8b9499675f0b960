import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { Sheet } from '../../../components/common/Sheet';
import { TextField } from '../../../components/common/TextField';
import type { ChartEvent } from '../../../domain/chart/types';
import { toIsoString, toMilliseconds } from '../../../domain/time';
import { MAX_LONG_TEXT_LENGTH } from '../../../domain/validation';
import { useToast } from '../../../hooks/useToast';
import { useChartContext } from '../chartContext';
import { EntryTimeField } from '../fields/EntryTimeField';

import { AirwayDetails, IvDetails } from './EventDetails';

export function EventSheet({ eventId, isNew }: { eventId: string; isNew?: boolean }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { chart, editChart, closeSheet } = useChartContext();
  const [changes, setChanges] = useState<Partial<ChartEvent> | null>(null);
  const savedEvent = chart.events.find(({ id }) => id === eventId);

  if (!savedEvent) {
    return null;
  }
  const event = { ...savedEvent, ...changes };
  const name = t(`events.kinds.${event.kind}`);
  const changeEvent = (change: Partial<ChartEvent>) => setChanges({ ...changes, ...change });
  const saveEvent = () => editChart({ type: 'upsertEvent', entry: event });

  // Dismissing the sheet also saves, so details are never dropped.
  function finishEditing() {
    if (changes) {
      saveEvent();
    }
    closeSheet();
  }

  function deleteEvent() {
    editChart({ type: 'deleteEvent', entryId: eventId });
    showToast({ message: t('events.removed', { name }), onUndo: saveEvent });
    closeSheet();
  }

  return (
    <Sheet
      title={name}
      subtitle={isNew ? t('events.detailsHint') : undefined}
      onClose={finishEditing}
      footer={
        <Row>
          <Button
            label={t(isNew ? 'common.undo' : 'common.delete')}
            variant="dangerTinted"
            onPress={deleteEvent}
          />
          <Button label={t('common.done')} fill onPress={finishEditing} />
        </Row>
      }
    >
      <EntryTimeField
        label={t('events.time')}
        value={toMilliseconds(event.occurredAt)}
        onChange={time => changeEvent({ occurredAt: toIsoString(time) })}
      />
      {event.kind === 'ivPlaced' && <IvDetails event={event} onChange={changeEvent} />}
      {event.kind === 'airwayPlaced' && <AirwayDetails event={event} onChange={changeEvent} />}
      <TextField
        label={t('events.note')}
        value={event.note}
        onChangeText={note => changeEvent({ note })}
        maxLength={MAX_LONG_TEXT_LENGTH}
        multiline
      />
    </Sheet>
  );
}
