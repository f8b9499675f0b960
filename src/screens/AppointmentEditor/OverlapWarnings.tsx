import { useQuery } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { type AppointmentValues, buildAppointmentFields } from '../../domain/appointmentForm';
import { formatScheduledRange } from '../../domain/caseTimeText';
import { useStaffNames } from '../../hooks/useStaff';
import { getOverlapsQuery } from '../../services/api/schedule';

/** Points out each case that books a selected provider at the same time. It never blocks saving. */
export function OverlapWarnings({ appointmentId }: { appointmentId: string }) {
  const { t } = useTranslation();
  const getStaffNames = useStaffNames();
  const { values } = useFormikContext<AppointmentValues>();
  const { providerIds, scheduledStart, expectedMinutes } = buildAppointmentFields(values);
  const { data: overlaps = [] } = useQuery({
    ...getOverlapsQuery({
      providerIds,
      scheduledStart,
      expectedMinutes,
      excludedAppointmentId: appointmentId,
    }),
    enabled: providerIds.length > 0 && values.officeId !== '',
  });

  return overlaps.map(overlap => {
    const bookedIds = overlap.providerIds.filter(id => providerIds.includes(id));
    return (
      <Banner
        key={overlap.id}
        title={t('appointments.overlap.title', {
          count: bookedIds.length,
          names: getStaffNames(...bookedIds),
        })}
        message={t('appointments.overlap.message', {
          patient: overlap.patient.name,
          range: formatScheduledRange(overlap),
          office: overlap.office.name,
        })}
      />
    );
  });
}
