import { translateReason } from './suggestedReasons';

test('a suggestion chosen in Hindi is read in English', () => {
  expect(translateReason('स्टॉक नहीं है')).toBe('Out of stock');
});

test('a typed reason is unchanged', () => {
  expect(translateReason('सोमवार को आएगा')).toBe('सोमवार को आएगा');
});
