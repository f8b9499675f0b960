import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { layoutStyles, Row } from '../../components/common/Layout';
import { Touchable } from '../../components/common/Touchable';
import { formatDate, type LocalDate } from '../../domain/dates';
import { getInitials } from '../../domain/text';
import type { MonthDay } from '../../domain/types';
import { colors, type Tone, tones } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';

const MAX_OFFICE_COUNT = 3;

interface MonthDayCellProps {
  date: LocalDate;
  day: MonthDay | undefined;
  isToday: boolean;
  /** A wide cell has room for office names instead of initials. */
  isWide: boolean;
  getOfficeTone: (officeId: string) => Tone;
  onPress: () => void;
}

export function MonthDayCell({
  date,
  day,
  isToday,
  isWide,
  getOfficeTone,
  onPress,
}: MonthDayCellProps) {
  const { t } = useTranslation();
  const offices = day?.offices ?? [];
  const officeLabels = offices.map(
    office => `${office.name}, ${t('calendar.patientCount', { count: office.patientCount })}`,
  );

  return (
    <Touchable
      aria-label={[formatDate(date, 'longDate'), ...officeLabels].join('. ')}
      onPress={onPress}
      style={[styles.cell, isWide && styles.wideCell]}
    >
      <AppText
        variant="label"
        color={isToday ? 'inverse' : 'text'}
        align="center"
        isDense
        style={[styles.dayNumber, isToday && styles.today]}
      >
        {formatDate(date, 'dayOfMonth')}
      </AppText>
      {offices.slice(0, MAX_OFFICE_COUNT).map(office => {
        const { foreground: color, background: backgroundColor } = tones[getOfficeTone(office.id)];
        return (
          <Row key={office.id} gap="none" style={[styles.office, { backgroundColor }]}>
            <AppText
              variant="caption"
              weight="semibold"
              numberOfLines={1}
              isDense
              style={[layoutStyles.fill, { color }]}
            >
              {isWide ? office.name : getInitials(office.name)}
            </AppText>
            <AppText variant="caption" weight="bold" isDense style={{ color }}>
              {office.patientCount}
            </AppText>
          </Row>
        );
      })}
      {offices.length > MAX_OFFICE_COUNT && (
        <AppText variant="caption" color="muted" align="center" isDense>
          +{offices.length - MAX_OFFICE_COUNT}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: 48,
    gap: 2,
    paddingHorizontal: 1,
    paddingTop: spacing.xs,
  },
  wideCell: { minHeight: 76, paddingHorizontal: spacing.xs },
  dayNumber: { alignSelf: 'center', minWidth: 28, borderRadius: radii.button, overflow: 'hidden' },
  today: { backgroundColor: colors.primary },
  office: { paddingHorizontal: spacing.xs, borderRadius: spacing.xs },
});
