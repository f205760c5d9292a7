import dayjs from 'dayjs';
import 'dayjs/locale/zh-cn';
import utc from 'dayjs/plugin/utc';
import type {Language, LocalizedText} from './language';
import {addMilliseconds, REGIONAL_OFFSET} from './time';

dayjs.extend(utc);

const PATTERNS = {
  time: {en: 'HH:mm', zh: 'HH:mm'},
  weekday: {en: 'ddd', zh: 'ddd'},
  dayOfMonth: {en: 'D', zh: 'D'},
  day: {en: 'ddd D MMM', zh: 'M月D日 ddd'},
  dayAndTime: {en: 'ddd D MMM, HH:mm', zh: 'M月D日 ddd HH:mm'},
  moment: {en: 'D MMM, HH:mm', zh: 'M月D日 HH:mm'},
  fullDate: {en: 'D MMM YYYY', zh: 'YYYY年M月D日'},
  fullMoment: {en: 'D MMM YYYY, HH:mm', zh: 'YYYY年M月D日 HH:mm'},
  monthName: {en: 'MMM', zh: 'M月'},
  month: {en: 'MMM YYYY', zh: 'YYYY年M月'},
} satisfies Record<string, LocalizedText>;

export type DateFormat = keyof typeof PATTERNS;

/** Writes a moment, a day (`2027-01-07`) or a month (`2027-01`) in regional time. */
export const formatDate = (
  value: Date | string,
  format: DateFormat,
  language: Language,
): string =>
  dayjs
    .utc(addMilliseconds(new Date(value), REGIONAL_OFFSET))
    .locale(language === 'zh' ? 'zh-cn' : 'en')
    .format(PATTERNS[format][language]);
