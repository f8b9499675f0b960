import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Field } from '../../components/common/Field';
import { describeMonitorCells } from '../../domain/chart/history';
import type { Schemas } from '../../domain/types';

interface LateEntryLinesProps {
  edits: Schemas['LateEdit'][];
  readings: Schemas['MonitorCell'][];
  timezone: string;
}

export function LateEntryLines({ edits, readings, timezone }: LateEntryLinesProps) {
  const { t } = useTranslation();
  return (
    <>
      {edits.length > 0 && (
        <Field label={t('send.addenda.lateEdits')}>
          {edits.map(({ operationId, description }) => (
            <AppText key={operationId} variant="detail" selectable>
              {description}
            </AppText>
          ))}
        </Field>
      )}
      {readings.length > 0 && (
        <Field label={t('send.addenda.lateReadings')}>
          <AppText variant="detail" selectable>
            {describeMonitorCells(readings, timezone)}
          </AppText>
        </Field>
      )}
    </>
  );
}
