import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDate } from '../../domain/dates';
import type { VisitSummary } from '../../domain/types';
import { usePermission } from '../../hooks/useCurrentUser';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { layoutStyles, Row, Stack } from '../common/Layout';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';

import { VisitSummarySheet } from './VisitSummarySheet';

export function RepeatBadge({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  return (
    <Pill tone="primary" icon={Repeat} label={t('cases.lastVisit', { outcome: visit.outcome })} />
  );
}

/** Opens the visit's chart for a clinician, and its summary otherwise. */
export function RepeatBadgeButton({ visit }: { visit: VisitSummary }) {
  const navigation = useNavigation();
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const canOpenChart = usePermission('editCharts') && visit.hasChart;

  function openVisit() {
    if (canOpenChart) {
      navigation.navigate('Chart', { chartId: visit.appointmentId });
    } else {
      setIsSummaryOpen(true);
    }
  }

  return (
    <>
      <Touchable onPress={openVisit}>
        <Row gap="xs" style={styles.button}>
          <Stack style={layoutStyles.shrink}>
            <RepeatBadge visit={visit} />
          </Stack>
          <AppText variant="caption" weight="bold" color="primary" style={styles.date}>
            {formatDate(visit.localDate, 'shortDate')}
          </AppText>
          <ChevronRight size={16} color={colors.primary} />
        </Row>
      </Touchable>
      {isSummaryOpen && <VisitSummarySheet visit={visit} onClose={() => setIsSummaryOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  date: { flexShrink: 0, marginLeft: 'auto' },
});
