import type { Schemas } from '../types';

export type Chart = Schemas['ChartResponse'];
export type ChartFields = Schemas['ChartFields'];
export type ChartStage = Chart['stage'];
export type VitalKind = Schemas['VitalKind'];
export type VitalReading = Schemas['VitalReading'];
export type MonitorSummary = Schemas['MonitorSummary'];
export type MonitorSummaries = Partial<Record<VitalKind, MonitorSummary>>;
export type EnteredCell = Schemas['EnteredCell'];
export type TimeShift = Schemas['TimeShift'];
export type Targets = NonNullable<Chart['template']>['targets'];
export type Drug = Schemas['DrugResponse'];
export type DrugEntry = Schemas['ChartedDrugEntry'];
export type DrugEntryInput = Schemas['DrugEntry'];
export type ChartEvent = Schemas['ChartedEvent'];
export type ChartEventInput = Schemas['ChartEvent'];
export type RecoveryScore = Schemas['RecoveryScore'];

export type Operation =
  | Schemas['UpdateFieldsOperation']
  | Schemas['ShiftTimesOperation']
  | Schemas['SetVitalReadingOperation']
  | Schemas['DeleteVitalReadingOperation']
  | Schemas['UpsertDrugEntryOperation']
  | Schemas['UpsertEventOperation']
  | Schemas['UpsertRecoveryScoreOperation']
  | Schemas['DeleteEntryOperation'];

type WithoutStamp<Member> = Member extends Operation ? Omit<Member, 'id' | 'editedAt'> : never;

/** An operation before the outbox gives it an id and a time. */
export type ChartEdit = WithoutStamp<Operation>;
