import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { getRowKinds, VITAL_ROWS } from '../../../domain/chart/cells';
import { getLiveValue } from '../../../domain/chart/latestVitals';
import { SECOND_MS } from '../../../domain/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useLatestVitals } from '../../../hooks/useLiveVitals';
import { useChartContext } from '../chartContext';

import type { VitalSetName } from './fieldNames';

/** Fills the set from the live values. It is hidden while none is arriving. */
export function CopyMonitorButton({ name }: { name: VitalSetName }) {
  const { t } = useTranslation();
  const { chart, isReadOnly, updateFields } = useChartContext();
  const latest = useLatestVitals(chart);
  const now = useCurrentTime(5 * SECOND_MS);
  const liveKinds = VITAL_ROWS.filter(
    row => getLiveValue(latest, row, now)?.isStale === false,
  ).flatMap(getRowKinds);

  if (isReadOnly || liveKinds.length === 0) {
    return null;
  }
  const values = Object.fromEntries(liveKinds.map(kind => [kind, latest[kind]?.value ?? null]));
  return (
    <Button
      label={t('vitals.copyMonitor')}
      variant="tinted"
      isCompact
      onPress={() => updateFields({ [name]: values })}
    />
  );
}
