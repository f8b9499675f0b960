import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ExportChartButton } from '../../components/case/ExportChartButton';
import { Button, type ButtonProps } from '../../components/common/Button';
import type { Chart } from '../../domain/chart/types';

import { useChartContext } from './chartContext';

function getNextStep(chart: Chart) {
  if (chart.anesStart === null) {
    return 'start';
  }
  return chart.anesEnd === null ? 'end' : 'review';
}

interface NextStepButtonProps extends Pick<ButtonProps, 'variant' | 'fill' | 'style'> {
  hasShortLabel?: boolean;
}

/** The action for the chart's state: start, end, review or export. */
export function NextStepButton({ hasShortLabel, ...buttonProps }: NextStepButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chart, isReadOnly, openSheet } = useChartContext();
  const step = getNextStep(chart);

  if (isReadOnly) {
    return <ExportChartButton chartId={chart.id} />;
  }
  return (
    <Button
      label={t(`chart.steps.${step}.${hasShortLabel ? 'short' : 'long'}`)}
      onPress={() =>
        step === 'review'
          ? navigation.navigate('SendChart', { chartId: chart.id })
          : openSheet({ name: step })
      }
      {...buttonProps}
    />
  );
}
