import { Platform } from 'react-native';
import { systemClock } from '../systemClock';
import { AndroidDatePicker } from './AndroidDatePicker';
import { appearance } from './appearance';
import { capture } from './capture';
import { createDatabase } from './createDatabase';
import { createFileSystem } from './createFileSystem';
import { IosDatePicker } from './IosDatePicker';
import { share } from './share';

// The library allows one connection per JavaScript runtime.
const database = createDatabase();

export function createNativeServices() {
  return {
    appearance,
    capture,
    clock: systemClock,
    database,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    fileSystem: createFileSystem(systemClock),
    // The device log is the only destination: no report leaves the phone.
    logError: error => console.error(error),
    share,
  };
}
