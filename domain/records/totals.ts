import {REGIONAL_OFFSET} from '../time';
import {fromMonthIndex, getYear, type YearMonth} from './months';
import type {FundDeposit, MedicalSpend, VehicleViolations} from './schemas';

export const sumAmountsBy = <Row extends {amountFen: number}, Key>(
  rows: readonly Row[],
  getKey: (row: Row) => Key,
): Map<Key, number> => {
  const totals = new Map<Key, number>();
  for (const row of rows) {
    const key = getKey(row);
    totals.set(key, (totals.get(key) ?? 0) + row.amountFen);
  }
  return totals;
};

export const sumAmountsByYear = (
  rows: readonly {month: YearMonth; amountFen: number}[],
) => sumAmountsBy(rows, ({month}) => getYear(month));

/** Runs for thousands of entries when the screen opens, so it avoids the slower `toISOString`. */
export const getSpendMonth = ({date}: MedicalSpend): YearMonth => {
  const regionalTime = new Date(Date.parse(date) + REGIONAL_OFFSET);
  return fromMonthIndex(
    regionalTime.getUTCFullYear() * 12 + regionalTime.getUTCMonth(),
  );
};

/** Refunded entries are excluded, so a month that has only those is absent. */
export const sumSpendingByMonth = (spends: readonly MedicalSpend[]) =>
  sumAmountsBy(
    spends.filter(({refunded}) => !refunded),
    getSpendMonth,
  );

/** The net deposit for each of the twelve months of `year`. */
export const sumDepositsForYear = (
  deposits: readonly FundDeposit[],
  year: number,
): FundDeposit[] => {
  const totals = sumAmountsBy(deposits, ({month}) => month);
  return Array.from({length: 12}, (_, monthOffset) => {
    const month = fromMonthIndex(year * 12 + monthOffset);
    return {month, amountFen: totals.get(month) ?? 0};
  });
};

export const sumUnhandledViolations = (
  vehicles: readonly VehicleViolations[],
) => {
  const unhandled = vehicles
    .flatMap(({violations}) => violations ?? [])
    .filter(({handled}) => !handled);
  return {
    count: unhandled.length,
    fineFen: unhandled.reduce((sum, {fineFen}) => sum + fineFen, 0),
    points: unhandled.reduce((sum, {points}) => sum + points, 0),
  };
};
