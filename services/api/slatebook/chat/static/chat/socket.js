// A receive-only client of the Socket.IO protocol, version 5, on its WebSocket transport.
const OPEN_PACKET = '0';
const PING_PACKET = '2';
const PONG_PACKET = '3';
const CONNECT_PACKET = '40/chat,';
const EVENT_PACKET = '42/chat,';
const CONNECT_ERROR_PACKET = '44/chat,';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

/** Calls `onChange` for each event, and after each connection attempt, which may follow a gap. */
export function subscribeToChanges(token, onChange, reconnectDelayMs = MIN_RECONNECT_DELAY_MS) {
  const origin = location.origin.replace('http', 'ws');
  const socket = new WebSocket(`${origin}/socket.io/?EIO=4&transport=websocket`);

  socket.addEventListener('message', ({ data: packet }) => {
    if (packet.startsWith(OPEN_PACKET)) {
      socket.send(CONNECT_PACKET + JSON.stringify({ token }));
    } else if (packet === PING_PACKET) {
      socket.send(PONG_PACKET);
    } else if (packet.startsWith(CONNECT_PACKET)) {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      onChange();
    } else if (packet.startsWith(EVENT_PACKET)) {
      onChange();
    } else if (packet.startsWith(CONNECT_ERROR_PACKET)) {
      socket.close();
    }
  });

  socket.addEventListener('close', () => {
    onChange();
    const nextDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    setTimeout(() => subscribeToChanges(token, onChange, nextDelayMs), reconnectDelayMs);
  });
}
