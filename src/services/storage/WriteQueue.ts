/** Runs writes one at a time, in order. A failed write does not stop later ones. */
export class WriteQueue {
  private lastWrite: Promise<unknown> = Promise.resolve();

  enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write, write);
    this.lastWrite = result;
    return result;
  }
}
