import moment from 'moment';
import {
  formatArchiveCountdown,
  formatClockTime,
  formatDay,
  formatElapsedTime
} from '../../libs/format/Dates';
import { createTranslator } from '../../libs/format/Translation';

const MINUTE = 60 * 1000;
const HOUR = 60 * MINUTE;
const NOW = new Date(2027, 0, 10, 0, 30).getTime();
const { t } = createTranslator(['en']);

test('importing the module leaves English as the global locale', () => {
  expect(moment.locale()).toBe('en');
});

test.each([
  ['en', true, '18:05'],
  ['en', false, '6:05 PM'],
  ['de', true, '18:05'],
  ['ja', false, '午後6:05']
])('the clock time in %s with uses24HourClock %s is %s', (language, uses24HourClock, expected) => {
  const timestamp = new Date(2027, 0, 8, 18, 5).toISOString();
  expect(formatClockTime(timestamp, language, uses24HourClock)).toBe(expected);
});

test('Today and Yesterday follow the calendar, not the elapsed hours', () => {
  expect(formatDay(NOW - 30 * MINUTE, NOW, 'en', t)).toBe('Today');
  expect(formatDay(NOW - 31 * MINUTE, NOW, 'en', t)).toBe('Yesterday');
});

test.each([
  ['en', 'Friday, 8 January', 'Thursday, 31 December 2026'],
  ['de', 'Freitag, 8. Januar', 'Donnerstag, 31. Dezember 2026'],
  ['es', 'Viernes, 8 de enero', 'Jueves, 31 de diciembre de 2026'],
  ['fr', 'Vendredi 8 janvier', 'Jeudi 31 décembre 2026'],
  ['ja', '1月8日 金曜日', '2026年12月31日 木曜日']
])('a day in %s names its year only if that is not the current one', (language, recent, old) => {
  expect(formatDay(new Date(2027, 0, 8).getTime(), NOW, language, t)).toBe(recent);
  expect(formatDay(new Date(2026, 11, 31).getTime(), NOW, language, t)).toBe(old);
});

test.each([
  [-HOUR, 'Now'],
  [MINUTE - 1, 'Now'],
  [MINUTE, '1m ago'],
  [HOUR - 1, '59m ago'],
  [HOUR, '1h ago'],
  [24 * HOUR - 1, '23h ago'],
  [49 * HOUR, '2d ago']
])('an elapsed time of %d ms reads %s', (elapsedTime, expected) => {
  expect(formatElapsedTime(new Date(NOW - elapsedTime).toISOString(), NOW, t)).toBe(expected);
});

test.each([
  [-MINUTE, 'Archives soon'],
  [0, 'Archives soon'],
  [1, 'Archives in 1m'],
  [40 * MINUTE, 'Archives in 40m'],
  [HOUR - 1, 'Archives in 1h'],
  [2 * HOUR, 'Archives in 2h']
])('a remaining time of %d ms reads %s', (remainingTime, expected) => {
  expect(formatArchiveCountdown(remainingTime, t)).toBe(expected);
});
