import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExportDayButton } from '../../components/case/ExportDayButton';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Layout';
import { ProgressBar } from '../../components/common/ProgressBar';
import type { LocalDate } from '../../domain/dates';
import type { ScheduledCase } from '../../domain/types';
import { usePermission } from '../../hooks/useCurrentUser';
import { spacing } from '../../styles/metrics';

/** How many of the day's charts are sent, with the actions for the whole day. */
export function DaySummaryCard({ date, cases }: { date: LocalDate; cases: ScheduledCase[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSign = usePermission('signCharts');
  const activeCases = cases.filter(({ status }) => status !== 'cancelled');
  const sentCount = activeCases.filter(({ chart }) => chart?.state === 'sent').length;
  const progressText = t('chartList.progress', { sentCount, count: activeCases.length });

  if (cases.length === 0) {
    return null;
  }
  return (
    <Card title={progressText} gap="sm" style={styles.card}>
      {activeCases.length > 0 && (
        <ProgressBar label={progressText} fraction={sentCount / activeCases.length} />
      )}
      <Row wrap style={styles.actions}>
        <ExportDayButton date={date} variant="outline" isCompact fill />
        {canSign && (
          <Button
            label={t('send.all.title')}
            icon={Send}
            isCompact
            fill
            onPress={() => navigation.navigate('SendAll', { date })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  actions: { marginTop: spacing.xs },
});
