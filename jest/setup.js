import AsyncStorage from '@react-native-async-storage/async-storage';
import i18n, { changeLanguage } from 'i18next';
import failOnConsole from 'jest-fail-on-console';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import '../src/i18n';

const START_TIME = new Date('2027-03-10T10:00:00+05:30');

failOnConsole();

// Node's FormData would convert a {uri} part to a string.
globalThis.FormData = NativeFormData;

Object.assign(i18n.options, {
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) =>
    console.error(`Translation key "${key}" is missing in language "${i18n.language}".`),
  missingInterpolationHandler: (text, [placeholder]) =>
    console.error(`No value was passed for ${placeholder} in "${text}".`),
});

beforeEach(async () => {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME);
  await AsyncStorage.clear();
  await changeLanguage('en');
});
