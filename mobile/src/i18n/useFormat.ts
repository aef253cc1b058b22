import {
  DAY_MS,
  MINUTE_MS,
  type CalendarDay,
  type Language,
} from '@servitakt/domain';
import type {TFunction} from 'i18next';
import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/en-gb';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

const MOMENT_LOCALES = {de: 'de', en: 'en-gb'};

const PATTERNS = {
  de: {
    weekday: 'dd',
    shortMonth: 'MMM',
    dayOfMonth: 'D',
    shortDate: 'D. MMM',
    date: 'D. MMM YYYY',
    longDate: 'dddd, D. MMMM',
    month: 'MMMM YYYY',
  },
  en: {
    weekday: 'ddd',
    shortMonth: 'MMM',
    dayOfMonth: 'D',
    shortDate: 'D MMM',
    date: 'D MMM YYYY',
    longDate: 'dddd, D MMMM',
    month: 'MMMM YYYY',
  },
};

export interface Format {
  /** Takes an instant or a calendar day. */
  formatDate: (
    date: number | CalendarDay,
    pattern?: keyof (typeof PATTERNS)['de'],
  ) => string;
  formatTime: (instant: number) => string;
  formatDateTime: (instant: number) => string;
  /** The time alone on the day of `now`, otherwise with the date. */
  formatTimestamp: (instant: number, now: number) => string;
  formatAge: (instant: number, now: number) => string;
  /** `90` becomes `1:30`. */
  formatDuration: (minutes: number) => string;
}

function createFormat(language: Language, t: TFunction): Format {
  const patterns = PATTERNS[language];
  const formatWith = (date: number | CalendarDay, pattern: string): string =>
    moment(date).locale(MOMENT_LOCALES[language]).format(pattern);

  return {
    formatDate: (date, pattern = 'date') => formatWith(date, patterns[pattern]),
    formatTime: instant => formatWith(instant, 'HH:mm'),
    formatDateTime: instant => formatWith(instant, `${patterns.date}, HH:mm`),
    formatTimestamp: (instant, now) => {
      if (moment(instant).isSame(now, 'day'))
        return formatWith(instant, 'HH:mm');
      return formatWith(
        instant,
        `${moment(instant).isSame(now, 'year') ? patterns.shortDate : patterns.date}, HH:mm`,
      );
    },
    formatAge: (instant, now) => {
      const ageMs = now - instant;
      const minutes = Math.floor(ageMs / MINUTE_MS);
      if (minutes < 1) return t('common.justNow');
      if (minutes < 60) return t('common.minutesAgo', {count: minutes});
      if (ageMs < DAY_MS)
        return t('common.hoursAgo', {count: Math.floor(minutes / 60)});
      return t('common.daysAgo', {count: Math.floor(ageMs / DAY_MS)});
    },
    formatDuration: minutes =>
      `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`,
  };
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useFormat(): Format {
  const {t} = useTranslation();
  const language = useLanguage();
  return useMemo(() => createFormat(language, t), [language, t]);
}
