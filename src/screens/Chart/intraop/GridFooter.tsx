import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/common/Button';
import { buildOptions } from '../../../components/common/options';
import { listDefaultCells } from '../../../domain/chart/templateEdits';
import type { ChartEdit } from '../../../domain/chart/types';
import { useToast } from '../../../hooks/useToast';
import { spacing } from '../../../styles/metrics';
import { useChartContext } from '../chartContext';
import { ChartChoiceField } from '../fields/ChartChoiceField';
import { StageSwipeArea } from '../StageSwipeArea';
import { useEntryTime } from '../useEntryTime';

const ECG_RHYTHMS = [
  'sinus',
  'sinusTachycardia',
  'sinusBradycardia',
  'sinusArrhythmia',
  'other',
] as const;

export function GridFooter() {
  const { t } = useTranslation();
  return (
    <StageSwipeArea stage="intraop" style={styles.footer}>
      <ChartChoiceField
        name="ecgRhythm"
        options={buildOptions(ECG_RHYTHMS, rhythm => t(`chart.ecgRhythms.${rhythm}`))}
      />
      <FillDefaultsButton />
    </StageSwipeArea>
  );
}

function FillDefaultsButton() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { chart, isReadOnly, editChart } = useChartContext();
  const { getDefaultTime } = useEntryTime();
  const hasDefaults = Object.values(chart.template?.defaultValues ?? {}).some(
    value => value !== null,
  );

  function fillDefaults() {
    const cells = listDefaultCells(chart, getDefaultTime());
    const editCells = (type: 'setVitalReading' | 'deleteVitalReading') =>
      editChart(...cells.map((cell): ChartEdit => ({ type, cell })));
    editCells('setVitalReading');
    showToast({
      message: t('vitals.defaultsFilled', { count: cells.length }),
      onUndo: () => editCells('deleteVitalReading'),
    });
  }

  if (isReadOnly || !hasDefaults || chart.anesStart === null) {
    return null;
  }
  return (
    <Button
      label={t('vitals.fillDefaults')}
      variant="tinted"
      isCompact
      onPress={fillDefaults}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, padding: spacing.lg },
  button: { alignSelf: 'flex-start' },
});
