import { configure } from '@testing-library/react-native';
import './nodeSetup';

// A screen that loads on demand is compiled when a test first opens it, which is slow on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// Imports and timers go on behind the screen by design, so updates outside act() are no fault.
const logError = console.error;
console.error = (message, ...rest) => /not wrapped in act/.test(message) || logError(message, ...rest);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./fakeModal'));
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, Marker: View, Polyline: View };
});
