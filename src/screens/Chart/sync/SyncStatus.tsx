import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Row } from '../../../components/common/Layout';
import { usePendingEntries, useRejectedEntries } from '../../../hooks/useOutbox';
import { useStoreSelector } from '../../../hooks/useStore';
import { colors } from '../../../styles/colors';
import { useChartContext } from '../chartContext';

const APPEARANCE = {
  saved: { icon: CloudCheck, color: 'inverseMuted' },
  saving: { icon: CloudUpload, color: 'inverseMuted' },
  waiting: { icon: CloudOff, color: 'attentionOnDark' },
  rejected: { icon: CloudAlert, color: 'attentionOnDark' },
} as const;

export function SyncStatus() {
  const { t } = useTranslation();
  const { chart } = useChartContext();
  const pendingCount = usePendingEntries(chart.id).length;
  const rejectedCount = useRejectedEntries(chart.id).length;
  const isStalled = useStoreSelector(state => state.outbox.isStalled);

  const pendingState = isStalled ? 'waiting' : 'saving';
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
