import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { TabBar } from '../../components/navigation/TabBar';
import { PatientRow } from '../../components/patient/PatientRow';
import { usePatientSearch } from '../../hooks/usePatients';

export function PatientsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = usePatientSearch(searchText);
  const isSearching = searchText.trim() !== '';
  const emptyKey = isSearching ? 'noMatches' : 'empty';
  const openEditor = () => navigation.navigate('PatientEditor', { searchText });

  return (
    <Screen
      header={
        <TabHeader
          title={t('patients.title')}
          action={<IconButton icon={Plus} label={t('patients.add')} isSolid onPress={openEditor} />}
        >
          <SearchField
            label={t('patients.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </TabHeader>
      }
      footer={<TabBar />}
    >
      <PagedList
        query={searchQuery}
        renderRow={patient => (
          <PatientRow
            patient={patient}
            onPress={() => navigation.navigate('Patient', { patientId: patient.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={isSearching ? SearchX : Users}
            title={t(`patients.${emptyKey}.title`)}
            message={t(`patients.${emptyKey}.message`)}
            action={<Button label={t('patients.add')} icon={UserPlus} onPress={openEditor} />}
          />
        }
      />
    </Screen>
  );
}
