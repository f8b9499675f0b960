import { useFormikContext } from 'formik';
import Building from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { DatePickerSheet } from '../../components/common/DatePickerSheet';
import { FieldPair } from '../../components/common/FieldPair';
import { OptionSheet } from '../../components/common/OptionSheet';
import { SelectField } from '../../components/common/SelectField';
import { TimeSheet } from '../../components/common/TimeSheet';
import { type AppointmentValues, findRemoteZoneName } from '../../domain/appointmentForm';
import { formatDate } from '../../domain/dates';
import { formatTime, getClockTime, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { useOffices } from '../../hooks/useOffices';

import { MinutesField } from './MinutesField';

// The wheel picks a clock time only, so it runs on the epoch's day in a zone without daylight saving.
const WHEEL_TIMEZONE = 'UTC';

export function ScheduleCard() {
  const { t } = useTranslation();
  const { values, errors, touched, setFieldValue, setValues } =
    useFormikContext<AppointmentValues>();
  const offices = (useOffices().data ?? []).filter(
    office => !office.isArchived || office.id === values.officeId,
  );
  const wheelTime = values.time.hour * HOUR_MS + values.time.minute * MINUTE_MS;
  const zoneName = findRemoteZoneName(values);
  const findOffice = (officeId: string) => offices.find(office => office.id === officeId);

  function selectOffice(officeId: string) {
    void setValues({
      ...values,
      officeId,
      timezone: findOffice(officeId)?.timezone ?? values.timezone,
    });
  }

  return (
    <Card title={t('appointments.schedule')}>
      <SelectField
        label={t('cases.office')}
        icon={Building}
        valueText={findOffice(values.officeId)?.name}
        error={touched.officeId ? errors.officeId : undefined}
        hint={zoneName ? t('appointments.officeTime', { zone: zoneName }) : undefined}
        renderSheet={closeSheet => (
          <OptionSheet
            title={t('cases.office')}
            options={offices.map(({ id, name, address }) => ({
              value: id,
              label: name,
              description: address,
            }))}
            selected={values.officeId}
            onSelect={selectOffice}
            onClose={closeSheet}
          />
        )}
      />
      <SelectField
        label={t('cases.date')}
        valueText={`${formatDate(values.date, 'weekday')}, ${formatDate(values.date, 'longDate')}`}
        renderSheet={closeSheet => (
          <DatePickerSheet
            title={t('cases.date')}
            value={values.date}
            onChange={date => setFieldValue('date', date)}
            onClose={closeSheet}
          />
        )}
      />
      <FieldPair>
        <SelectField
          label={t('cases.time')}
          valueText={formatTime(wheelTime, WHEEL_TIMEZONE)}
          error={errors.time && t('appointments.skippedTime')}
          renderSheet={closeSheet => (
            <TimeSheet
              title={t('cases.time')}
              subtitle={formatDate(values.date, 'longDay')}
              initialTime={wheelTime}
              timezone={WHEEL_TIMEZONE}
              windowStart={0}
              onSave={time => {
                closeSheet();
                void setFieldValue('time', getClockTime(time, WHEEL_TIMEZONE));
              }}
              onClose={closeSheet}
            />
          )}
        />
        <MinutesField name="expectedMinutes" label={t('cases.expectedLength')} />
      </FieldPair>
    </Card>
  );
}
