import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import fc from 'fast-check';
import initSqlJs from 'sql.js';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10000 });
fc.configureGlobal({ seed: 20270111, numRuns: 100 });

// findBy counts its timeout in fake time, so it does not wait for work on another thread. The only
// such work is compiling SQLite's WebAssembly, which sql.js does once for each test file.
beforeAll(() => initSqlJs());

// Fake timers keep cache expiry and animation timers from outliving a test.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['Date', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
  });
});
afterEach(() => {
  jest.clearAllTimers();
});

// React Navigation's stack reads this deprecated export when it is imported.
const LIBRARY_WARNING = 'InteractionManager has been deprecated';
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith(LIBRARY_WARNING)) {
    warn(message, ...details);
  }
};
