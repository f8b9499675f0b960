import type { CaseCardState } from '../../domain/caseCard';

export interface NotifierMessage {
  type: 'caseCardPressed';
  chartId: string;
}

export interface Notifier {
  /** Asks for the permission that the card needs. A denial is not an error. */
  register(): Promise<void>;
  /** Also delivers the message that launched the app. Returns a function that unsubscribes. */
  onMessage(listener: (message: NotifierMessage) => void): () => void;
  /** Shows or updates the lock-screen card, or removes it when `state` is null. */
  showCaseCard(state: CaseCardState | null): Promise<void>;
}
