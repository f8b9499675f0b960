import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MonitorDot from 'lucide-react-native/icons/monitor-dot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Row } from '../../../components/common/Layout';
import { ListRow } from '../../../components/common/ListRow';
import { QueryView } from '../../../components/common/QueryView';
import { SaveErrorBanner } from '../../../components/common/SaveErrorBanner';
import { KitStatePill } from '../../../components/kit/KitStatePill';
import type { Kit } from '../../../domain/types';
import { useIsKitListCurrent, useKitMutation, useKits } from '../../../hooks/useKits';
import { useOffices } from '../../../hooks/useOffices';
import { moveKit } from '../../../services/api/kits';
import { colors } from '../../../styles/colors';
import { useChartContext } from '../chartContext';

import { KitPanel } from './KitPanel';
import { KitPlaceholder } from './KitPlaceholder';
import { KitSection } from './KitSection';

interface KitListPanelProps {
  onSelect: (kit: Kit) => void;
  children: ReactNode;
}

export function KitListPanel({ onSelect, children }: KitListPanelProps) {
  const { t } = useTranslation();
  const kitsQuery = useKits();
  return (
    <KitPanel title={t('kits.title')}>
      <QueryView query={kitsQuery} skeleton={<KitPlaceholder query={kitsQuery} />}>
        {kits => <KitList kits={kits.filter(kit => !kit.isRevoked)} onSelect={onSelect} />}
      </QueryView>
      {children}
    </KitPanel>
  );
}

function KitList({ kits, onSelect }: { kits: Kit[]; onSelect: (kit: Kit) => void }) {
  const { t } = useTranslation();
  const {
    scheduledCase: { officeId },
    closeSheet,
  } = useChartContext();
  const offices = useOffices().data;
  const isReachable = useIsKitListCurrent();
  const moveMutation = useKitMutation(
    (kit: Kit) => moveKit(kit.id, { officeId }),
    (_, kit) => onSelect(kit),
  );
  const officeKits = kits.filter(kit => kit.officeId === officeId);
  const otherKits = kits.filter(kit => kit.officeId !== officeId);

  if (kits.length === 0) {
    return (
      <EmptyState
        icon={MonitorDot}
        title={t('kits.list.empty')}
        message={t('kits.list.emptyDetail')}
        action={<Button label={t('kits.chartByHand')} onPress={closeSheet} />}
      />
    );
  }
  return (
    <>
      {moveMutation.error && <SaveErrorBanner error={moveMutation.error} />}
      <KitSection title={t('kits.list.here')}>
        {officeKits.map(kit => (
          <ListRow
            key={kit.id}
            title={kit.name}
            subtitle={kit.openSession ? t('kits.status.inUse') : undefined}
            trailing={
              <Row>
                <KitStatePill kit={kit} />
                <ChevronRight size={18} color={colors.muted} />
              </Row>
            }
            onPress={() => onSelect(kit)}
          />
        ))}
      </KitSection>
      <KitSection title={t('kits.list.elsewhere')}>
        {otherKits.map(kit => (
          <ListRow
            key={kit.id}
            title={kit.name}
            subtitle={offices?.find(office => office.id === kit.officeId)?.name}
            // Moving needs the network, but a chart can connect a kit that is listed at any office.
            onPress={isReachable ? undefined : () => onSelect(kit)}
            trailing={
              isReachable ? (
                <Button
                  label={t('kits.list.move')}
                  accessibilityLabel={t('kits.list.moveKit', { kit: kit.name })}
                  variant="tinted"
                  isCompact
                  isLoading={moveMutation.isPending && moveMutation.variables.id === kit.id}
                  onPress={() => moveMutation.mutate(kit)}
                />
              ) : undefined
            }
          />
        ))}
      </KitSection>
    </>
  );
}
