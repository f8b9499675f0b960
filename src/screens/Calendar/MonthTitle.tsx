import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { DatePickerSheet } from '../../components/common/DatePickerSheet';
import { layoutStyles, Row } from '../../components/common/Layout';
import { Touchable } from '../../components/common/Touchable';
import { formatDate, type LocalDate } from '../../domain/dates';
import { useCalendarSelection } from '../../hooks/useCalendarSelection';
import { colors } from '../../styles/colors';
import { sizes } from '../../styles/metrics';

/** The calendar's title, which opens Jump to Date. */
export function MonthTitle({ onSelectDate }: { onSelectDate: (date: LocalDate) => void }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { date, providerId } = useCalendarSelection();
  const title = formatDate(date, 'monthAndYear');
  const label = t('calendar.jumpToDate');

  return (
    <Row fill>
      <Touchable
        aria-label={`${label}: ${title}`}
        onPress={() => setIsPickerOpen(true)}
        style={layoutStyles.shrink}
      >
        <Row style={styles.title}>
          <AppText variant="title" numberOfLines={1} isDense style={layoutStyles.shrink}>
            {title}
          </AppText>
          <ChevronDown size={20} color={colors.muted} />
        </Row>
      </Touchable>
      {isPickerOpen && (
        <DatePickerSheet
          title={label}
          value={date}
          providerId={providerId}
          onChange={onSelectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: sizes.touchTarget },
});
