import type { Operation } from './chart/types';

export type OutboxRequest =
  | { kind: 'openChart' }
  | { kind: 'operation'; operation: Operation }
  | { kind: 'connectKit'; kitId: string; startedAt: string }
  | { kind: 'releaseKit'; kitId: string; endedAt: string };

/** The chart that a request is for, and the patient whom the user saw on it. */
export interface ChartTarget {
  chartId: string;
  patientId: string;
}

/** This shape is stored on devices, so every later release must be able to read it. */
export interface OutboxEntry extends ChartTarget {
  sequenceNumber: number;
  request: OutboxRequest;
  /** Set when the server refused the request. The entry stays until its author resolves it. */
  rejectionCode?: string;
}

export function isPending(entry: OutboxEntry): boolean {
  return entry.rejectionCode === undefined;
}

export function isKitEntry(entry: OutboxEntry): boolean {
  return 'kitId' in entry.request;
}

export function listOperations(entries: readonly OutboxEntry[]): Operation[] {
  return entries.flatMap(({ request }) =>
    request.kind === 'operation' ? [request.operation] : [],
  );
}

export function changesCaseTimes(operation: Operation): boolean {
  if (operation.type === 'updateFields') {
    return 'anesStart' in operation.fields || 'anesEnd' in operation.fields;
  }
  return operation.type === 'shiftTimes';
}
