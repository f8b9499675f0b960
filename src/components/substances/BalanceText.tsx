import { useTranslation } from 'react-i18next';

import {
  computeDifference,
  INFUSION_TOLERANCE_PERCENT,
  listProblems,
} from '../../domain/substances/balance';
import { parseDraft } from '../../domain/substances/drafts';
import { describeDifference, formatAmount } from '../../domain/substances/substanceText';
import type { GivenAmount, SubstanceDraft } from '../../domain/substances/types';
import type { ColorName } from '../../styles/colors';
import { AppText } from '../common/AppText';
import { Stack } from '../common/Layout';

interface BalanceTextProps {
  draft: SubstanceDraft;
  given: GivenAmount;
  /** Shown in place of the balance. */
  error: string | undefined;
}

export function BalanceText({ draft, given, error }: BalanceTextProps) {
  const { t } = useTranslation();
  const { unit } = draft.drug;

  function describeBalance(): { text: string; color: ColorName } {
    const entry = parseDraft(draft);
    const difference = computeDifference(entry, given);
    if (error) {
      return { text: error, color: 'danger' };
    }
    if (difference === null) {
      return { text: t('substances.unknownTotalHint'), color: 'warning' };
    }
    if (draft.drawn === '') {
      return { text: t('substances.drawnHint'), color: 'muted' };
    }
    return listProblems(entry, given).includes('unbalanced')
      ? { text: describeDifference(difference, unit), color: 'warning' }
      : { text: t('substances.balanced'), color: 'success' };
  }

  const { text, color } = describeBalance();
  return (
    <Stack fill aria-live="polite">
      <AppText variant="label" color={color} isDense>
        {text}
      </AppText>
      {given.tolerance > 0 && (
        <AppText variant="caption" color="muted" isDense>
          {t('substances.tolerance', {
            amount: formatAmount(given.tolerance, unit),
            percent: INFUSION_TOLERANCE_PERCENT,
          })}
        </AppText>
      )}
    </Stack>
  );
}
