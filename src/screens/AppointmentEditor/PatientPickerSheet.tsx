import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Stack } from '../../components/common/Layout';
import { RowList } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { SearchField } from '../../components/common/SearchField';
import { Sheet } from '../../components/common/Sheet';
import { PatientRow } from '../../components/patient/PatientRow';
import { usePatientSearch } from '../../hooks/usePatients';

interface PatientPickerSheetProps {
  onSelect: (patientId: string) => void;
  onClose: () => void;
}

export function PatientPickerSheet({ onSelect, onClose }: PatientPickerSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = usePatientSearch(searchText);
  const patients = searchQuery.data?.pages[0]?.items ?? [];
  // The sheet keeps its full height, so the search field stays still while results change.
  const minHeight = useWindowDimensions().height;

  function selectPatient(patientId: string) {
    onClose();
    onSelect(patientId);
  }

  function openPatientEditor() {
    onClose();
    navigation.navigate('PatientEditor', { searchText, isForAppointment: true });
  }

  return (
    <Sheet title={t('appointments.choosePatient')} onClose={onClose}>
      <SearchField label={t('patients.search')} value={searchText} onChangeText={setSearchText} />
      <Button
        label={t('patients.newTitle')}
        icon={UserPlus}
        variant="tinted"
        isCompact
        onPress={openPatientEditor}
      />
      <View style={{ minHeight }}>
        <Stack gap="md">
          <QueryView query={searchQuery}>
            {() =>
              patients.length === 0 ? (
                <EmptyState
                  icon={searchText ? SearchX : Users}
                  tone="primary"
                  title={t(searchText ? 'patients.noMatches.title' : 'patients.empty.title')}
                />
              ) : (
                <RowList>
                  {patients.map(patient => (
                    <PatientRow
                      key={patient.id}
                      patient={patient}
                      onPress={() => selectPatient(patient.id)}
                    />
                  ))}
                </RowList>
              )
            }
          </QueryView>
          {!!searchQuery.data?.pages[0]?.nextCursor && (
            <AppText color="muted" align="center">
              {t('appointments.moreMatches')}
            </AppText>
          )}
        </Stack>
      </View>
    </Sheet>
  );
}
