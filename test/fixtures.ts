import { createEmptyChart } from '../src/domain/chart/emptyChart';
import { completeDrugEntry } from '../src/domain/chart/entries';
import type { Chart, Drug, DrugEntry } from '../src/domain/chart/types';
import type { DaySchedule, Office, Patient, ScheduledCase, User } from '../src/domain/types';

/** Returns a UTC clock time, such as "10:05", on the day of the test case. */
export function buildTime(clockTime: string): string {
  return new Date(`2027-01-12T${clockTime}Z`).toISOString();
}

export const SERVER_TIME = buildTime('10:32');

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: 'user-1',
    orgId: 'organization-1',
    version: 1,
    email: 'ana@example.com',
    displayName: 'Dr. Ana Reyes',
    role: 'provider',
    isActive: true,
    credentials: 'DDS',
    licenseNumber: '12345',
    ...fields,
  };
}

export function buildOffice(fields: Partial<Office> = {}): Office {
  return {
    id: 'office-1',
    version: 1,
    name: 'Maple Dental',
    timezone: 'UTC',
    address: '',
    ...fields,
  };
}

export function buildPatient(fields: Partial<Patient> = {}): Patient {
  return {
    id: 'patient-1',
    version: 1,
    name: 'Maya Torres',
    dob: '2020-06-02',
    dobConfirmed: true,
    sex: 'female',
    weightKg: 21,
    allergies: [],
    guardianName: '',
    phone: '',
    email: null,
    ...fields,
  };
}

export function buildCase(fields: Partial<ScheduledCase> = {}): ScheduledCase {
  return {
    id: 'case-1',
    version: 1,
    patientId: 'patient-1',
    officeId: 'office-1',
    providerIds: ['user-1'],
    anesAssistantIds: [],
    scheduledStart: buildTime('09:45'),
    expectedMinutes: 60,
    procedure: 'Extractions',
    dentist: '',
    status: 'confirmed',
    cancelReason: null,
    depositCents: 0,
    depositCoversMin: 0,
    patient: buildPatient(),
    office: buildOffice(),
    chart: null,
    ...fields,
  };
}

export function buildSchedule(...appointments: ScheduledCase[]): DaySchedule {
  const office = {
    ...buildOffice(),
    designations: [],
    patientCount: appointments.length,
    appointments,
  };
  return { offices: appointments.length > 0 ? [office] : [] };
}

export function buildChart(fields: Partial<Chart> = {}): Chart {
  return {
    ...createEmptyChart(buildCase()),
    version: 1,
    monitorRevision: 1,
    anesStart: buildTime('09:58'),
    weightKg: 20,
    ...fields,
  };
}

export function buildDrugEntry(fields: Partial<DrugEntry> = {}): DrugEntry {
  const bolus = {
    id: 'dose-1',
    drug: 'Propofol',
    type: 'bolus',
    amount: 20,
    unit: 'mg',
    start: buildTime('10:01'),
  } as const;
  return { ...completeDrugEntry(bolus, 'user-1'), ...fields };
}

export function buildDrug(fields: Partial<Drug> = {}): Drug {
  return {
    id: 'drug-1',
    version: 0,
    name: 'Propofol',
    category: 'induction',
    doseUnits: ['mg'],
    rateUnit: 'mcg/kg/min',
    concentrationMgPerMl: 10,
    routes: ['iv'],
    dosePresets: [10, 20, 30],
    ratePresets: [100, 125, 150],
    limit: null,
    cartridgeMl: null,
    controlledSchedule: null,
    allergyTerms: [],
    isFavorite: true,
    isArchived: false,
    ...fields,
  };
}
