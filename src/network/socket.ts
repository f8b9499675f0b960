import { onlineManager } from '@tanstack/react-query';

import { getSessionToken, httpClient } from './httpClient';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;
const KEEPALIVE_INTERVAL_MS = 10_000;

interface SocketHandlers<Message> {
  onMessage(message: Message, isFirstOfConnection: boolean): void;
}

/** Keeps an authenticated socket open, reconnecting with backoff, until the returned function is called. */
export function openSocket<Message>(path: string, handlers: SocketHandlers<Message>): () => void {
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let keepaliveTimer: ReturnType<typeof setInterval> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function closeConnection() {
    clearTimeout(reconnectTimer);
    clearInterval(keepaliveTimer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function openConnection() {
    closeConnection();
    let messageCount = 0;
    socket = new WebSocket(httpClient.getUri({ url: path }).replace(/^http/, 'ws'));
    socket.onopen = () => {
      socket?.send(JSON.stringify({ token: getSessionToken() }));
      // Only sending reveals that the server dropped the connection while the Wi-Fi was unusable.
      keepaliveTimer = setInterval(() => socket?.send('{}'), KEEPALIVE_INTERVAL_MS);
    };
    socket.onmessage = event => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      messageCount += 1;
      handlers.onMessage(JSON.parse(event.data), messageCount === 1);
    };
    socket.onclose = () => {
      closeConnection();
      reconnectTimer = setTimeout(openConnection, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  openConnection();
  // After a network change the old socket can stay open and silent for minutes.
  const unsubscribe = onlineManager.subscribe(isOnline =>
    isOnline ? openConnection() : closeConnection(),
  );
  return () => {
    unsubscribe();
    closeConnection();
  };
}
