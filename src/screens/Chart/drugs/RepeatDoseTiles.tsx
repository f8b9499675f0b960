import { useTranslation } from 'react-i18next';

import { DrugMark } from '../../../components/case/DrugMark';
import { Section } from '../../../components/common/Section';
import { Tile, TileGrid } from '../../../components/common/TileGrid';
import { formatDose } from '../../../domain/chart/doseText';
import { isGiven } from '../../../domain/chart/doseTotals';
import { listDrugRows } from '../../../domain/chart/drugRows';
import { useChartContext } from '../chartContext';

import { useDoseActions } from './useDoseActions';
import { useDoseContext } from './useDoseContext';

/** One tile for each drug's last given bolus. A tap charts the same dose again. */
export function RepeatDoseTiles() {
  const { t } = useTranslation();
  const { chart, closeSheet } = useChartContext();
  const { repeatDose } = useDoseActions();
  const doseContext = useDoseContext();
  const boluses = chart.drugEntries.filter(
    entry => entry.type === 'bolus' && entry.amount !== null && isGiven(entry, doseContext),
  );
  const lastBoluses = listDrugRows(boluses).flatMap(row => row.entries.slice(-1));

  if (lastBoluses.length === 0) {
    return null;
  }
  return (
    <Section title={t('drugs.giveAgain')}>
      <TileGrid>
        {lastBoluses.map(entry => (
          <Tile
            key={entry.drug}
            leading={<DrugMark category={entry.category} />}
            title={entry.drug}
            detail={formatDose(entry)}
            accessibilityLabel={t('drugs.repeat', { drug: entry.drug, dose: formatDose(entry) })}
            onPress={async () => (await repeatDose(entry)) && closeSheet()}
          />
        ))}
      </TileGrid>
    </Section>
  );
}
