import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import * as SecureStore from 'expo-secure-store';

import { biometrics } from './biometrics';
import { DatePicker } from './DatePicker';
import { location } from './location';
import { photoFiles } from './photoFiles';
import { SiteMap } from './SiteMap';
import { systemSettings } from './systemSettings';

/** Every real adapter except `pushGateway`, whose module Expo Go does not support. */
export const phoneAdapters = {
  biometrics,
  location,
  photoFiles,
  secureStore: SecureStore,
  systemSettings,
  DatePicker,
  SheetTextInput: BottomSheetTextInput,
  SiteMap,
};
