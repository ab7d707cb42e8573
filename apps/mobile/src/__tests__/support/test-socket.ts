import { act } from '@testing-library/react-native';

let currentSocket;

export function createTestSocket() {
  const handlers = {};
  currentSocket = {
    handlers,
    active: true,
    connected: true,
    on: (name, handler) => (handlers[name] = handler),
    onAny: (handler) => (handlers.any = handler),
    off: () => currentSocket,
    connect: jest.fn(),
    disconnect: jest.fn(),
  };
  return currentSocket;
}

export function getTestSocket() {
  return currentSocket;
}

export function emitServerEvent(name, id = 'record-id') {
  act(() => currentSocket.handlers.any(name, { id }));
}
