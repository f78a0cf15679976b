// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import i18n, { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatNumber } from '../utils/numbers';
import en from './en.json';
import hi from './hi.json';

addPlugin(initReactI18next).init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  lng: 'en',
  interpolation: { escapeValue: false },
});

// Both languages group digits the Indian way: 1,00,000.
i18n.services.formatter.add('number', (value) => formatNumber(value));
