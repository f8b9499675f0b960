import type { StaticScreenProps } from '@react-navigation/native';
import Joi from 'joi';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { CheckRow } from '../../components/common/CheckRow';
import { FormScreen } from '../../components/common/FormScreen';
import { FormTextField } from '../../components/common/FormTextField';
import { RowList } from '../../components/common/ListRow';
import { QueryPlaceholder } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import {
  describeLateEdits,
  describeMonitorColumns,
  hasLateEntries,
} from '../../domain/chart/history';
import { toggleItem } from '../../domain/collections';
import { formatTime } from '../../domain/time';
import type { ScheduledCase, Schemas } from '../../domain/types';
import { MAX_LONG_TEXT_LENGTH, setMessage } from '../../domain/validation';
import { useCase } from '../../hooks/useSchedule';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useStaffNames } from '../../hooks/useStaff';
import { useAddenda, useSignAddendum } from '../../hooks/useSubmissions';

import { TimeCorrectionCard, type TimeCorrections } from './TimeCorrectionCard';

interface AddendumValues {
  text: string;
  corrections: TimeCorrections;
  /** The operation ids and column times of the late entries that are left out. */
  excludedKeys: string[];
}

export function AddendumFormScreen({ route }: StaticScreenProps<{ chartId: string }>) {
  const { t } = useTranslation();
  const caseQuery = useCase(route.params.chartId);
  const addendaQuery = useAddenda(route.params.chartId);

  if (!caseQuery.data || !addendaQuery.data) {
    return (
      <Screen header={<ScreenHeader title={t('send.addenda.formTitle')} />}>
        <QueryPlaceholder query={caseQuery.data ? addendaQuery : caseQuery} />
      </Screen>
    );
  }
  return <AddendumForm scheduledCase={caseQuery.data} {...addendaQuery.data} />;
}

function AddendumForm({
  scheduledCase,
  billableTimes,
  lateEntries,
}: Schemas['ChartAddenda'] & { scheduledCase: ScheduledCase }) {
  const { t } = useTranslation();
  const getStaffNames = useStaffNames();
  const signMutation = useSignAddendum(scheduledCase.id);
  const [id] = useState(() => generateId());
  const { timezone } = scheduledCase.office;
  const lateEdits = describeLateEdits(lateEntries, { timezone, getStaffNames });

  const form = useScreenForm<AddendumValues>({
    initialValues: { text: '', corrections: {}, excludedKeys: [] },
    schema: Joi.object({ text: setMessage(Joi.string().trim(), t('send.addenda.textRequired')) }),
    onSave: ({ text, corrections, excludedKeys }) =>
      signMutation.mutateAsync({
        id,
        text,
        ...corrections,
        lateEdits: lateEdits.filter(edit => !excludedKeys.includes(edit.operationId)),
        lateReadings: lateEntries.readings.filter(cell => !excludedKeys.includes(cell.column)),
      }),
    successMessage: t('send.addenda.saved'),
  });

  const getCheckProps = (key: string) => ({
    isChecked: !form.values.excludedKeys.includes(key),
    onChange: () => form.setFieldValue('excludedKeys', toggleItem(form.values.excludedKeys, key)),
  });

  return (
    <FormScreen
      title={t('send.addenda.formTitle')}
      subtitle={scheduledCase.patient.name}
      submitLabel={t('send.addenda.sign')}
      form={form}
    >
      <Card>
        <FormTextField
          name="text"
          label={t('send.addenda.text')}
          hint={t('send.addenda.textHint')}
          maxLength={MAX_LONG_TEXT_LENGTH}
          multiline
        />
      </Card>
      {hasLateEntries(lateEntries) && (
        <Section title={t('send.addenda.includeLate')}>
          {lateEntries.readings.length > 0 && (
            <AppText variant="detail" color="muted">
              {t('send.addenda.readingsHint')}
            </AppText>
          )}
          <Card isList>
            <RowList>
              {lateEdits.map(({ operationId, description }) => (
                <CheckRow key={operationId} label={description} {...getCheckProps(operationId)} />
              ))}
              {describeMonitorColumns(lateEntries.readings).map(({ column, description }) => (
                <CheckRow
                  key={column}
                  label={t('send.addenda.readingsAt', { time: formatTime(column, timezone) })}
                  description={description}
                  {...getCheckProps(column)}
                />
              ))}
            </RowList>
          </Card>
        </Section>
      )}
      {billableTimes.anesStart && billableTimes.anesEnd && (
        <TimeCorrectionCard
          currentTimes={{ anesStart: billableTimes.anesStart, anesEnd: billableTimes.anesEnd }}
          corrections={form.values.corrections}
          timezone={timezone}
          onChange={corrections => form.setFieldValue('corrections', corrections)}
        />
      )}
    </FormScreen>
  );
}
