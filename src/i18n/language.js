import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { changeLanguage } from 'i18next';

const LANGUAGE_KEY = 'language';

/** Each language's name in itself, and in the other language. */
export const LANGUAGES = [
  { code: 'hi', name: 'हिन्दी', otherName: 'Hindi', letter: 'अ' },
  { code: 'en', name: 'English', otherName: 'अंग्रेज़ी', letter: 'A' },
];

export async function saveLanguage(language) {
  await changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
}

/**
 * Applies the saved language, or else the phone's.
 * @returns {Promise<boolean>} True when a language was saved.
 */
export async function restoreLanguage() {
  const savedLanguage = await AsyncStorage.getItem(LANGUAGE_KEY);
  const phoneLanguage = getLocales()[0].languageCode === 'hi' ? 'hi' : 'en';
  await changeLanguage(savedLanguage ?? phoneLanguage);
  return savedLanguage !== null;
}
