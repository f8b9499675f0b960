import { useTranslation } from 'react-i18next';

import { DrugMark } from '../../../components/case/DrugMark';
import { AppText } from '../../../components/common/AppText';
import { Row, Stack } from '../../../components/common/Layout';
import { SheetTitle } from '../../../components/common/Sheet';
import { formatConcentration, formatPerKg, formatTotals } from '../../../domain/chart/doseText';
import { computeDoseTotals } from '../../../domain/chart/doseTotals';
import type { Drug, DrugEntry } from '../../../domain/chart/types';
import { joinDetails } from '../../../domain/text';
import { formatWeight } from '../../../domain/weight';

import { useDoseContext } from './useDoseContext';

export function DrugHeader({ drug, entries }: { drug: Drug; entries: DrugEntry[] }) {
  const { t } = useTranslation();
  const doseContext = useDoseContext();
  const totals = computeDoseTotals(entries, doseContext);
  const perKg = totals[0] && formatPerKg(totals[0].amount, totals[0].unit, doseContext.weightKg);
  const subtitle = joinDetails(
    formatConcentration(drug.concentrationMgPerMl, drug.doseUnits[0] ?? null),
    drug.cartridgeMl !== null && t('drugs.cartridgeSize', { volume: drug.cartridgeMl }),
    formatWeight(doseContext.weightKg),
  );

  return (
    <Row>
      <DrugMark category={drug.category} height={44} />
      <SheetTitle title={drug.name} subtitle={subtitle} />
      <Stack align="flex-end">
        <AppText variant="title" isDense>
          {formatTotals(totals)}
        </AppText>
        {!!perKg && (
          <AppText variant="detail" color="muted" isDense>
            {t('drugs.soFar', { amount: perKg })}
          </AppText>
        )}
      </Stack>
    </Row>
  );
}
