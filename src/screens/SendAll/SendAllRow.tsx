import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UnconfirmedSendBanner } from '../../components/case/UnconfirmedSendBanner';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { layoutStyles, Row, Stack } from '../../components/common/Layout';
import { Pill } from '../../components/common/Pill';
import { SaveErrorBanner } from '../../components/common/SaveErrorBanner';
import { Touchable } from '../../components/common/Touchable';
import { describeCaseTime } from '../../domain/caseTimeText';
import type { CaseChoices, CasePlan, CaseResult } from '../../domain/sendPlan';
import { joinDetails } from '../../domain/text';
import { useSendReconciliation } from '../../hooks/useSendChart';
import { getErrorMessage } from '../../network/apiError';
import { spacing } from '../../styles/metrics';

import { CaseFindings } from './CaseFindings';
import { DayOfSurgeryReasonSheet } from './DayOfSurgeryReasonSheet';

const APPEARANCES = {
  sent: { tone: 'solid', icon: Lock },
  ready: { tone: 'success', icon: Check },
  unacknowledged: { tone: 'warning' },
  blocked: { tone: 'danger' },
  unsynced: { tone: 'warning' },
  notCharted: { tone: 'neutral' },
} as const;

interface SendAllRowProps {
  plan: CasePlan;
  result: CaseResult;
  isSending: boolean;
  onChange: (changes: CaseChoices) => void;
  onReconciled: () => unknown;
}

export function SendAllRow({ plan, result, isSending, onChange, onReconciled }: SendAllRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scheduledCase, review, unsavedCancelReason } = plan;
  const {
    id,
    patient: { name },
    status,
    cancelReason,
  } = scheduledCase;
  const { isUnconfirmed, wasSent, error } = useSendReconciliation(id, isSending);
  const [isChoosingReason, setIsChoosingReason] = useState(false);

  useEffect(() => {
    if (wasSent) {
      onReconciled();
    }
  }, [onReconciled, wasSent]);

  const readiness = result.isSent || wasSent ? 'sent' : plan.readiness;
  const isCancelled = status === 'cancelled' || !!unsavedCancelReason;
  const isEditable = readiness !== 'sent' && !isSending && !isUnconfirmed;
  const sendError = readiness !== 'sent' && (result.sendError ?? error);
  const isRefused = readiness !== 'sent' && !!result.sendError;
  const isReadinessShown = readiness !== 'cancelled' && !isUnconfirmed && !isRefused;
  const findings = readiness === 'blocked' ? review?.blockers : review?.warnings;

  return (
    <Stack role="group" aria-label={name} gap="sm" style={styles.row}>
      <Row gap="xs">
        <Touchable
          disabled={readiness === 'cancelled' || isSending}
          onPress={() => navigation.navigate('Chart', { chartId: id })}
          style={layoutStyles.fill}
        >
          <AppText
            variant="strong"
            color={isCancelled ? 'muted' : 'text'}
            style={isCancelled && styles.cancelled}
          >
            {name}
          </AppText>
          <AppText variant="detail" color="muted">
            {isCancelled
              ? joinDetails(t('cases.status.cancelled'), unsavedCancelReason ?? cancelReason)
              : describeCaseTime(scheduledCase)}
          </AppText>
        </Touchable>
        {isReadinessShown && (
          <Stack>
            <Pill
              label={t(`send.all.readiness.${readiness}`, { count: findings?.length ?? 0 })}
              {...APPEARANCES[readiness]}
            />
          </Stack>
        )}
        {isEditable && status !== 'cancelled' && (
          <Stack style={styles.action}>
            {unsavedCancelReason ? (
              <Button
                label={t('common.undo')}
                accessibilityLabel={t('send.all.undoCancel', { name })}
                icon={Undo2}
                variant="link"
                isCompact
                onPress={() => onChange({ cancelReason: undefined })}
              />
            ) : (
              <IconButton
                icon={X}
                label={t('send.all.cancel', { name })}
                color="muted"
                onPress={() => setIsChoosingReason(true)}
              />
            )}
          </Stack>
        )}
      </Row>
      {isCancelled && plan.hasGivenDrug && <Banner tone="info" title={t('send.all.chartKept')} />}
      {isUnconfirmed && <UnconfirmedSendBanner />}
      {!!unsavedCancelReason && !!result.cancelError && (
        <SaveErrorBanner error={result.cancelError} />
      )}
      {!!sendError && (
        <Banner tone="danger" title={t('send.notSent')} message={getErrorMessage(sendError)} />
      )}
      {isRefused && (
        <Button
          label={t('send.title')}
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate('SendChart', { chartId: id })}
        />
      )}
      {review && isReadinessShown && ['blocked', 'unacknowledged', 'ready'].includes(readiness) && (
        <CaseFindings
          chartId={id}
          review={review}
          isAcknowledged={readiness === 'ready'}
          isDisabled={isSending}
          onChange={onChange}
        />
      )}
      {isChoosingReason && (
        <DayOfSurgeryReasonSheet
          patientName={name}
          onSelect={reason => onChange({ cancelReason: reason })}
          onClose={() => setIsChoosingReason(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  action: { marginRight: -spacing.sm },
  cancelled: { textDecorationLine: 'line-through' },
});
