import { randomUUID } from 'node:crypto';

import type { Chart, ChartEdit, ChartFields } from '../../src/domain/chart/types';
import type { Office, Patient, Schemas } from '../../src/domain/types';

import { API_URL } from './environment';
import { getTimeFromNow, MORNING_TIMEZONE } from './times';

type Members = Record<
  'provider' | 'secondProvider' | 'anesAssistant' | 'officeStaff' | 'admin',
  Schemas['SignInResponse']
>;

export type Appointment = Schemas['AppointmentResponse'];

export async function requestJson<Result>(
  method: string,
  path: string,
  body?: object,
  sessionToken?: string,
): Promise<Result> {
  const response = await fetch(API_URL + path, {
    method,
    body: body && JSON.stringify(body),
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${sessionToken}` },
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned status=${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

/** A new, empty practice with a user in each role. Its methods call the API as the provider. */
export class Practice {
  private office: Office | undefined;

  private constructor(readonly members: Members) {}

  static async create(): Promise<Practice> {
    return new Practice(await requestJson<Members>('POST', '/dev/practices'));
  }

  callApi<Result>(method: string, path: string, body?: object): Promise<Result> {
    return requestJson(method, path, body, this.members.provider.sessionToken);
  }

  /** Returns the practice's default office, which is created on first use. */
  async getOffice(): Promise<Office> {
    this.office ??= await this.callApi<Office>('POST', '/offices', {
      name: 'Maple Pediatric Dental',
      timezone: MORNING_TIMEZONE,
    });
    return this.office;
  }

  createPatient(fields: Partial<Schemas['PatientCreateRequest']> = {}): Promise<Patient> {
    const dob = `${new Date().getFullYear() - 6}-01-01`;
    return this.callApi('POST', '/patients', {
      name: 'Maya Torres',
      dob,
      sex: 'female',
      weightKg: 21,
      ...fields,
    });
  }

  async createAppointment(
    fields: Partial<Schemas['AppointmentCreateRequest']> = {},
  ): Promise<Appointment> {
    return this.callApi('POST', '/appointments', {
      patientId: fields.patientId ?? (await this.createPatient()).id,
      officeId: fields.officeId ?? (await this.getOffice()).id,
      providerIds: [this.members.provider.user.id],
      anesAssistantIds: [this.members.anesAssistant.user.id],
      scheduledStart: getTimeFromNow(-30),
      procedure: 'Full-mouth rehabilitation',
      status: 'confirmed',
      ...fields,
    });
  }

  /** Opens the appointment's chart with `fields`. By default anesthesia started 20 minutes ago. */
  async startChart({ id, patientId }: Appointment, fields: ChartFields = {}): Promise<void> {
    await this.callApi('PUT', `/charts/${id}`, { patientId });
    await this.editChart(id, {
      type: 'updateFields',
      fields: { anesStart: getTimeFromNow(-20), weightKg: 21, ...fields },
    });
  }

  async editChart(chartId: string, ...edits: ChartEdit[]): Promise<void> {
    const operations = edits.map(edit => ({
      ...edit,
      id: randomUUID(),
      editedAt: new Date().toISOString(),
    }));
    await this.callApi('POST', `/charts/${chartId}/operations`, { operations });
  }

  getChart(chartId: string): Promise<Chart> {
    return this.callApi('GET', `/charts/${chartId}`);
  }
}
