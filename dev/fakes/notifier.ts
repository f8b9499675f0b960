import type { CaseCardState } from '../../src/domain/caseCard';
import type { Notifier, NotifierMessage } from '../../src/services/platform/notifier';

interface FakeNotifier extends Notifier {
  registrationCount: number;
  /** The argument of each `showCaseCard` call. */
  cardStates: (CaseCardState | null)[];
  emitMessage(message: NotifierMessage): void;
}

export function createFakeNotifier(): FakeNotifier {
  const listeners = new Set<(message: NotifierMessage) => void>();
  const notifier: FakeNotifier = {
    registrationCount: 0,
    cardStates: [],
    emitMessage: message => listeners.forEach(listener => listener(message)),
    async register() {
      notifier.registrationCount += 1;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async showCaseCard(state) {
      notifier.cardStates.push(state);
    },
  };
  return notifier;
}
