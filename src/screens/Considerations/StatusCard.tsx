import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { Row, Stack } from '../../components/common/Layout';
import { STATUS_ICONS, STATUS_TONES } from '../../components/considerations/appearance';
import type { Considerations } from '../../domain/considerations';
import { formatDate, getLocalDate } from '../../domain/dates';
import { formatTime } from '../../domain/time';

interface StatusCardProps {
  considerations: Considerations;
  timezone: string;
  hasUnsyncedIntake: boolean;
}

export function StatusCard({ considerations, timezone, hasUnsyncedIntake }: StatusCardProps) {
  const { t } = useTranslation();
  const { status, approval, intakeSignedOn } = considerations;
  const approvalText = approval
    ? t('considerations.approvedBy', {
        name: approval.approverName,
        date: formatDate(getLocalDate(approval.approvedAt, timezone), 'monthAndDay'),
        time: formatTime(approval.approvedAt, timezone),
      })
    : t('considerations.needsReview');
  const sourceText = intakeSignedOn
    ? t('considerations.fromIntake', { date: formatDate(intakeSignedOn, 'shortDate') })
    : t('considerations.noIntakeMessage');

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} size={44} />
        <Stack fill>
          <AppText role="heading" variant="strong" color={STATUS_TONES[status]}>
            {t(`considerations.status.${status}`)}
          </AppText>
          <AppText variant="detail">{approvalText}</AppText>
          {!hasUnsyncedIntake && (
            <AppText variant="detail" color="muted">
              {sourceText}
            </AppText>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
