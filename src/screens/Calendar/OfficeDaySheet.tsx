import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ChipGroup } from '../../components/common/ChipGroup';
import { buildOptions } from '../../components/common/options';
import { SaveErrorBanner } from '../../components/common/SaveErrorBanner';
import { Sheet } from '../../components/common/Sheet';
import { toggleItem } from '../../domain/collections';
import { formatDate, type LocalDate } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import type { Designation, OfficeDay } from '../../domain/types';
import { usePermission } from '../../hooks/useCurrentUser';
import { useFileExport } from '../../hooks/useFileExport';
import { useScheduleRefresh } from '../../hooks/useSchedule';
import { getDayListSource, setDesignations } from '../../services/api/schedule';

const DESIGNATIONS: Designation[] = ['dualProvider', 'newOffice', 'adultOffice'];

interface OfficeDaySheetProps {
  office: OfficeDay;
  date: LocalDate;
  onClose: () => void;
}

/** Edits an office's designations for one day, and exports its patient list. */
export function OfficeDaySheet({ office, date, onClose }: OfficeDaySheetProps) {
  const { t } = useTranslation();
  const canEdit = usePermission('managePractice');
  const refreshSchedule = useScheduleRefresh();
  const { exportFile, isExporting, progressText } = useFileExport();
  const mutation = useMutation({
    mutationFn: (tags: Designation[]) => setDesignations({ officeId: office.id, date, tags }),
    onSuccess: refreshSchedule,
    // Mutations in one scope run in order, so the last tap wins.
    scope: { id: 'designations' },
  });
  const designations = mutation.isPending ? mutation.variables : office.designations;

  return (
    <Sheet
      title={office.name}
      subtitle={joinDetails(
        formatDate(date, 'longDay'),
        t('calendar.patientCount', { count: office.patientCount }),
      )}
      onClose={onClose}
      footer={
        <Button
          label={progressText ?? t('calendar.exportList')}
          icon={FileDown}
          isLoading={isExporting}
          onPress={() => exportFile(getDayListSource(office.id, date))}
        />
      }
    >
      {!!office.address && <AppText selectable>{office.address}</AppText>}
      {canEdit && (
        <ChipGroup
          label={t('calendar.designationsTitle')}
          options={buildOptions(DESIGNATIONS, tag => t(`calendar.designations.${tag}`))}
          selected={designations}
          onSelect={tag => mutation.mutate(toggleItem(designations, tag))}
          isJustified
        />
      )}
      {mutation.isError && <SaveErrorBanner error={mutation.error} />}
    </Sheet>
  );
}
