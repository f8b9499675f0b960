import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DrugMark } from '../../../components/case/DrugMark';
import { EmptyState } from '../../../components/common/EmptyState';
import { QueryPlaceholder } from '../../../components/common/QueryView';
import { SearchField } from '../../../components/common/SearchField';
import { Section } from '../../../components/common/Section';
import { Sheet } from '../../../components/common/Sheet';
import { Tile, TileGrid } from '../../../components/common/TileGrid';
import type { Drug } from '../../../domain/chart/types';
import { normalizeText } from '../../../domain/text';
import { useDrugs } from '../../../hooks/useDrugs';
import { useChartContext } from '../chartContext';

import { RepeatDoseTiles } from './RepeatDoseTiles';
import { useDoseChecks } from './useDoseChecks';

export function DrugPickerSheet() {
  const { t } = useTranslation();
  const { closeSheet } = useChartContext();
  const drugsQuery = useDrugs();
  const [searchText, setSearchText] = useState('');
  const searchTerm = normalizeText(searchText);
  const drugs = drugsQuery.data?.filter(
    drug => !drug.isArchived && normalizeText(drug.name).includes(searchTerm),
  );

  return (
    <Sheet title={t('drugs.pickerTitle')} onClose={closeSheet}>
      <SearchField label={t('drugs.search')} value={searchText} onChangeText={setSearchText} />
      {searchTerm === '' && <RepeatDoseTiles />}
      {!drugs && <QueryPlaceholder query={drugsQuery} />}
      {drugs?.length === 0 && (
        <EmptyState icon={SearchX} title={t('drugs.noMatch')} message={t('drugs.noMatchHint')} />
      )}
      <DrugTiles title={t('drugs.favorites')} drugs={drugs?.filter(drug => drug.isFavorite)} />
      <DrugTiles title={t('drugs.others')} drugs={drugs?.filter(drug => !drug.isFavorite)} />
    </Sheet>
  );
}

function DrugTiles({ title, drugs = [] }: { title: string; drugs?: Drug[] }) {
  const { t } = useTranslation();
  const { openSheet } = useChartContext();
  const { listConflictingAllergies } = useDoseChecks();

  if (drugs.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <TileGrid>
        {drugs.map(({ id, name, category }) => (
          <Tile
            key={id}
            leading={<DrugMark category={category} />}
            title={name}
            detail={listConflictingAllergies(name).length > 0 ? t('drugs.allergy.mark') : undefined}
            detailTone="danger"
            onPress={() => openSheet({ name: 'drug', drugName: name })}
          />
        ))}
      </TileGrid>
    </Section>
  );
}
