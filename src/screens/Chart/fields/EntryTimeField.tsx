import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { layoutStyles } from '../../../components/common/Layout';
import { TimeWheel } from '../../../components/common/TimeWheel';
import { Touchable } from '../../../components/common/Touchable';
import { shiftTime } from '../../../domain/chart/timeShifts';
import { joinDetails } from '../../../domain/text';
import { formatTime, MINUTE_MS, toIsoString } from '../../../domain/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { colors } from '../../../styles/colors';
import { sizes, spacing } from '../../../styles/metrics';
import { useChartContext } from '../chartContext';
import { useEntryTime } from '../useEntryTime';

interface EntryTimeFieldProps {
  label: string;
  /** Null stands for the moment of saving. */
  value: number | null;
  onChange: (value: number) => void;
  onToggleWheel?: (isExpanded: boolean) => void;
  /** Shown below the row while the wheel is collapsed. */
  children?: ReactNode;
}

/** A row with an entry's time, which expands into the time wheel. */
export function EntryTimeField({
  label,
  value,
  onChange,
  onToggleWheel,
  children,
}: EntryTimeFieldProps) {
  const { t } = useTranslation();
  const { chart, timezone } = useChartContext();
  const { getDefaultTime, isDefaultNow, windowStart } = useEntryTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const now = useCurrentTime(MINUTE_MS);
  const isNow = value === null && isDefaultNow;
  const time = isNow ? now : (value ?? getDefaultTime());
  const chartedTime = shiftTime(toIsoString(time), chart.timeShifts);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  function toggleWheel() {
    // Fixes the time, so the wheel does not move with the clock.
    onChange(time);
    setIsExpanded(!isExpanded);
    onToggleWheel?.(!isExpanded);
  }

  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={toggleWheel} style={styles.row}>
        <AppText color="muted" style={layoutStyles.fill}>
          {label}
        </AppText>
        <AppText variant="strong" color="primary">
          {joinDetails(isNow && t('common.now'), formatTime(time, timezone))}
        </AppText>
        <Chevron size={18} color={colors.primary} />
      </Touchable>
      {chartedTime !== toIsoString(time) && (
        <AppText role="alert" variant="detail" color="warning">
          {t('chart.shift.movedEntry', { time: formatTime(chartedTime, timezone) })}
        </AppText>
      )}
      {isExpanded ? (
        <TimeWheel value={time} onChange={onChange} timezone={timezone} windowStart={windowStart} />
      ) : (
        children
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.xs,
  },
});
