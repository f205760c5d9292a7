import {setTimeout as sleep} from 'node:timers/promises';
import {formatMoney} from '../../domain/money';
import {localDate, MINUTE, type LocalDate} from '../../domain/time';
import type {Command} from '../cli/command';
import {withDatabase} from '../cli/withDatabase';
import type {Db} from '../db/connect';
import {DISCREPANCY_DESCRIPTIONS} from './discrepancies';
import {
  queryDiscrepancies,
  queryReconciliations,
  RECONCILE_JOB,
  type DiscrepancyRow,
  type ReconciliationRow,
} from './reconciliationRows';

const COMPLETION_TIMEOUT = 2 * MINUTE;
const POLL_INTERVAL_MS = 200;

const formatSummary = (row: ReconciliationRow) =>
  row.completed_at
    ? `${row.statement_date}: charged ${formatMoney(row.charged_fen)}, refunded ${formatMoney(row.refunded_fen)}`
    : `${row.statement_date}: not reconciled yet`;

const formatDiscrepancy = (row: DiscrepancyRow) =>
  `  ${row.is_repaired ? 'repaired' : 'UNRESOLVED'} ${row.kind} ${row.order_no}: ` +
  `${DISCREPANCY_DESCRIPTIONS[row.kind]} (bank ${formatMoney(row.bank_fen)}, ledger ${formatMoney(row.ledger_fen)})`;

/** Prints the report of each date. Throws if any date is incomplete or has an unresolved discrepancy. */
const printReports = async (db: Db, dates: LocalDate[]) => {
  const reconciliations = await queryReconciliations(db)
    .whereIn('statement_date', dates)
    .orderBy('statement_date');
  const unbalancedDates: LocalDate[] = [];
  for (const reconciliation of reconciliations) {
    const discrepancies = await queryDiscrepancies(db)
      .where({statement_date: reconciliation.statement_date})
      .orderBy(['is_repaired', 'kind', 'order_no']);
    console.log(
      [
        formatSummary(reconciliation),
        ...discrepancies.map(formatDiscrepancy),
      ].join('\n'),
    );
    if (
      !reconciliation.completed_at ||
      discrepancies.some(row => !row.is_repaired)
    ) {
      unbalancedDates.push(reconciliation.statement_date);
    }
  }
  if (unbalancedDates.length > 0) {
    throw new Error(`Unbalanced statements: ${unbalancedDates.join(', ')}`);
  }
};

/** Validates a date argument. Without one, returns the latest statement date that the server has scheduled. */
const resolveStatementDate = async (db: Db, argument: string | undefined) => {
  if (argument !== undefined && !localDate.safeParse(argument).success) {
    throw new Error(
      `DATE must be a date as YYYY-MM-DD, received "${argument}"`,
    );
  }
  const latest = await queryReconciliations(db)
    .orderBy('statement_date', 'desc')
    .first('statement_date');
  if (!latest) {
    throw new Error('The server has not scheduled a reconciliation yet');
  }
  if (argument && argument > latest.statement_date) {
    throw new Error(
      `The statement for ${argument} is not final. The latest is ${latest.statement_date}`,
    );
  }
  return argument ?? latest.statement_date;
};

/** A server process runs the job, because repairs need every area's `onPaid` callback. */
const runReconciliation = async (db: Db, date: LocalDate) => {
  await db.transaction(async trx => {
    await queryReconciliations(trx)
      .insert({statement_date: date, completed_at: null})
      .onConflict('statement_date')
      .merge();
    await trx.raw('select enqueue_job(?, ?)', [RECONCILE_JOB, date]);
  });

  const deadline = Date.now() + COMPLETION_TIMEOUT;
  const findJob = () =>
    db('pending_jobs').where({kind: RECONCILE_JOB, subject_id: date}).first();
  while (await findJob()) {
    if (Date.now() > deadline) {
      throw new Error(
        `${RECONCILE_JOB} ${date} timed out and stays queued. Check that a server is running, then run list-stuck-jobs`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
};

const listUnbalancedDates = (db: Db): Promise<LocalDate[]> =>
  queryReconciliations(db)
    .whereNull('completed_at')
    .orWhereIn(
      'statement_date',
      queryDiscrepancies(db)
        .where({is_repaired: false})
        .select('statement_date'),
    )
    .pluck('statement_date');

export const paymentCommands: Record<string, Command> = {
  reconcile: {
    usage: '[DATE]',
    summary:
      'Reconcile one day (default: the latest) with the bank’s statement again and print its report',
    run: ([argument]) =>
      withDatabase(async db => {
        const date = await resolveStatementDate(db, argument);
        await runReconciliation(db, date);
        await printReports(db, [date]);
      }),
  },

  'show-reconciliation': {
    usage: '[DATE]',
    summary:
      'Print the report for one day, or for the latest day and every unbalanced day',
    run: ([argument]) =>
      withDatabase(async db => {
        const date = await resolveStatementDate(db, argument);
        if (
          !(await queryReconciliations(db)
            .where({statement_date: date})
            .first())
        ) {
          throw new Error(`${date} has no report. Run: reconcile ${date}`);
        }
        const otherDates = argument ? [] : await listUnbalancedDates(db);
        await printReports(db, [date, ...otherDates]);
      }),
  },

  'resolve-discrepancy': {
    usage: 'ORDER_NO',
    summary:
      'Mark the discrepancies of an order as repaired, after settling them with the bank',
    run: ([orderNo = '']) =>
      withDatabase(async db => {
        const rowCount = await queryDiscrepancies(db)
          .where({order_no: orderNo, is_repaired: false})
          .update({is_repaired: true});
        if (rowCount === 0) {
          throw new Error(
            `ORDER_NO "${orderNo}" has no unresolved discrepancy`,
          );
        }
        console.log(`Discrepancies marked as repaired: ${rowCount}`);
      }),
  },
};
