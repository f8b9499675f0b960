import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Row } from '../../../components/common/Layout';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  usePendingEntries,
  useRejectedEntries,
  useRejectedKitEntries,
} from '../../../hooks/useOutbox';
import { useStoreSelector } from '../../../hooks/useStore';
import { useStoredSubstanceDrafts } from '../../../hooks/useSubstanceDrafts';
import { colors } from '../../../styles/colors';
import { useChartContext } from '../chartContext';

const APPEARANCE = {
  saved: { icon: CloudCheck, color: 'inverseMuted' },
  saving: { icon: CloudUpload, color: 'inverseMuted' },
  waiting: { icon: CloudOff, color: 'attentionOnDark' },
  rejected: { icon: CloudAlert, color: 'attentionOnDark' },
} as const;

/** A pending change uploads by itself. A rejected one, or an unsubmitted draft, needs its author. */
function useUnsyncedCounts(chartId: string) {
  const pendingEntries = usePendingEntries(chartId);
  const rejectedEntries = useRejectedEntries(chartId);
  const rejectedKitEntries = useRejectedKitEntries(chartId);
  const drafts = useStoredSubstanceDrafts().filter(draft => draft.chartId === chartId);
  const submittedCount = drafts.filter(draft => draft.isSubmitted).length;
  const unsubmittedCount = drafts.length - submittedCount;

  return {
    pendingCount: pendingEntries.length + submittedCount,
    rejectedCount: rejectedEntries.length + rejectedKitEntries.length + unsubmittedCount,
  };
}

export function SyncStatus() {
  const { t } = useTranslation();
  const { chart } = useChartContext();
  const { pendingCount, rejectedCount } = useUnsyncedCounts(chart.id);
  const isOnline = useIsOnline();
  const isStalled = useStoreSelector(state => state.outbox.isStalled);

  const pendingState = isStalled || !isOnline ? 'waiting' : 'saving';
  const settledState = rejectedCount > 0 ? 'rejected' : 'saved';
  const syncState = pendingCount > 0 ? pendingState : settledState;
  const { icon: Icon, color } = APPEARANCE[syncState];

  return (
    <Row gap="xs">
      <Icon size={16} color={colors[color]} />
      <AppText variant="caption" color={color} isDense>
        {t(`chart.sync.${syncState}`, { count: pendingCount || rejectedCount })}
      </AppText>
    </Row>
  );
}
