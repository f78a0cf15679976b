import { changeLanguage } from 'i18next';

import {
  countDaysUntil,
  formatDateTime,
  formatDay,
  formatMonth,
  getIsoDateFromToday,
} from './dates';

beforeEach(() => {
  jest.setSystemTime(new Date('2027-08-18T00:30:00+05:30'));
});

test('at 00:30 in India, today is the date in India', () => {
  expect(getIsoDateFromToday(0)).toBe('2027-08-18');
});

test('at 00:30 in India, the date in UTC has passed', () => {
  expect(countDaysUntil('2027-08-17')).toBe(-1);
});

test('day 60 is counted in calendar days', () => {
  expect(getIsoDateFromToday(60)).toBe('2027-10-17');
});

test.each([
  ['2027-08-17', 'Yesterday'],
  ['2027-08-18', 'Today'],
  ['2027-08-19', 'Tomorrow'],
  ['2027-08-20', '20 Aug'],
  ['2026-12-31', '31 Dec 2026'],
])('%s reads "%s"', (isoDate, expected) => {
  expect(formatDay(isoDate)).toBe(expected);
});

test('Hindi spells out the month', async () => {
  await changeLanguage('hi');

  expect(formatDay('2027-08-25')).toBe('25 अगस्त');
});

test('a timestamp reads as the time in India', () => {
  expect(formatDateTime('2027-08-17T18:45:00Z')).toBe('Today, 12:15\u00A0am');
});

test('a month starts at midnight in India', () => {
  expect(formatMonth('2027-07-31T18:30:00Z')).toBe('August 2027');
});
