import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Row, Stack } from '../../../components/common/Layout';
import { RowList } from '../../../components/common/ListRow';
import { Pill } from '../../../components/common/Pill';
import { KitStatePill } from '../../../components/kit/KitStatePill';
import type { TrendSession } from '../../../domain/kits';
import { joinDetails } from '../../../domain/text';
import type { Kit } from '../../../domain/types';
import { useStaffNames } from '../../../hooks/useStaff';
import { spacing } from '../../../styles/metrics';
import { useChartContext } from '../chartContext';

import { formatSessionTimes } from './sessionText';

/** Names the patients whose charts hold the readings, above the patient of this chart. */
export function ConflictingSessionsCard({ kit, sessions }: { kit: Kit; sessions: TrendSession[] }) {
  const { t } = useTranslation();
  const { scheduledCase, timezone } = useChartContext();
  const getStaffNames = useStaffNames();

  return (
    <Card isOutlined isList>
      <RowList>
        {sessions.map(session => (
          <Row key={session.id} style={styles.row}>
            <Stack fill>
              <AppText variant="caption" color="muted">
                {t(session.endedAt ? 'kits.inUse.past' : 'kits.inUse.current')}
              </AppText>
              <AppText variant="strong">{session.patientName}</AppText>
              <AppText variant="detail" color="muted">
                {joinDetails(
                  getStaffNames(session.ownerUserId),
                  session.deviceName,
                  formatSessionTimes(session, timezone),
                )}
              </AppText>
            </Stack>
            {session.endedAt === null && <KitStatePill kit={kit} />}
            {session.chartState === 'sent' && <Pill label={t('kits.inUse.sent')} />}
          </Row>
        ))}
        <Stack style={styles.row}>
          <AppText variant="caption" color="muted">
            {t('kits.inUse.thisChart')}
          </AppText>
          <AppText variant="strong">{scheduledCase.patient.name}</AppText>
        </Stack>
      </RowList>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
