import { TEXT_STYLES } from './typography';

test.each(Object.entries(TEXT_STYLES))(
  'the %s style leaves room for Devanagari vowel marks',
  (_name, { fontSize, lineHeight }) => {
    expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.5);
  },
);
