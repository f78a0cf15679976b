import { formatNumber, formatRupees, formatSignedNumber } from './numbers';

test('digits are grouped in lakhs', () => {
  expect(formatNumber(1_234_567)).toBe('12,34,567');
});

test.each([
  [100, '+100'],
  [-1200, '−1,200'],
])('%d points read "%s"', (points, expected) => {
  expect(formatSignedNumber(points)).toBe(expected);
});

test.each([
  [100_000, '₹1,00,000'],
  [100.5, '₹100.50'],
])('%d rupees read "%s"', (rupees, expected) => {
  expect(formatRupees(rupees)).toBe(expected);
});
