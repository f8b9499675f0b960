import { useNavigation } from '@react-navigation/native';

import type { Finding } from '../../domain/sendPlan';
import { toMilliseconds } from '../../domain/time';
import type { ChartParams } from '../Chart/ChartScreen';

/** Where in the chart each finding is corrected. Template doses are confirmed in the review. */
const DESTINATIONS: Record<
  Exclude<Finding['code'], 'unconfirmedDoses'>,
  Omit<ChartParams, 'chartId'>
> = {
  noStart: { stage: 'general', sheet: { name: 'start' } },
  noEnd: { stage: 'general', sheet: { name: 'end' } },
  proposedEnd: { stage: 'general', sheet: { name: 'end' } },
  vitalsGap: { stage: 'intraop' },
  defaultValues: { stage: 'intraop' },
  undeliveredReadings: { stage: 'intraop', sheet: { name: 'kit' } },
  throatPackNotRemoved: { stage: 'intraop', sheet: { name: 'eventPicker' } },
  noConsent: { stage: 'preop', section: 'plan' },
  noAnesthesiaType: { stage: 'general', section: 'case' },
  noAsaClass: { stage: 'preop', section: 'physicalStatus' },
  noFasting: { stage: 'preop', section: 'fasting' },
  noRecoveryScore: { stage: 'postop', section: 'recoveryScores' },
  noDischarge: { stage: 'postop', section: 'discharge' },
};

/** Returns a function that opens the screen where a finding is corrected. */
export function useFindingLinks(chartId: string): (finding: Finding) => void {
  const navigation = useNavigation();

  return function openFinding({ code, columns: [firstColumn] }) {
    if (code === 'unconfirmedDoses') {
      navigation.navigate('SendChart', { chartId });
      return;
    }
    const params: ChartParams = { chartId, ...DESTINATIONS[code] };
    if (code === 'vitalsGap' && firstColumn) {
      params.sheet = { name: 'cell', row: 'hr', columnTime: toMilliseconds(firstColumn) };
    }
    navigation.navigate('Chart', params, { pop: true });
  };
}
