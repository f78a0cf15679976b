import { estimateBarCount, formatQuantity, formatTonnage, parseQuantity } from './quantity';

test.each([
  ['2,000', 'kg', 2000],
  ['1,00,000', 'kg', 100_000],
  ['100,000', 'kg', 100_000],
  [' 2 000 ', 'kg', 2000],
  ['२,०००', 'kg', 2000],
  ['850.500', 'kg', 850.5],
  ['.5', 'tonne', 500],
  ['2.', 'tonne', 2000],
  ['4.02', 'tonne', 4020],
])('"%s" %s is %d kg', (text, unit, quantityKg) => {
  expect(parseQuantity(text, unit)).toEqual({ quantityKg });
});

test.each([
  ['2,5', 'tonne', 'ambiguous_comma'],
  ['0,500', 'tonne', 'ambiguous_comma'],
  ['1.0005', 'kg', 'too_many_decimals'],
  ['-5', 'kg', 'not_a_number'],
  ['1e3', 'kg', 'not_a_number'],
  ['1.2.3', 'kg', 'not_a_number'],
  [' ', 'kg', 'required'],
])('"%s" %s is refused as %s', (text, unit, errorCode) => {
  expect(parseQuantity(text, unit)).toEqual({ errorCode });
});

test.each([
  [850, '850\u00A0kg'],
  [2000, '2\u00A0t'],
  [4021, '4.021\u00A0t'],
  [1000.5, '1,000.5\u00A0kg'],
])('%d kg reads "%s", unrounded', (quantityKg, expected) => {
  expect(formatQuantity(quantityKg)).toBe(expected);
});

test('a total is rounded to a tenth of a tonne', () => {
  expect(formatTonnage(12_460.5)).toBe('12.5\u00A0t');
});

test('2,000 kg of 12 mm rebar is about 188 bars', () => {
  expect(estimateBarCount({ productLine: 'rebar', spec: '12 mm', quantityKg: 2000 })).toBe(188);
});

test.each([
  ['rebar', '4 soot'],
  ['rebar', '0 mm'],
  ['square', '12 mm'],
])('%s of size "%s" has no bar count', (productLine, spec) => {
  expect(estimateBarCount({ productLine, spec, quantityKg: 2000 })).toBe(0);
});
