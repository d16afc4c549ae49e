import * as fc from 'fast-check';
import { resetPhone } from './fakes/phone';

fc.configureGlobal({ seed: 1884, numRuns: 100 });

jest.mock('@react-native-async-storage/async-storage', () => require('./fakes/phone').storage);
jest.mock('expo-file-system', () => require('./fakes/fileSystem'));
jest.mock('expo-sharing', () => require('./fakes/phone').sharing);
jest.mock('expo-print', () => require('./fakes/phone').print);
jest.mock('expo-document-picker', () => require('./fakes/phone').documentPicker);
jest.mock('expo-image-picker', () => require('./fakes/phone').imagePicker);
jest.mock('expo-image-manipulator', () => require('./fakes/phone').imageManipulator);
jest.mock('@react-native-community/datetimepicker', () => require('./fakes/phone').datePicker);
jest.mock('react-native-view-shot', () => require('./fakes/phone').viewShot);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(resetPhone);
