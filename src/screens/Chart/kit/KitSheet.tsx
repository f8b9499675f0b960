import MonitorDot from 'lucide-react-native/icons/monitor-dot';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow, RowList } from '../../../components/common/ListRow';
import { QueryView } from '../../../components/common/QueryView';
import { Sheet } from '../../../components/common/Sheet';
import { formatTimeAgo, toIsoString } from '../../../domain/time';
import type { Kit } from '../../../domain/types';
import { useConnectedKit, useKits } from '../../../hooks/useKits';
import { useRuntime } from '../../../hooks/useRuntime';
import { getCurrentTime } from '../../../network/serverClock';
import { useChartContext } from '../chartContext';

export function KitSheet() {
  const { t } = useTranslation();
  const { scheduledCase, closeSheet } = useChartContext();
  const kitsQuery = useKits();

  return (
    <Sheet title={t('kits.title')} subtitle={scheduledCase.office.name} onClose={closeSheet}>
      <QueryView query={kitsQuery}>
        {kits => <KitList kits={kits.filter(kit => kit.officeId === scheduledCase.officeId)} />}
      </QueryView>
    </Sheet>
  );
}

function KitList({ kits }: { kits: Kit[] }) {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const { chart, closeSheet } = useChartContext();
  const connectedKit = useConnectedKit(chart.id);

  function toggleConnection({ id: kitId }: Kit) {
    const time = toIsoString(getCurrentTime());
    outbox.enqueueRequests({ chartId: chart.id, patientId: chart.patientId }, [
      connectedKit
        ? { kind: 'releaseKit', kitId, endedAt: time }
        : { kind: 'connectKit', kitId, startedAt: time },
    ]);
    closeSheet();
  }

  function describeKit({ openSession, lastReadingAt }: Kit): string {
    if (openSession && openSession.chartId !== chart.id) {
      return t('kits.errors.inUse');
    }
    return lastReadingAt
      ? t('kits.lastReading', { age: formatTimeAgo(lastReadingAt, getCurrentTime()) })
      : t('kits.noReadings');
  }

  if (kits.length === 0 && !connectedKit) {
    return <EmptyState icon={MonitorDot} title={t('kits.none')} message={t('kits.chartByHand')} />;
  }
  return (
    <Card isOutlined isList>
      <RowList>
        {(connectedKit ? [connectedKit] : kits).map(kit => (
          <ListRow
            key={kit.id}
            leading={<IconTile icon={MonitorDot} />}
            title={kit.name}
            subtitle={describeKit(kit)}
            trailing={
              <Button
                label={t(connectedKit ? 'kits.release' : 'kits.connect')}
                variant={connectedKit ? 'outline' : 'primary'}
                isCompact
                onPress={() => toggleConnection(kit)}
              />
            }
          />
        ))}
      </RowList>
    </Card>
  );
}
