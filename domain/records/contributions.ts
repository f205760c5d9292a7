import {toRegionalDate} from '../time';
import {fromMonthIndex, toMonthIndex, type YearMonth} from './months';
import type {InsuranceRecord} from './schemas';
import {sumAmountsBy} from './totals';

/** A month's payment can be posted until the end of the following month. */
const POSTING_DELAY_MONTHS = 2;

export interface ContributionGap {
  firstMonth: YearMonth;
  lastMonth: YearMonth;
  monthCount: number;
}

export interface ContributionSummary {
  paidMonthCount: number;
  /** The length of the unbroken run that ends at `lastPaidMonth`. */
  consecutiveMonthCount: number;
  lastPaidMonth?: YearMonth;
  /** Unpaid runs between two paid months, newest first. */
  gaps: ContributionGap[];
}

type Contribution = Pick<InsuranceRecord, 'month' | 'amountFen'>;

/** Newest first. A fully reversed month is unpaid; a waived month (a zero row) is paid. */
const listPaidMonths = (rows: readonly Contribution[]): YearMonth[] => {
  const monthsWithReversal = new Set(
    rows.filter(({amountFen}) => amountFen < 0).map(({month}) => month),
  );
  return [...sumAmountsBy(rows, ({month}) => month)]
    .filter(([month, netFen]) => netFen > 0 || !monthsWithReversal.has(month))
    .map(([month]) => month)
    .sort()
    .reverse();
};

/** `rows` must all be of one insurance kind, in any order. */
export const summarizeContributions = (
  rows: readonly Contribution[],
): ContributionSummary => {
  const paidMonths = listPaidMonths(rows);
  const gaps = paidMonths
    .map(toMonthIndex)
    .flatMap((laterIndex, position, monthIndexes) => {
      const earlierIndex = monthIndexes[position + 1];
      if (earlierIndex === undefined || earlierIndex === laterIndex - 1) {
        return [];
      }
      return {
        firstMonth: fromMonthIndex(earlierIndex + 1),
        lastMonth: fromMonthIndex(laterIndex - 1),
        monthCount: laterIndex - earlierIndex - 1,
      };
    });
  const [latestGap] = gaps;
  return {
    paidMonthCount: paidMonths.length,
    consecutiveMonthCount: paidMonths.filter(
      month => !latestGap || month > latestGap.lastMonth,
    ).length,
    lastPaidMonth: paidMonths[0],
    gaps,
  };
};

/** Whether a payment after `lastPaidMonth` would already have been posted at `asOf`. */
export const havePaymentsStopped = (
  lastPaidMonth: YearMonth,
  asOf: string,
): boolean =>
  toMonthIndex(toRegionalDate(new Date(asOf))) - toMonthIndex(lastPaidMonth) >
  POSTING_DELAY_MONTHS;
