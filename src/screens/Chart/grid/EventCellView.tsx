import { Touchable } from '../../../components/common/Touchable';
import { t } from '../../../translations';
import { EventNumber } from '../events/EventNumber';

import { gridStyles } from './gridLayout';

interface EventCellViewProps {
  /** Consecutive, because events are numbered in time order. */
  eventNumbers: number[];
  timeLabel: string;
  onPress: () => void;
}

export function EventCellView({ eventNumbers, timeLabel, onPress }: EventCellViewProps) {
  const text =
    eventNumbers.length > 1 ? `${eventNumbers[0]}–${eventNumbers.at(-1)}` : eventNumbers.join();
  return (
    <Touchable
      aria-label={t('vitals.cellLabel', {
        name: t('events.title'),
        time: timeLabel,
        value: text || t('vitals.empty'),
      })}
      onPress={onPress}
      style={[gridStyles.cell, gridStyles.groupStart]}
    >
      {text !== '' && <EventNumber text={text} />}
    </Touchable>
  );
}
