import * as fc from 'fast-check';
import { AccessibilityInfo } from 'react-native';
import { phone, resetPhone } from './fakes/phone';

fc.configureGlobal({ seed: 1884, numRuns: 100 });

jest.mock('@react-native-async-storage/async-storage', () => require('./fakes/phone').storage);
jest.mock('expo-file-system', () => require('./fakes/fileSystem'));
jest.mock('expo-sharing', () => require('./fakes/exporting').sharing);
jest.mock('expo-print', () => require('./fakes/exporting').print);
jest.mock('react-native-view-shot', () => require('./fakes/exporting').viewShot);
jest.mock('expo-document-picker', () => require('./fakes/pickers').documentPicker);
jest.mock('expo-image-picker', () => require('./fakes/pickers').imagePicker);
jest.mock('@react-native-community/datetimepicker', () => require('./fakes/pickers').datePicker);
jest.mock('expo-image-manipulator', () => require('./fakes/imageManipulator'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const hear = (words: string) => void phone.announced.push(words);
jest.mocked(AccessibilityInfo.announceForAccessibility).mockImplementation(hear);
jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockImplementation(hear);

beforeEach(resetPhone);
