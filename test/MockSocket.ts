/** Replaces the global WebSocket, and lets a test act as the server. */
export class MockSocket {
  static readonly openSockets = new Set<MockSocket>();

  onmessage: ((event: { data: string }) => void) | null = null;

  constructor(readonly url: string) {
    MockSocket.openSockets.add(this);
  }

  static pushMessage(path: string, message: object): void {
    for (const socket of MockSocket.openSockets) {
      if (socket.url.endsWith(path)) {
        socket.onmessage?.({ data: JSON.stringify(message) });
      }
    }
  }

  send(): void {}

  close(): void {
    MockSocket.openSockets.delete(this);
  }
}
