import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { ExportDayButton } from '../../components/case/ExportDayButton';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ScreenFooter } from '../../components/common/Screen';
import type { LocalDate } from '../../domain/dates';
import type { CasePlan } from '../../domain/sendPlan';
import { useIsOnline } from '../../hooks/useIsOnline';

interface SendAllFooterProps {
  date: LocalDate;
  plans: CasePlan[];
  chartCount: number;
  cancellationCount: number;
  isSending: boolean;
  hasFinished: boolean;
  sendAll: () => void;
}

export function SendAllFooter({
  date,
  plans,
  chartCount,
  cancellationCount,
  isSending,
  hasFinished,
  sendAll,
}: SendAllFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasWork = chartCount + cancellationCount > 0;
  const openCount = plans.filter(
    ({ readiness }) => readiness !== 'sent' && readiness !== 'cancelled',
  ).length;

  function getCaption(): string {
    if (!isOnline) {
      return t('send.all.offline');
    }
    if (chartCount > 0 || isSending) {
      return t('send.all.effect', { count: cancellationCount });
    }
    return t(hasWork ? 'send.all.onlyCancellations' : 'send.all.noneReady');
  }

  function getLabel(): string {
    if (isSending) {
      return t('send.all.sending');
    }
    return chartCount === 0 && cancellationCount > 0
      ? t('send.all.fileCancellations', { count: cancellationCount })
      : t('send.all.action', { count: chartCount });
  }

  if (!isSending && !hasWork && (hasFinished || openCount === 0)) {
    return (
      <ScreenFooter>
        {openCount === 0 ? (
          <Banner tone="success" icon={Check} title={t('send.all.finished')} />
        ) : (
          <AppText variant="caption" color="warning" align="center">
            {t('send.all.remaining', { count: openCount })}
          </AppText>
        )}
        <ExportDayButton date={date} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <AppText variant="caption" color={isOnline ? 'muted' : 'warning'} align="center">
        {getCaption()}
      </AppText>
      <Button
        label={getLabel()}
        icon={Send}
        isDisabled={!isSending && !(isOnline && hasWork)}
        isLoading={isSending}
        onPress={sendAll}
      />
    </ScreenFooter>
  );
}
