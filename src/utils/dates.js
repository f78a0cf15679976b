// Every date and time is in Asia/Kolkata, whatever the phone's time zone.
// An "ISO date" is a YYYY-MM-DD string; a "timestamp" is anything that `new Date()` accepts.

import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import i18n, { t } from 'i18next';

const INDIA_UTC_OFFSET_MS = 330 * 60_000;
const RELATIVE_DAY_KEYS = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' };

// Abbreviated Hindi month names are hard to recognise, so Hindi uses the full name.
const DATE_FORMATS = {
  en: { locale: enIN, dayPattern: 'd MMM' },
  hi: { locale: hi, dayPattern: 'd MMMM' },
};

/** Returns a Date whose local fields show the clock time in India. */
function convertToIndiaTime(timestamp) {
  const shiftedIsoString = new Date(
    new Date(timestamp).getTime() + INDIA_UTC_OFFSET_MS,
  ).toISOString();
  return parseISO(shiftedIsoString.replace('Z', ''));
}

export function parseIsoDate(isoDate) {
  return parseISO(isoDate);
}

export function formatIsoDate(date) {
  return format(date, 'yyyy-MM-dd');
}

export function getIsoDateFromToday(dayCount) {
  return formatIsoDate(addDays(convertToIndiaTime(Date.now()), dayCount));
}

/** Negative for a date in the past. */
export function countDaysUntil(isoDate) {
  return differenceInCalendarDays(parseISO(isoDate), convertToIndiaTime(Date.now()));
}

/** Returns "Today", "Tomorrow", "Yesterday", "6 Jan", or "6 Jan 2026" for another year. */
export function formatDay(isoDate) {
  const relativeDayKey = RELATIVE_DAY_KEYS[countDaysUntil(isoDate)];
  if (relativeDayKey) return t(relativeDayKey);

  const date = parseISO(isoDate);
  const { locale, dayPattern } = DATE_FORMATS[i18n.language];
  const isCurrentYear = date.getFullYear() === convertToIndiaTime(Date.now()).getFullYear();
  return format(date, isCurrentYear ? dayPattern : `${dayPattern} yyyy`, { locale });
}

export function formatTimestampDay(timestamp) {
  return formatDay(formatIsoDate(convertToIndiaTime(timestamp)));
}

export function formatDateTime(timestamp) {
  return `${formatTimestampDay(timestamp)}, ${format(convertToIndiaTime(timestamp), 'h:mm\u00A0aaa')}`;
}

export function formatMonth(timestamp) {
  const { locale } = DATE_FORMATS[i18n.language];
  return format(convertToIndiaTime(timestamp), 'MMMM yyyy', { locale });
}

export function formatCountdown(totalSeconds) {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
