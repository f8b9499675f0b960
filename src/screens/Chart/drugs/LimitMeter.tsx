import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { layoutStyles, Row, Stack } from '../../../components/common/Layout';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { computeLimitFraction } from '../../../domain/chart/doseTotals';
import { upsertEntry } from '../../../domain/chart/entries';
import type { DrugEntry } from '../../../domain/chart/types';
import { useChartContext } from '../chartContext';

import { useDoseContext } from './useDoseContext';

/** The share of the local anesthetic limit that all agents use, with the dose being entered. */
export function LimitMeter({ draftEntry }: { draftEntry: DrugEntry }) {
  const { t } = useTranslation();
  const { chart } = useChartContext();
  const fraction = computeLimitFraction(
    upsertEntry(chart.drugEntries, draftEntry),
    useDoseContext(),
  );

  if (fraction === null) {
    return null;
  }
  const isOverLimit = fraction > 1;
  const label = t(draftEntry.amount ? 'drugs.limit.withDose' : 'drugs.limit.label');
  return (
    <Stack gap="xs">
      <Row>
        <AppText variant="detail" color="muted" style={layoutStyles.fill}>
          {label}
        </AppText>
        <AppText variant="label" color={isOverLimit ? 'danger' : 'text'}>
          {t(isOverLimit ? 'drugs.limit.over' : 'drugs.limit.used', {
            percent: Math.round(fraction * 100),
          })}
        </AppText>
      </Row>
      <ProgressBar label={label} fraction={fraction} color={isOverLimit ? 'danger' : 'brand'} />
    </Stack>
  );
}
