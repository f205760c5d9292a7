import {rowId} from '../../domain/endpoint';
import {
  addDays,
  HOUR,
  MINUTE,
  parseRegionalTime,
  subtractMilliseconds,
  toRegionalDate,
  type LocalDate,
} from '../../domain/time';
import {prepareStatement} from '../db/statements';
import type {Services} from '../services';
import type {StatementEntry} from '../upstream/bank';
import {
  COMPARED_COLUMNS,
  findDiscrepancy,
  TIMESTAMP_COLUMNS,
  type DiscrepancyKind,
} from './discrepancies';
import type {Ledger} from './ledger';
import {
  queryDiscrepancies,
  queryReconciliations,
  RECONCILE_JOB,
  saveDiscrepancies,
  type DiscrepancyRow,
} from './reconciliationRows';
import type {Refunds} from './refunds';
import {queryPayments} from './rows';

/** The bank's statement for a day is final this long after the day ends. */
const STATEMENT_DELAY = 2 * HOUR;
const LEASE_DURATION = 10 * MINUTE;

/** The order numbers and total of the statement entries read so far, by entry kind. */
type StatementSummary = Record<
  StatementEntry['kind'],
  {orderNos: Set<string>; totalFen: number}
>;

// Continues from the last scheduled date, so days on which no server ran are not skipped.
const insertUnscheduledDates = prepareStatement<
  {statement_date: LocalDate},
  {lastDate: LocalDate}
>(`
  insert into reconciliations (statement_date)
  select generate_series(
    cast(coalesce(max(statement_date) + 1, cast(:lastDate as date)) as timestamp),
    cast(:lastDate as timestamp),
    interval '1 day')
  from reconciliations
  on conflict do nothing
  returning statement_date`);

/** Defines the daily job that compares the ledger with the bank's statement. */
export const scheduleReconciliation = (
  {db, clock, jobs, log, upstream}: Services,
  ledger: Ledger,
  refunds: Refunds,
) => {
  /** Returns false for the kinds that need an operator. */
  const repairDiscrepancy = async (
    kind: DiscrepancyKind,
    {orderNo, amountFen, postedAt}: StatementEntry,
  ) => {
    switch (kind) {
      case 'unrecorded_charge':
        await ledger.recordOrder({
          orderNo,
          amountFen,
          state: 'paid',
          paidAt: postedAt,
        });
        return true;
      case 'unrecorded_refund':
        await refunds.confirmRefund(orderNo, new Date(postedAt));
        return true;
      default:
        return false;
    }
  };

  const comparePage = async (
    date: LocalDate,
    entries: StatementEntry[],
    summary: StatementSummary,
  ) => {
    const paymentIds = entries
      .map(({orderNo}) => orderNo)
      .filter(orderNo => rowId.safeParse(orderNo).success);
    const payments = await queryPayments(db)
      .whereRaw('id = any (?)', [paymentIds])
      .select(...COMPARED_COLUMNS);
    const paymentsById = new Map(payments.map(row => [row.id, row]));

    for (const entry of entries) {
      const payment = paymentsById.get(entry.orderNo);
      const kindSummary = summary[entry.kind];
      const isRepeated = kindSummary.orderNos.has(entry.orderNo);
      kindSummary.orderNos.add(entry.orderNo);
      kindSummary.totalFen += entry.amountFen;

      const kind = findDiscrepancy(entry, payment, {date, isRepeated});
      if (kind) {
        const isRepaired = await repairDiscrepancy(kind, entry);
        await saveDiscrepancies(db, [
          {
            statement_date: date,
            order_no: entry.orderNo,
            kind,
            bank_fen: entry.amountFen,
            ledger_fen: payment?.amount_fen ?? 0,
            is_repaired: isRepaired,
          },
        ]);
      }
    }
  };

  const reportMissingEntries = async (
    date: LocalDate,
    entryKind: StatementEntry['kind'],
    summary: StatementSummary,
  ) => {
    const column = TIMESTAMP_COLUMNS[entryKind];
    const payments = await queryPayments(db)
      .where(column, '>=', parseRegionalTime(date, '00:00'))
      .where(column, '<', parseRegionalTime(addDays(date, 1), '00:00'))
      .select('id', 'amount_fen');
    const discrepancies = payments
      .filter(({id}) => !summary[entryKind].orderNos.has(id))
      .map((payment): DiscrepancyRow => ({
        statement_date: date,
        order_no: payment.id,
        kind: `missing_${entryKind}`,
        bank_fen: 0,
        ledger_fen: payment.amount_fen,
        is_repaired: false,
      }));
    await saveDiscrepancies(db, discrepancies);
  };

  const reconcileStatement = async (date: LocalDate) => {
    const selectUnresolved = () =>
      queryDiscrepancies(db).where({statement_date: date, is_repaired: false});
    const summary: StatementSummary = {
      charge: {orderNos: new Set(), totalFen: 0},
      refund: {orderNos: new Set(), totalFen: 0},
    };

    await selectUnresolved().delete();
    let cursor: string | undefined;
    do {
      const page = await upstream.bank.getStatement({date, cursor});
      await comparePage(date, page.entries, summary);
      cursor = page.nextCursor;
    } while (cursor);
    await reportMissingEntries(date, 'charge', summary);
    await reportMissingEntries(date, 'refund', summary);

    if (await selectUnresolved().first()) {
      log.error({date}, 'reconciliation found unresolved discrepancies');
    }
    await queryReconciliations(db).where({statement_date: date}).update({
      completed_at: clock.now(),
      charged_fen: summary.charge.totalFen,
      refunded_fen: summary.refund.totalFen,
    });
  };

  const reconcileJob = jobs.define(
    RECONCILE_JOB,
    reconcileStatement,
    LEASE_DURATION,
  );

  jobs.definePeriodic(HOUR, 'schedule_reconciliation', () =>
    db.transaction(async trx => {
      const lastDate = addDays(
        toRegionalDate(subtractMilliseconds(clock.now(), STATEMENT_DELAY)),
        -1,
      );
      const rows = await insertUnscheduledDates(trx, {lastDate});
      await reconcileJob.enqueue(
        trx,
        rows.map(row => row.statement_date),
      );
    }),
  );
};
