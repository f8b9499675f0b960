import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { findMatchingAllergies } from '../../../domain/chart/allergies';
import { formatDose } from '../../../domain/chart/doseText';
import { findSimilarDose, isSameDrug } from '../../../domain/chart/drugRows';
import type { DrugEntry } from '../../../domain/chart/types';
import { formatTime } from '../../../domain/time';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useDrugs } from '../../../hooks/useDrugs';
import { useRuntime } from '../../../hooks/useRuntime';
import { useStaffNames } from '../../../hooks/useStaff';
import { useChartContext } from '../chartContext';
import { useAllergyNames } from '../useAllergyNames';

/** The questions to ask before charting a drug. Each resolves to true when charting may go on. */
export function useDoseChecks() {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const requestConfirmation = useConfirmation();
  const getStaffNames = useStaffNames();
  const drugs = useDrugs().data ?? [];
  const allergyNames = useAllergyNames();
  const { chart, scheduledCase, timezone } = useChartContext();

  function listConflictingAllergies(name: string): string[] {
    const drug = drugs.find(other => isSameDrug(other.name, name)) ?? { name, allergyTerms: [] };
    return findMatchingAllergies(drug, allergyNames);
  }

  async function checkAllergies(drug: string): Promise<boolean> {
    const allergies = listConflictingAllergies(drug);
    return (
      allergies.length === 0 ||
      requestConfirmation({
        title: t('cases.allergies', { count: allergies.length, names: allergies.join(', ') }),
        message: t('drugs.allergy.message', { drug, patient: scheduledCase.patient.name }),
        confirmLabel: t('drugs.allergy.confirm', { drug }),
        cancelLabel: t('drugs.doNotChart'),
        isDestructive: true,
      })
    );
  }

  async function checkDuplicate(entry: DrugEntry): Promise<boolean> {
    const otherDevicesEntries = chart.drugEntries.filter(({ id }) => !outbox.hasEnteredDose(id));
    const similar = findSimilarDose(otherDevicesEntries, entry);
    return (
      !similar?.start ||
      requestConfirmation({
        icon: Copy,
        title: t('drugs.duplicate.title'),
        message: t('drugs.duplicate.message', {
          author: getStaffNames(similar.authorId),
          dose: `${similar.drug} ${formatDose(similar)}`,
          time: formatTime(similar.start, timezone),
        }),
        confirmLabel: t('drugs.duplicate.confirm'),
        cancelLabel: t('drugs.doNotChart'),
      })
    );
  }

  return { listConflictingAllergies, checkAllergies, checkDuplicate };
}
