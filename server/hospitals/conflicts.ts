import pg from 'pg';
import type {Db} from '../db/connect';
import {isConstraintViolation} from '../db/statements';

const DEADLOCK_DETECTED = '40P01';

/** An attempt conflicts only with a write that succeeded, and one patient has few of those. */
const MAX_ATTEMPTS = 8;

/** The state changed between validation and the write. */
export class WriteConflictError extends Error {}

export const isWriteConflict = (error: unknown): boolean =>
  error instanceof WriteConflictError ||
  (error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED) ||
  isConstraintViolation(
    error,
    'one_per_seat',
    'one_per_department_and_day',
    'appointments_pkey',
    'appointments_patient_id_fkey',
    'waitlist_entries_patient_id_fkey',
  );

/**
 * Transactions lock appointments before slots, and slots in id order. A wait on a unique index can
 * still invert that order, so a deadlock is retried like any other write conflict.
 */
export const runTransactionWithRetry = async <Result>(
  db: Db,
  operation: (trx: Db) => Promise<Result>,
): Promise<Result> => {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await db.transaction(operation);
    } catch (error) {
      if (!isWriteConflict(error) || attemptCount === MAX_ATTEMPTS) {
        throw error;
      }
    }
  }
};
