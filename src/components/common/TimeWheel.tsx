import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ClockTime, getClockTime, resolveClockTime } from '../../domain/time';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';

import { Row } from './Layout';
import { WHEEL_ITEM_HEIGHT, WheelColumn } from './WheelColumn';

// The hours run through the whole day, so scrolling from 11 AM to 12 also turns AM into PM.
const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour % 12 || 12));
const MINUTES = Array.from({ length: 60 }, (_, minute) => String(minute).padStart(2, '0'));
const MERIDIEMS = ['AM', 'PM'];

interface TimeWheelProps {
  value: number;
  onChange: (value: number) => void;
  timezone: string;
  /** The wheel picks an instant in the 24 hours from here, which settles the day across midnight. */
  windowStart: number;
}

export function TimeWheel({ value, onChange, timezone, windowStart }: TimeWheelProps) {
  const { t } = useTranslation();
  const { hour, minute } = getClockTime(value, timezone);

  function changeTime(change: Partial<ClockTime>) {
    onChange(resolveClockTime({ hour, minute, ...change }, windowStart, timezone));
  }

  return (
    <Row gap="none" justify="center">
      <View style={styles.highlight} />
      <WheelColumn
        label={t('common.hour')}
        items={HOURS}
        selectedIndex={hour}
        onSelect={index => changeTime({ hour: index })}
      />
      <WheelColumn
        label={t('common.minute')}
        items={MINUTES}
        selectedIndex={minute}
        onSelect={index => changeTime({ minute: index })}
      />
      <WheelColumn
        label={t('common.meridiem')}
        items={MERIDIEMS}
        selectedIndex={Math.floor(hour / 12)}
        onSelect={index => changeTime({ hour: (hour % 12) + index * 12 })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    top: WHEEL_ITEM_HEIGHT,
    left: 0,
    right: 0,
    height: WHEEL_ITEM_HEIGHT,
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
});
