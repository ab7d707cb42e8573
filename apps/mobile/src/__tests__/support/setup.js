require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });
// After Testing Library, whose import reinstalls the fake timers that Reanimated queues work on.
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// FlashList renders no row until it has measured itself, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 70 }),
}));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./TestModal'));
// Tests open no network connection. `emitServerEvent` drives the socket.
jest.mock('socket.io-client', () => ({ io: () => require('./test-socket').createTestSocket() }));

const LIBRARY_WARNINGS = [
  // From @react-navigation/stack.
  'InteractionManager has been deprecated',
  // From react-native-reorderable-list.
  'Dependencies should only be used on the web',
];
const { warn } = console;
console.warn = (message, ...args) => {
  if (!LIBRARY_WARNINGS.some((text) => String(message).includes(text))) warn(message, ...args);
};
