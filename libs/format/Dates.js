import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/ja';

// Importing a locale makes it the global one.
moment.locale('en');

const MINUTE = 60 * 1000;

const PATTERNS = {
  en: { day: 'dddd, D MMMM', dayWithYear: 'dddd, D MMMM YYYY', time12Hour: 'h:mm A' },
  de: { day: 'dddd, D. MMMM', dayWithYear: 'dddd, D. MMMM YYYY', time12Hour: 'h:mm A' },
  es: { day: 'dddd, D [de] MMMM', dayWithYear: 'dddd, LL', time12Hour: 'h:mm A' },
  fr: { day: 'dddd D MMMM', dayWithYear: 'dddd LL', time12Hour: 'h:mm A' },
  ja: { day: 'M月D日 dddd', dayWithYear: 'LL dddd', time12Hour: 'Ah:mm' }
};

/** The local time of day of the ISO `timestamp`. */
export function formatClockTime(timestamp, language, uses24HourClock) {
  return moment(Date.parse(timestamp))
    .locale(language)
    .format(uses24HourClock ? 'HH:mm' : PATTERNS[language].time12Hour);
}

/** "Today", "Yesterday", or the local date of `time`, with its year if that is not the year of `now`. */
export function formatDay(time, now, language, t) {
  const date = moment(time).locale(language);
  if (date.isSame(now, 'day')) return t('time.today');
  if (date.isSame(moment(now).subtract(1, 'day'), 'day')) return t('time.yesterday');
  const { day, dayWithYear } = PATTERNS[language];
  const text = date.format(date.isSame(now, 'year') ? day : dayWithYear);
  return text[0].toUpperCase() + text.slice(1);
}

/** The time since the ISO `timestamp`, such as "3h ago". A future `timestamp` reads "Now". */
export function formatElapsedTime(timestamp, now, t) {
  const minutes = Math.floor((now - Date.parse(timestamp)) / MINUTE);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('time.now');
  if (hours < 1) return t('time.minutesAgo', { minutes });
  if (hours < 24) return t('time.hoursAgo', { hours });
  return t('time.daysAgo', { days: Math.floor(hours / 24) });
}

/** The warning for a tab that is archived in `remainingTime` milliseconds. */
export function formatArchiveCountdown(remainingTime, t) {
  const minutes = Math.ceil(remainingTime / MINUTE);
  if (minutes < 1) return t('time.archivesSoon');
  if (minutes < 60) return t('time.archivesInMinutes', { minutes });
  return t('time.archivesInHours', { hours: Math.round(minutes / 60) });
}
