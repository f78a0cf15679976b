import { TextInput, View } from 'react-native';

import { fakePushGateway } from '../dev/fakePushGateway';
import { photoFiles } from '../src/adapters/photoFiles';

function createSecureStore() {
  const values = new Map();
  return {
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => values.delete(key)),
  };
}

function createLocation() {
  const listeners = new Set();
  const getAccess = jest.fn(async () => 'precise');
  return {
    listeners,
    getAccess,
    requestAccess: jest.fn(() => getAccess()),
    watchPosition: jest.fn(async (listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    }),
  };
}

/** The adapters of the current test. `photoFiles` is the real one, on an in-memory file system. */
export const adapters = {
  photoFiles,
  DatePicker: (props) => <View testID="date-picker" {...props} />,
  SheetTextInput: TextInput,
  SiteMap: (props) => <View testID="site-map" {...props} />,
};

beforeEach(() => {
  Object.assign(adapters, {
    biometrics: {
      getAvailability: jest.fn(async () => 'no_hardware'),
      showPrompt: jest.fn(async () => 'success'),
    },
    location: createLocation(),
    pushGateway: { ...fakePushGateway, register: jest.fn(fakePushGateway.register) },
    secureStore: createSecureStore(),
    systemSettings: { openAppSettings: jest.fn(), openLocationSettings: jest.fn() },
  });
});
