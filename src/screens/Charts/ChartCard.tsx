import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AllergyPill } from '../../components/case/AllergyPill';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { layoutStyles, Row } from '../../components/common/Layout';
import { Pill } from '../../components/common/Pill';
import { Touchable } from '../../components/common/Touchable';
import { formatAgeAtVisit, isCaseRunning } from '../../domain/cases';
import { describeCaseTime } from '../../domain/caseTimeText';
import { joinDetails } from '../../domain/text';
import type { ScheduledCase } from '../../domain/types';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

const APPEARANCES = {
  notStarted: { tone: 'neutral' },
  draft: { tone: 'info' },
  inProgress: { tone: 'solid', icon: Activity },
  notSent: { tone: 'warning' },
  sent: { tone: 'success', icon: Lock },
  cancelled: { tone: 'neutral' },
} as const;

function getChartStatus(scheduledCase: ScheduledCase): keyof typeof APPEARANCES {
  const { chart, status } = scheduledCase;
  if (chart?.state === 'sent') {
    return 'sent';
  }
  if (status === 'cancelled') {
    return 'cancelled';
  }
  if (!chart) {
    return 'notStarted';
  }
  if (isCaseRunning(scheduledCase)) {
    return 'inProgress';
  }
  return chart.anesEnd ? 'notSent' : 'draft';
}

export function ChartCard({ scheduledCase }: { scheduledCase: ScheduledCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, patient, chart, status, cancelReason, procedure } = scheduledCase;
  const chartStatus = getChartStatus(scheduledCase);
  const isCancelled = status === 'cancelled';
  const canOpen = !isCancelled || chart !== null;

  return (
    <Touchable disabled={!canOpen} onPress={() => navigation.navigate('Chart', { chartId: id })}>
      <Card gap="none" style={[styles.card, chartStatus === 'inProgress' && styles.running]}>
        <Row align="flex-start">
          <AppText
            variant="strong"
            color={isCancelled ? 'muted' : 'text'}
            style={[layoutStyles.fill, isCancelled && styles.cancelled]}
          >
            {patient.name}
          </AppText>
          <Pill label={t(`chartList.status.${chartStatus}`)} {...APPEARANCES[chartStatus]} />
        </Row>
        <AppText variant="detail" color="muted">
          {joinDetails(formatAgeAtVisit(scheduledCase), isCancelled ? cancelReason : procedure)}
        </AppText>
        <Row wrap style={styles.badges}>
          <Pill icon={Clock} label={describeCaseTime(scheduledCase)} />
          <AllergyPill allergies={patient.allergies} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md - 2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  running: { borderColor: colors.brand },
  cancelled: { textDecorationLine: 'line-through' },
  badges: { marginTop: spacing.xs, rowGap: spacing.xs },
});
