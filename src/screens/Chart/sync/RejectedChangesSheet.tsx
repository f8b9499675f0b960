import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Row, Stack } from '../../../components/common/Layout';
import { Sheet } from '../../../components/common/Sheet';
import { describeOperation } from '../../../domain/chart/operationText';
import type { OutboxEntry } from '../../../domain/outbox';
import { usePermission } from '../../../hooks/useCurrentUser';
import { useRejectedEntries } from '../../../hooks/useOutbox';
import { useRuntime } from '../../../hooks/useRuntime';
import { useStaffNames } from '../../../hooks/useStaff';
import { getMessageForCode } from '../../../translations/errorMessages';
import { useChartContext } from '../chartContext';

export function RejectedChangesSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getStaffNames = useStaffNames();
  const canSign = usePermission('signCharts');
  const { outbox } = useRuntime();
  const { chart, timezone, isReadOnly, closeSheet } = useChartContext();
  const entries = useRejectedEntries(chart.id);

  function resolveEntry(entry: OutboxEntry, action: 'retryEntries' | 'removeEntries') {
    void outbox[action]([entry]);
    if (entries.length === 1) {
      closeSheet();
    }
  }

  const lateEntries = entries.filter(
    ({ request, rejectionCode }) => request.kind === 'operation' && rejectionCode === 'chartSent',
  );

  /** The server keeps late operations for the addendum, so this device no longer needs them. */
  function openAddenda() {
    void outbox.removeEntries(lateEntries);
    closeSheet();
    navigation.navigate('Addenda', { chartId: chart.id });
  }

  return (
    <Sheet
      title={t('chart.rejected.title', { count: entries.length })}
      subtitle={t('chart.rejected.subtitle')}
      footer={
        canSign &&
        lateEntries.length > 0 && (
          <Button label={t('send.addenda.reviewLate')} onPress={openAddenda} />
        )
      }
      onClose={closeSheet}
    >
      {entries.map(entry => (
        <Card key={entry.sequenceNumber} isOutlined>
          <Stack>
            <AppText variant="strong" selectable>
              {entry.request.kind === 'operation'
                ? describeOperation(entry.request.operation, { timezone, getStaffNames })
                : t(`chart.requests.${entry.request.kind}`)}
            </AppText>
            <AppText variant="detail" color="danger">
              {getMessageForCode(entry.rejectionCode ?? '')}
            </AppText>
          </Stack>
          <Row>
            <Button
              label={t('chart.rejected.dismiss')}
              variant="outline"
              isCompact
              fill
              onPress={() => resolveEntry(entry, 'removeEntries')}
            />
            {!isReadOnly && (
              <Button
                label={t('chart.rejected.retry')}
                variant="tinted"
                isCompact
                fill
                onPress={() => resolveEntry(entry, 'retryEntries')}
              />
            )}
          </Row>
        </Card>
      ))}
    </Sheet>
  );
}
