import { useTranslation } from 'react-i18next';

import { getCaseDate } from '../domain/cases';
import { formatScheduledRange } from '../domain/caseTimeText';
import { formatDate } from '../domain/dates';
import { formatMoney } from '../domain/money';
import type { Detail, ScheduledCase } from '../domain/types';

import { usePermission } from './useCurrentUser';
import { usePayerName } from './usePayers';
import { useStaffNames } from './useStaff';

/** Returns a function that lists an appointment's fields as users read them. */
export function useVisitDetails(): (scheduledCase: ScheduledCase) => Detail[] {
  const { t } = useTranslation();
  const getStaffNames = useStaffNames();
  const getPayerName = usePayerName();
  const canSeeDeposit = usePermission('managePractice');

  return function listVisitDetails(scheduledCase) {
    const depositCents = scheduledCase.depositCents ?? 0;
    const deposit = t('cases.depositDetail', {
      amount: formatMoney(depositCents),
      count: scheduledCase.depositCoversMin,
    });
    return [
      { label: t('cases.procedure'), value: scheduledCase.procedure },
      { label: t('cases.date'), value: formatDate(getCaseDate(scheduledCase), 'longDate') },
      { label: t('cases.time'), value: formatScheduledRange(scheduledCase) },
      { label: t('cases.office'), value: scheduledCase.office.name },
      { label: t('cases.dentist'), value: scheduledCase.dentist },
      { label: t('cases.providers'), value: getStaffNames(...scheduledCase.providerIds) },
      { label: t('cases.assistants'), value: getStaffNames(...scheduledCase.anesAssistantIds) },
      { label: t('cases.payer'), value: getPayerName(scheduledCase.payerId) },
      { label: t('cases.deposit'), value: canSeeDeposit && depositCents > 0 ? deposit : null },
    ];
  };
}
