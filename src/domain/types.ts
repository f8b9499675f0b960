import type { components } from '../services/api/schema.generated';

export type Schemas = components['schemas'];

export type User = Schemas['UserResponse'];
export type Role = Schemas['Role'];
export type Office = Schemas['OfficeResponse'];
export type Patient = Schemas['PatientResponse'];
export type AppointmentStatus = Schemas['AppointmentStatus'];
export type ScheduledCase = Schemas['ScheduledCase'];
export type OfficeDay = Schemas['OfficeDay'];
export type DaySchedule = Schemas['DaySchedule'];
export type Kit = Schemas['KitResponse'];
export type Appointment = Schemas['AppointmentResponse'];
export type Designation = OfficeDay['designations'][number];
export type MonthDay = Schemas['MonthDay'];
export type OfficeCount = Schemas['OfficeCount'];
export type VisitSummary = Schemas['VisitSummary'];

/** A labelled value of a record, as users read it. */
export interface Detail {
  label: string;
  value: string | null | undefined;
}
