import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';

import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { findKitConflict, isUsedByOtherChart } from '../../../domain/kits';
import { toMilliseconds } from '../../../domain/time';
import type { Kit } from '../../../domain/types';
import { useRejectedKitEntries } from '../../../hooks/useOutbox';
import { useChartContext } from '../chartContext';

import { ConnectedPanel } from './ConnectedPanel';
import { ConnectPanel } from './ConnectPanel';
import { InUsePanel } from './InUsePanel';
import { KitListPanel } from './KitListPanel';
import { type SessionDraft, SessionEditorPanel } from './SessionEditorPanel';
import { SessionList } from './SessionList';
import { useChartKit } from './useChartKit';

export function KitSheet() {
  const { t } = useTranslation();
  const { chart } = useChartContext();
  const { kits, connectedKit, officeKit, isReachable, now } = useChartKit();
  const conflict = findKitConflict(useRejectedKitEntries(chart.id), chart.anesEnd);
  // Undefined selects the default kit, and null opens the list.
  const [selectedKitId, setSelectedKitId] = useState<string | null>();
  const [pickedStart, setPickedStart] = useState<number | null>(null);
  const [draft, setDraft] = useState<SessionDraft | null>(null);

  const kitId =
    conflict?.kitId ??
    connectedKit?.id ??
    (selectedKitId === undefined ? officeKit?.id : selectedKitId);
  const kit = kits.find(({ id }) => id === kitId);
  const sessionList = <SessionList onEdit={setDraft} />;

  function selectKit(id: string | null, start: number | null = null) {
    setSelectedKitId(id);
    setPickedStart(start);
  }

  function attachReadings({ id }: Kit) {
    const end = Math.min(now, toMilliseconds(chart.anesEnd ?? now));
    const start = Math.min(end, toMilliseconds(chart.anesStart ?? now));
    setDraft({ id: generateId(), kitId: id, interval: { start, end }, isNew: true });
  }

  if (draft) {
    return <SessionEditorPanel draft={draft} />;
  }
  if (!kit) {
    return <KitListPanel onSelect={({ id }) => selectKit(id)}>{sessionList}</KitListPanel>;
  }

  const canAttach = chart.anesStart !== null;
  const canChangeKit = !connectedKit && kits.some(other => other !== kit && !other.isRevoked);
  const details = !conflict && (
    <>
      {sessionList}
      {(canAttach || canChangeKit) && (
        <Row justify="center" gap="none" wrap>
          {canAttach && (
            <Button
              label={t('kits.sessions.attach')}
              variant="link"
              isCompact
              onPress={() => attachReadings(kit)}
            />
          )}
          {canChangeKit && (
            <Button
              label={t('kits.otherKit')}
              variant="link"
              isCompact
              onPress={() => selectKit(null)}
            />
          )}
        </Row>
      )}
    </>
  );
  const panelProps = { kit, pickedStart, onPickStart: (time: number) => selectKit(kit.id, time) };

  if (connectedKit && !conflict) {
    return <ConnectedPanel kit={kit}>{details}</ConnectedPanel>;
  }
  if (conflict || (isReachable && isUsedByOtherChart(kit, chart.id))) {
    // The key reloads the patients' names when the kit's session changes while the sheet is open.
    return (
      <InUsePanel key={kit.openSession?.id} {...panelProps} conflict={conflict}>
        {details}
      </InUsePanel>
    );
  }
  return <ConnectPanel {...panelProps}>{details}</ConnectPanel>;
}
