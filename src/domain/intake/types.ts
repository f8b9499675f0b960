import type { LocalDate } from '../dates';
import type { Patient, Schemas } from '../types';
import type { WeightUnit } from '../weight';

export type IntakeLanguage = Schemas['IntakeLanguage'];
export type IntakeAnswers = Schemas['IntakeResponse']['answers'];
export type IntakeSubmission = Required<Schemas['IntakeRequest']> & { answers: IntakeAnswers };
export type ConsentText = Schemas['ConsentTextResponse'];
type ConsentKind = ConsentText['kind'];
export type ConditionKey = IntakeAnswers['conditions'][number]['key'];
export type FollowUpKey = IntakeAnswers['conditions'][number]['followUps'][number];
export type LastTaken = IntakeAnswers['medications'][number]['lastTaken'];
export type Relationship = IntakeAnswers['signer']['relationship'];
export type SignaturePoint = Schemas['SignaturePoint'];
export type SignatureStroke = SignaturePoint[];

/** What an uploaded intake and one that waits on the device have in common. */
export type SignedIntake = Pick<Schemas['IntakeResponse'], 'answers' | 'submittedAt' | 'timezone'>;

export const INTAKE_LANGUAGES: IntakeLanguage[] = ['en', 'es'];

export const INTAKE_STEPS = [
  'signer',
  'details',
  'history',
  'medications',
  'allergies',
  'photos',
  'consents',
  'review',
] as const;

export type IntakeStep = (typeof INTAKE_STEPS)[number];

export const PHOTO_SLOTS = ['idFront', 'insuranceFront', 'insuranceBack'] as const;

export type PhotoSlot = (typeof PHOTO_SLOTS)[number];

export interface ConditionValues {
  isPresent: boolean;
  followUps: FollowUpKey[];
  note: string;
}

export interface MedicationValues {
  name: string;
  dose: string;
  lastTaken: LastTaken | null;
}

export interface AllergyValues {
  substance: string;
  /** In English, as staff read them. */
  reactions: string[];
}

/** The kiosk's form. Null, or a missing key, is a question with no answer yet. */
export interface IntakeValues {
  relationship: Relationship | null;
  signerName: string;
  name: string;
  birthMonth: string;
  birthDay: string;
  birthYear: string;
  sex: Patient['sex'];
  weight: string;
  weightUnit: WeightUnit;
  phone: string;
  email: string;
  conditions: Partial<Record<ConditionKey, ConditionValues>>;
  notes: string;
  hasMedications: boolean | null;
  medications: MedicationValues[];
  hasAllergies: boolean | null;
  allergies: AllergyValues[];
  photoIds: Partial<Record<PhotoSlot, string>>;
  insuranceCarrier: string;
  insuranceMemberId: string;
  acceptedConsents: ConsentKind[];
  signature: SignatureStroke[];
}

/** An intake on this device, from its start until the server has all of it. */
export interface LocalIntake {
  id: string;
  patient: Pick<Patient, 'id' | 'name' | 'dob'>;
  appointmentId: string | null;
  timezone: string;
  /** The day to which answers such as "taken yesterday" refer. */
  openedOn: LocalDate;
  isReturningPatient: boolean;
  /** A copy, so that an edit in Settings cannot change what is being signed. */
  consentTexts: ConsentText[];
  language: IntakeLanguage;
  step: IntakeStep;
  values: IntakeValues;
  /** Null for a draft. */
  submission: IntakeSubmission | null;
  refusalCode: string | null;
}
