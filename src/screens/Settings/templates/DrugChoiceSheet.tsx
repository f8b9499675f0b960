import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DrugMark } from '../../../components/case/DrugMark';
import { EmptyState } from '../../../components/common/EmptyState';
import { SearchField } from '../../../components/common/SearchField';
import { Sheet } from '../../../components/common/Sheet';
import { Tile, TileGrid } from '../../../components/common/TileGrid';
import type { Drug } from '../../../domain/chart/types';
import { searchDrugs } from '../../../domain/practice/drugList';

interface DrugChoiceSheetProps {
  drugs: Drug[];
  onSelect: (drug: Drug) => void;
  onClose: () => void;
}

export function DrugChoiceSheet({ drugs, onSelect, onClose }: DrugChoiceSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchingDrugs = searchDrugs(drugs, searchText)
    .filter(drug => !drug.isArchived)
    .sort((first, second) => Number(second.isFavorite) - Number(first.isFavorite));

  return (
    <Sheet title={t('templates.chooseDrug')} onClose={onClose}>
      <SearchField label={t('drugs.search')} value={searchText} onChangeText={setSearchText} />
      {matchingDrugs.length === 0 && (
        <EmptyState icon={SearchX} title={t('drugs.noMatch')} message={t('drugs.noMatchHint')} />
      )}
      <TileGrid>
        {matchingDrugs.map(drug => (
          <Tile
            key={drug.id}
            leading={<DrugMark category={drug.category} />}
            title={drug.name}
            onPress={() => onSelect(drug)}
          />
        ))}
      </TileGrid>
    </Sheet>
  );
}
