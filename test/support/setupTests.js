import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import fc from 'fast-check';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10000 });
fc.configureGlobal({ seed: 20270111, numRuns: 100 });
