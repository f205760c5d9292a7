import {
  requireUnlocked,
  type CheckFailure,
} from '../../domain/account/checkRules';
import {DAY, HOUR, subtractMilliseconds} from '../../domain/time';
import type {Db} from '../db/connect';
import type {CoreServices} from '../services';
import {hashPhone, queryChecks, type CheckRow} from './rows';

/** The day in which failures add up, plus the 24-hour lock. */
const FAILURE_RETENTION = 2 * DAY;

/** Failures are stored by phone hash, not by user, so deleting the account does not reset the lock. */
export const createVerificationLock = ({
  db,
  clock,
  vault,
  jobs,
}: CoreServices) => {
  jobs.definePeriodic(HOUR, 'purge_verification_failures', () =>
    db('verification_failures')
      .where(
        'failed_at',
        '<',
        subtractMilliseconds(clock.now(), FAILURE_RETENTION),
      )
      .delete(),
  );

  return {
    async failCheck(
      trx: Db,
      check: CheckRow,
      failure: CheckFailure,
      failedAt: Date,
    ) {
      await queryChecks(trx)
        .where({id: check.id})
        .update({state: 'failed', failure});
      // A failed check fails again if the counter passes it and the owner then refuses the move.
      await trx('verification_failures')
        .insert({
          check_id: check.id,
          phone_hash: check.phone_hash,
          failed_at: failedAt,
        })
        .onConflict('check_id')
        .ignore();
    },

    async requireUnlocked(phone: string) {
      const failureTimes: Date[] = await db('verification_failures')
        .where({phone_hash: hashPhone(vault, phone)})
        .pluck('failed_at');
      requireUnlocked(failureTimes, clock.now());
    },
  };
};

export type VerificationLock = ReturnType<typeof createVerificationLock>;
