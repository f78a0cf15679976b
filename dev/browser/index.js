import { TextInput } from 'react-native';

import { fakePushGateway } from '../fakePushGateway';
import { biometrics } from './biometrics';
import { DatePicker } from './DatePicker';
import { location } from './location';
import { photoFiles } from './photoFiles';
import { SiteMap } from './SiteMap';

const secureStore = {
  getItemAsync: async (key) => localStorage.getItem(`secure-store/${key}`),
  setItemAsync: async (key, value) => localStorage.setItem(`secure-store/${key}`, value),
  deleteItemAsync: async (key) => localStorage.removeItem(`secure-store/${key}`),
};

function explainSettings() {
  window.alert('A phone opens its Settings here. In a browser, use the site settings.');
}

export const adapters = {
  biometrics,
  location,
  photoFiles,
  secureStore,
  systemSettings: { openAppSettings: explainSettings, openLocationSettings: explainSettings },
  DatePicker,
  SheetTextInput: TextInput,
  SiteMap,
};

const apiPort = localStorage.getItem('dev/api-port') ?? process.env.EXPO_PUBLIC_API_PORT ?? 8000;

export const apiUrl = `http://${window.location.hostname}:${apiPort}`;

window.firePushMessage = fakePushGateway.fireMessage;
