import { StyleSheet } from 'react-native';

import { BillingPill } from '../../components/billing/BillingPill';
import { ActualTime } from '../../components/case/ActualTime';
import { AllergyPill } from '../../components/case/AllergyPill';
import { RepeatBadge } from '../../components/case/RepeatBadge';
import { StatusPill } from '../../components/case/StatusPill';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { layoutStyles, Row, Stack } from '../../components/common/Layout';
import { Touchable } from '../../components/common/Touchable';
import { IntakePill } from '../../components/intake/IntakePill';
import { formatAgeAtVisit, isCaseRunning } from '../../domain/cases';
import { joinDetails } from '../../domain/text';
import { formatMeridiem, formatShortTime } from '../../domain/time';
import type { ScheduledCase } from '../../domain/types';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

export function CaseCard({
  scheduledCase,
  onPress,
}: {
  scheduledCase: ScheduledCase;
  onPress: () => void;
}) {
  const { patient, office, status, scheduledStart, procedure, cancelReason } = scheduledCase;
  const isCancelled = status === 'cancelled';
  const textColor = isCancelled ? 'muted' : 'text';

  return (
    <Touchable onPress={onPress}>
      <Card style={[styles.card, isCaseRunning(scheduledCase) && styles.running]}>
        <Stack style={styles.time}>
          <AppText variant="strong" color={textColor} isDense>
            {formatShortTime(scheduledStart, office.timezone)}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatMeridiem(scheduledStart, office.timezone)}
          </AppText>
        </Stack>
        <Stack fill style={styles.body}>
          <Row wrap justify="space-between" style={styles.title}>
            <AppText
              variant="strong"
              color={textColor}
              style={[layoutStyles.shrink, isCancelled && styles.cancelled]}
            >
              {patient.name}
            </AppText>
            <StatusPill scheduledCase={scheduledCase} />
          </Row>
          <AppText variant="detail" color="muted">
            {joinDetails(formatAgeAtVisit(scheduledCase), isCancelled ? cancelReason : procedure)}
          </AppText>
          <Row wrap style={styles.badges}>
            <ActualTime scheduledCase={scheduledCase} />
            <AllergyPill allergies={patient.allergies} />
            {scheduledCase.lastVisit && <RepeatBadge visit={scheduledCase.lastVisit} />}
            <IntakePill scheduledCase={scheduledCase} />
            <BillingPill scheduledCase={scheduledCase} isPaidDepositHidden />
          </Row>
        </Stack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  running: { borderColor: colors.brand },
  time: { minWidth: 46 },
  title: { rowGap: 2 },
  body: { rowGap: 2 },
  cancelled: { textDecorationLine: 'line-through' },
  badges: { rowGap: spacing.xs },
});
