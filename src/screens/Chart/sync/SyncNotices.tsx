import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { NoticeBar } from '../../../components/common/NoticeBar';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRejectedEntries } from '../../../hooks/useOutbox';
import { useStoreSelector } from '../../../hooks/useStore';
import { tones } from '../../../styles/colors';
import { spacing } from '../../../styles/metrics';
import { useChartContext } from '../chartContext';

export function SyncNotices({ isRefreshFailed }: { isRefreshFailed: boolean }) {
  const { t } = useTranslation();
  const { chart, scheduledCase, isReadOnly, openSheet } = useChartContext();
  const isOnline = useIsOnline();
  const count = useRejectedEntries(chart.id).length;
  const hasStorageFailure = useStoreSelector(state => state.outbox.hasStorageFailure);
  const isBehindServer = chart.version < (scheduledCase.chart?.version ?? 0);

  function getNotice(): string | null {
    if (hasStorageFailure) {
      return t('chart.sync.storageFailed');
    }
    if (isRefreshFailed && isBehindServer) {
      return t('chart.sync.behindServer');
    }
    if (!isOnline) {
      return t(isReadOnly ? 'common.offline' : 'chart.sync.offline');
    }
    return isRefreshFailed ? t('common.refreshFailed') : null;
  }

  const notice = getNotice();
  return (
    <>
      {notice !== null && <NoticeBar message={notice} />}
      {count > 0 && (
        <View style={styles.rejected}>
          <Banner
            tone="danger"
            title={t('chart.rejected.title', { count })}
            action={
              <Button
                label={t('chart.rejected.review')}
                variant="danger"
                isCompact
                onPress={() => openSheet({ name: 'rejectedChanges' })}
              />
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rejected: { paddingHorizontal: spacing.xs, backgroundColor: tones.danger.background },
});
