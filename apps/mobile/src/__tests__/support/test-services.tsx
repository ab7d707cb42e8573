import { act } from '@testing-library/react-native';
import { View } from 'react-native';

function createMemoryStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => act(() => listeners.forEach((listener) => listener(value))),
  };
}

/** `network.emit(false)` goes offline and `links.emit(url)` delivers a link. */
export function createTestServices(overrides = {}) {
  return {
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    device: {
      getLocale: () => 'en-GB',
      getTimezone: () => 'Europe/London',
      getRegion: () => 'GB',
      getCurrency: () => 'GBP',
      getAppVersion: () => '1.0.0',
      getDeviceName: async () => 'Test phone',
    },
    network: createEmitter(),
    haptics: { trigger: jest.fn() },
    links: {
      ...createEmitter(),
      getInitialUrl: async () => null,
      openUrl: jest.fn(async () => {}),
      openSmsComposer: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
    },
    sharing: {
      copyText: jest.fn(),
      shareText: jest.fn(async () => {}),
      shareDownload: jest.fn(async () => {}),
    },
    files: { pickVideo: jest.fn(), pickDocument: jest.fn(), upload: jest.fn() },
    passkeys: { isSupported: () => false, create: jest.fn(), get: jest.fn() },
    // Each view exposes its props: `fireEvent(getByTestId('date-time-picker'), 'confirm', value)`.
    views: {
      DateTimePicker: (props) => props.isVisible && <View testID="date-time-picker" {...props} />,
      Shimmer: ({ children }) => children,
      VideoView: (props) => <View testID="video-view" {...props} />,
      BarChart: (props) => <View testID="bar-chart" {...props} />,
    },
    ...overrides,
  };
}
