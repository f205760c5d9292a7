import type {LocalDate} from '../../domain/time';
import type {Db} from '../db/connect';
import type {DiscrepancyKind} from './discrepancies';

export const RECONCILE_JOB = 'reconcile_statement';

export interface ReconciliationRow {
  statement_date: LocalDate;
  /** Null while the job is queued or failing. */
  completed_at: Date | null;
  charged_fen: number;
  refunded_fen: number;
}

export interface DiscrepancyRow {
  statement_date: LocalDate;
  order_no: string;
  kind: DiscrepancyKind;
  bank_fen: number;
  ledger_fen: number;
  is_repaired: boolean;
}

export const queryReconciliations = (db: Db) =>
  db<ReconciliationRow>('reconciliations');

export const queryDiscrepancies = (db: Db) =>
  db<DiscrepancyRow>('reconciliation_discrepancies');

/** Keeps existing rows, so a discrepancy that an operator resolved stays resolved. */
export const saveDiscrepancies = (db: Db, rows: DiscrepancyRow[]) =>
  db.raw(
    `insert into reconciliation_discrepancies
     select * from json_populate_recordset(cast(null as reconciliation_discrepancies), ?)
     on conflict do nothing`,
    [JSON.stringify(rows)],
  );
