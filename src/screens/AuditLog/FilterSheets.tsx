import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { OptionSheet } from '../../components/common/OptionSheet';
import { QueryPlaceholder } from '../../components/common/QueryView';
import { SearchField } from '../../components/common/SearchField';
import type { NamedRecord } from '../../domain/auditLog';
import { formatDate } from '../../domain/dates';
import { usePatientSearch } from '../../hooks/usePatients';
import { useStaff, useStaffNames } from '../../hooks/useStaff';

interface FilterSheetProps {
  selectedId: string | undefined;
  onSelect: (record: NamedRecord | undefined) => void;
  onClose: () => void;
}

export function PatientFilterSheet({ selectedId, onSelect, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = usePatientSearch(searchText);
  const firstPage = searchQuery.data?.pages[0];
  const patients = firstPage?.items ?? [];

  return (
    <OptionSheet
      title={t('security.audit.filters.patient.title')}
      subtitle={firstPage?.nextCursor ? t('security.audit.filters.patient.hasMore') : undefined}
      options={patients.map(({ id, name, dob }) => ({
        value: id,
        label: name,
        description: t('security.audit.filters.patient.dob', {
          date: formatDate(dob, 'shortDate'),
        }),
      }))}
      selected={selectedId}
      onSelect={id => onSelect(patients.find(patient => patient.id === id))}
      onClose={onClose}
    >
      <SearchField label={t('patients.search')} value={searchText} onChangeText={setSearchText} />
      {!firstPage && <QueryPlaceholder query={searchQuery} />}
      {firstPage?.items.length === 0 && (
        <AppText color="muted" align="center">
          {t('patients.noMatches.title')}
        </AppText>
      )}
    </OptionSheet>
  );
}

export function UserFilterSheet({ selectedId, onSelect, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const staffQuery = useStaff();
  const getStaffNames = useStaffNames();

  return (
    <OptionSheet
      title={t('security.audit.filters.user.title')}
      options={(staffQuery.data ?? []).map(({ id, displayName, role }) => ({
        value: id,
        label: displayName,
        description: t(`common.roles.${role}`),
      }))}
      selected={selectedId}
      onSelect={id => onSelect({ id, name: getStaffNames(id) })}
      onClose={onClose}
    >
      {!staffQuery.data && <QueryPlaceholder query={staffQuery} />}
    </OptionSheet>
  );
}
