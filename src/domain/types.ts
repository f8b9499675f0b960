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
