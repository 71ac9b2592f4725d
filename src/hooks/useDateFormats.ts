import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { preventLineBreaks } from '@/locales/preventLineBreaks';
import { useLanguage } from './useAppContext';

type DateFormat = (time: number | Date) => string;

interface DateFormats {
  /** `9:41 am` */
  formatTime: DateFormat;
  /** `14 Mar 2036` */
  formatDate: DateFormat;
  /** `Today`, `Yesterday`, `2 Jan` or `2 Jan 2025` */
  formatDay: DateFormat;
  /** `Just now`, `4 min ago`, the time for earlier today, otherwise the day. */
  formatRelative: DateFormat;
}

export function useDateFormats(): DateFormats {
  const { t } = useTranslation();
  const language = useLanguage();

  return useMemo(() => {
    const options = { locale: language === 'hi' ? hi : enIN };
    // Hindi's abbreviated month names are rarely written.
    const monthPattern = language === 'hi' ? 'MMMM' : 'MMM';

    // Everyday Hindi also writes am and pm.
    const formatTime: DateFormat = (time) =>
      preventLineBreaks(format(time, 'h:mm aaa', { locale: enIN }));
    const formatDate: DateFormat = (time) =>
      preventLineBreaks(format(time, `d ${monthPattern} yyyy`, options));
    const formatDay: DateFormat = (time) => {
      const dayCount = differenceInCalendarDays(Date.now(), time);
      if (dayCount === 0) return t('common.today');
      if (dayCount === 1) return t('common.yesterday');
      if (!isSameYear(time, Date.now())) return formatDate(time);
      return preventLineBreaks(format(time, `d ${monthPattern}`, options));
    };
    const formatRelative: DateFormat = (time) => {
      const minuteCount = differenceInMinutes(Date.now(), time);
      if (minuteCount < 1) return t('common.justNow');
      if (minuteCount < 60) return preventLineBreaks(t('common.minutesAgo', { minuteCount }));
      return differenceInCalendarDays(Date.now(), time) === 0 ? formatTime(time) : formatDay(time);
    };
    return { formatTime, formatDate, formatDay, formatRelative };
  }, [t, language]);
}
