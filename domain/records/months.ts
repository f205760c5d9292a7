import {z} from 'zod';

/** A calendar month, as `2027-01`. */
export const yearMonth = z.string().regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/);
export type YearMonth = z.infer<typeof yearMonth>;

export const getYear = (month: YearMonth): number => Number(month.slice(0, 4));

/** Consecutive months have consecutive indexes. Also accepts a `LocalDate`. */
export const toMonthIndex = (month: YearMonth): number =>
  getYear(month) * 12 + Number(month.slice(5, 7)) - 1;

export const fromMonthIndex = (index: number): YearMonth =>
  `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
