import { useNavigation } from '@react-navigation/native';
import Syringe from 'lucide-react-native/icons/syringe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/common/ChipGroup';
import { EmptyState } from '../../../components/common/EmptyState';
import { buildOptions } from '../../../components/common/options';
import { RowGroup } from '../../../components/common/RowGroup';
import { SearchField } from '../../../components/common/SearchField';
import type { Drug } from '../../../domain/chart/types';
import { searchDrugs } from '../../../domain/practice/drugList';
import { useDrugs } from '../../../hooks/useDrugs';
import { ListScreen } from '../ListScreen';

import { DrugRow } from './DrugRow';

const FILTER_NAMES = ['inUse', 'favorites', 'archived'] as const;
const FILTERS = {
  inUse: (drug: Drug) => !drug.isArchived,
  favorites: (drug: Drug) => !drug.isArchived && drug.isFavorite,
  archived: (drug: Drug) => drug.isArchived,
};

export function DrugListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('settings.links.DrugList')}
      query={useDrugs()}
      addLabel={t('drugList.add')}
      onAdd={() => navigation.navigate('DrugEditor')}
    >
      {drugs => <FilteredDrugs drugs={drugs} />}
    </ListScreen>
  );
}

function FilteredDrugs({ drugs }: { drugs: Drug[] }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filterName, setFilterName] = useState<keyof typeof FILTERS>('inUse');
  const matchingDrugs = searchDrugs(drugs, searchText).filter(FILTERS[filterName]);
  const emptyReason = searchText.trim() === '' ? filterName : 'noMatch';

  return (
    <>
      <SearchField label={t('drugs.search')} value={searchText} onChangeText={setSearchText} />
      <ChipGroup
        label={t('drugList.show')}
        isLabelHidden
        isJustified
        options={buildOptions(FILTER_NAMES, name => t(`drugList.filters.${name}`))}
        selected={filterName}
        onSelect={setFilterName}
      />
      <RowGroup>
        {matchingDrugs.map(drug => (
          <DrugRow key={drug.id} drug={drug} />
        ))}
      </RowGroup>
      {matchingDrugs.length === 0 && (
        <EmptyState
          icon={Syringe}
          title={t(`drugList.empty.${emptyReason}.title`)}
          message={t(`drugList.empty.${emptyReason}.message`)}
        />
      )}
    </>
  );
}
