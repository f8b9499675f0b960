import type { Patient, Schemas } from '../../src/domain/types';

import type { Practice } from './Practice';
import { MORNING_TIMEZONE } from './times';

/** Submits signed forms without the kiosk. `answers` override those of a healthy patient. */
export async function submitIntake(
  practice: Practice,
  patient: Patient,
  answers: Partial<Schemas['IntakeRequest']['answers']> = {},
): Promise<void> {
  await practice.callApi('POST', '/intakes', {
    patientId: patient.id,
    timezone: MORNING_TIMEZONE,
    answers: {
      signer: { name: 'Elena Torres', relationship: 'mother' },
      details: { name: patient.name, dob: patient.dob },
      conditions: [],
      medications: [],
      allergies: [],
      ...answers,
    },
    consents: ['anesthesia', 'financial', 'privacy'].map(kind => ({
      kind,
      title: `Signed ${kind} form`,
      body: 'I agree.',
    })),
    signature: [
      [
        { x: 40, y: 200 },
        { x: 160, y: 60 },
        { x: 320, y: 210 },
      ],
    ],
  });
}
