import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DatePickerSheet } from '../../components/common/DatePickerSheet';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Layout';
import { MenuButton } from '../../components/common/MenuButton';
import { FilterBar } from '../../components/reports/FilterBar';
import type { AuditFilter } from '../../domain/auditLog';
import { formatDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';

import { PatientFilterSheet, UserFilterSheet } from './FilterSheets';

const FILTER_NAMES = ['patient', 'user', 'date'] as const;

interface AuditFilterBarProps {
  filter: AuditFilter;
  onChange: (changes: AuditFilter) => void;
}

export function AuditFilterBar({ filter, onChange }: AuditFilterBarProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<keyof AuditFilter | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const labels = {
    patient: filter.patient?.name,
    user: filter.user?.name,
    date: filter.date && formatDate(filter.date, 'shortDate'),
  };

  return (
    <>
      <FilterBar>
        {FILTER_NAMES.map(name => (
          <Row key={name} gap="none" style={!!labels[name] && styles.activeFilter}>
            <MenuButton
              label={t(`security.audit.filters.${name}.title`)}
              value={labels[name] ?? t(`security.audit.filters.${name}.placeholder`)}
              tone={labels[name] ? 'primary' : undefined}
              onPress={() => setOpenSheet(name)}
            />
            {!!labels[name] && (
              <IconButton
                icon={X}
                color="primary"
                label={t(`security.audit.filters.${name}.clear`)}
                onPress={() => onChange({ [name]: undefined })}
              />
            )}
          </Row>
        ))}
      </FilterBar>
      {openSheet === 'patient' && (
        <PatientFilterSheet
          selectedId={filter.patient?.id}
          onSelect={patient => onChange({ patient })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'user' && (
        <UserFilterSheet
          selectedId={filter.user?.id}
          onSelect={user => onChange({ user })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'date' && (
        <DatePickerSheet
          title={t('security.audit.filters.date.title')}
          value={filter.date ?? today}
          onChange={date => onChange({ date })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  activeFilter: {
    maxWidth: '100%',
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
});
