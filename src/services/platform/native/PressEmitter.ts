import type { NotifierMessage } from '../notifier';

type Listener = (message: NotifierMessage) => void;

/** Buffers a press on the card until there is a listener, because a press can launch the app. */
export class PressEmitter {
  private listener: Listener | null = null;
  private pendingMessage: NotifierMessage | null = null;

  emitPress(chartId: unknown): void {
    if (typeof chartId === 'string') {
      this.pendingMessage = { type: 'caseCardPressed', chartId };
      this.deliverMessage();
    }
  }

  setListener(listener: Listener): () => void {
    this.listener = listener;
    this.deliverMessage();
    return () => {
      this.listener = null;
    };
  }

  private deliverMessage(): void {
    if (this.listener && this.pendingMessage) {
      this.listener(this.pendingMessage);
      this.pendingMessage = null;
    }
  }
}
