import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import type { Language } from '../domain/settings/Settings';
import { getTranslator } from './i18n';

// Unlike `Intl`, date-fns gives Latin digits and Gregorian dates on every phone.
const LOCALES = { ar, en: enGB };

/** Epoch milliseconds or an ISO 8601 string. It is shown in the phone's time zone. */
type Time = number | string;

/** `18:42` */
export function formatTime(time: Time): string {
  return format(time, 'HH:mm');
}

/** `1 Feb` */
export function formatShortDate(language: Language, time: Time): string {
  return format(time, language === 'ar' ? 'd MMMM' : 'd MMM', { locale: LOCALES[language] });
}

/** `1 Feb 2027` */
export function formatDate(language: Language, time: Time): string {
  return `${formatShortDate(language, time)} ${format(time, 'yyyy')}`;
}

/** `1 Feb 2027, 18:42` */
export function formatDateTime(language: Language, time: Time): string {
  const t = getTranslator(language);
  return t('common.date.dateAndTime', { date: formatDate(language, time), time: formatTime(time) });
}

/** `Mon` */
export function formatShortWeekday(language: Language, time: Time): string {
  return format(time, 'EEE', { locale: LOCALES[language] });
}

/** `Today`, `Yesterday` or `Monday, 1 Feb` */
export function formatDay(language: Language, time: Time, currentTime: number): string {
  const t = getTranslator(language);
  const dayCount = differenceInCalendarDays(currentTime, time);
  if (dayCount === 0) return t('common.date.today');
  if (dayCount === 1) return t('common.date.yesterday');
  return t('common.date.weekdayAndDate', {
    weekday: format(time, 'EEEE', { locale: LOCALES[language] }),
    date: formatShortDate(language, time),
  });
}
