import cases from '../../test-cases/program-rules.json';
import {
  formatPhone,
  maskAccountNumber,
  parseAccountNumber,
  parseIfsc,
  parsePhone,
  parsePinCode,
} from './identifiers';

test.each(cases.phone)('the phone "$input" parses to $expected', ({ input, expected }) => {
  expect(parsePhone(input)).toBe(expected);
});

test.each(cases.pinCode)('the PIN code "$input" parses to $expected', ({ input, expected }) => {
  expect(parsePinCode(input)).toBe(expected);
});

test.each(cases.ifsc)('the IFSC "$input" parses to $expected', ({ input, expected }) => {
  expect(parseIfsc(input)).toBe(expected);
});

test.each(cases.accountNumber)(
  'the account number "$input" parses to $expected',
  ({ input, expected }) => {
    expect(parseAccountNumber(input)).toBe(expected);
  },
);

test('a phone number is shown in two groups of five digits', () => {
  expect(formatPhone('+919123456789')).toBe('+91 91234 56789');
});

test('a toll-free number is shown in three groups', () => {
  expect(formatPhone('18002345678')).toBe('1800\u00A0234\u00A05678');
});

test('a masked account number shows its last four digits', () => {
  expect(maskAccountNumber('001234564821')).toBe('•••• 4821');
});
