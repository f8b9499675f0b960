import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getCaseDate } from '../../domain/cases';
import { formatDate } from '../../domain/dates';
import type { ScheduledCase } from '../../domain/types';
import { useConsiderations } from '../../hooks/useConsiderations';
import { usePermission } from '../../hooks/useCurrentUser';
import { useLocalIntake } from '../../hooks/useIntake';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardPlaceholder } from '../common/CardPlaceholder';
import { Pill } from '../common/Pill';
import { QueryView } from '../common/QueryView';

import { STATUS_TONES } from './appearance';
import { BulletSections } from './BulletSections';
import { ConsiderationsLink } from './ConsiderationsLink';
import { DobBanner } from './DobBanner';
import { MedicationTable } from './MedicationTable';
import { UnsyncedIntakeBanner } from './UnsyncedIntakeBanner';

/** Shows the considerations in full until anesthesia starts, and as a link afterwards. */
export function ConsiderationsCard({ scheduledCase }: { scheduledCase: ScheduledCase }) {
  const { data: considerations } = useConsiderations(scheduledCase);
  const { chart, status } = scheduledCase;
  const isUpcoming = !chart?.anesStart && status !== 'completed' && status !== 'cancelled';

  return (
    <>
      {considerations && <DobBanner considerations={considerations} />}
      {isUpcoming ? (
        <FullCard scheduledCase={scheduledCase} />
      ) : (
        <ConsiderationsLink scheduledCase={scheduledCase} isOutlined />
      )}
    </>
  );
}

function FullCard({ scheduledCase }: { scheduledCase: ScheduledCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canApprove = usePermission('signCharts');
  const query = useConsiderations(scheduledCase);
  const hasUnsyncedIntake = !!useLocalIntake(scheduledCase.patientId)?.submission;

  if (query.data === undefined) {
    return (
      <Card title={t('considerations.title')} isOutlined>
        <CardPlaceholder query={query} />
      </Card>
    );
  }
  const { status, intakeId, intakeSignedOn, sections, meds, approval } = query.data;
  return (
    <Card
      title={t('considerations.title')}
      accessory={<Pill label={t(`considerations.status.${status}`)} tone={STATUS_TONES[status]} />}
      gap="sm"
      isOutlined
    >
      <QueryView query={query}>
        {considerations => (
          <>
            {hasUnsyncedIntake && <UnsyncedIntakeBanner />}
            {intakeId === null && !hasUnsyncedIntake && (
              <AppText variant="detail" color="muted">
                {t('considerations.noIntakeMessage')}
              </AppText>
            )}
            {intakeSignedOn !== null && intakeSignedOn < getCaseDate(scheduledCase) && (
              <AppText variant="detail" color="muted">
                {t('considerations.fromIntake', { date: formatDate(intakeSignedOn, 'shortDate') })}
              </AppText>
            )}
            <BulletSections sections={sections} />
            {(intakeId !== null || meds.length > 0) && (
              <MedicationTable considerations={considerations} />
            )}
          </>
        )}
      </QueryView>
      <Button
        label={t(canApprove && !approval ? 'considerations.review' : 'considerations.open')}
        variant="tinted"
        isCompact
        onPress={() => navigation.navigate('Considerations', { scheduledCase })}
        style={styles.openButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  openButton: { marginTop: spacing.xs },
});
