import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';

export const FONT_FILES = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...MaterialCommunityIcons.font,
};

export const MAX_FONT_SCALE = 1.5;

// A smaller ratio clips Devanagari vowel marks.
const LINE_HEIGHT_RATIO = 1.5;

function createTextStyle(fontFamily, fontSize) {
  return { fontFamily, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}

export const TEXT_STYLES = {
  display: createTextStyle('Poppins_700Bold', 36),
  headline: createTextStyle('Poppins_600SemiBold', 22),
  title: createTextStyle('Poppins_600SemiBold', 18),
  heading: createTextStyle('Poppins_600SemiBold', 16),
  input: createTextStyle('Poppins_400Regular', 16),
  bodyStrong: createTextStyle('Poppins_600SemiBold', 14),
  label: createTextStyle('Poppins_500Medium', 14),
  body: createTextStyle('Poppins_400Regular', 14),
  captionStrong: createTextStyle('Poppins_600SemiBold', 12),
  captionMedium: createTextStyle('Poppins_500Medium', 12),
  caption: createTextStyle('Poppins_400Regular', 12),
};
