import {z} from 'zod';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The region is on UTC+8 all year. */
export const REGIONAL_OFFSET = 8 * HOUR;

export interface Clock {
  now(): Date;
}

/** ISO 8601 allows year 0000, and an offset can move a timestamp past 9999. PostgreSQL and partners reject both. */
const hasSupportedYear = (text: string) => {
  const year = new Date(text).getUTCFullYear();
  return year >= 1000 && year <= 9999;
};

/** A regional calendar day, as `2027-01-07`. */
export const localDate = z.iso.date().refine(hasSupportedYear);
export type LocalDate = z.infer<typeof localDate>;

/** An ISO 8601 timestamp. */
export const instant = z.iso.datetime({offset: true}).refine(hasSupportedYear);

export const addMilliseconds = (moment: Date, milliseconds: number): Date =>
  new Date(moment.getTime() + milliseconds);

export const subtractMilliseconds = (
  moment: Date,
  milliseconds: number,
): Date => addMilliseconds(moment, -milliseconds);

export const toRegionalDate = (moment: Date): LocalDate =>
  addMilliseconds(moment, REGIONAL_OFFSET).toISOString().slice(0, 10);

export const parseRegionalTime = (date: LocalDate, time: string): Date =>
  new Date(`${date}T${time}:00+08:00`);

export const addDays = (date: LocalDate, days: number): LocalDate =>
  toRegionalDate(addMilliseconds(parseRegionalTime(date, '00:00'), days * DAY));

export const startOfRegionalDay = (moment: Date): Date =>
  parseRegionalTime(toRegionalDate(moment), '00:00');

export const endOfRegionalDay = (moment: Date): Date =>
  addMilliseconds(startOfRegionalDay(moment), DAY);

export const getSecondsUntil = (moment: Date, now: Date): number =>
  Math.max(0, Math.ceil((moment.getTime() - now.getTime()) / SECOND));
