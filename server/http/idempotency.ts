import {setTimeout as sleep} from 'node:timers/promises';
import {createUnavailableError} from '../../domain/errors';
import {subtractMilliseconds, DAY, HOUR, SECOND} from '../../domain/time';
import {prepareStatement} from '../db/statements';
import type {CoreServices} from '../services';

/** An older claim without a response belongs to a process that crashed. */
const CLAIM_TIMEOUT = 20 * SECOND;
const RETENTION_PERIOD = DAY;
const MIN_POLL_INTERVAL = 25;
const MAX_POLL_INTERVAL = 500;

const insertClaim = prepareStatement<
  object,
  {requestId: string; userId: string | null; now: Date; expiredBefore: Date}
>(`
  insert into idempotency_keys as existing values (:requestId, :userId, :now)
  on conflict (request_id) do update set claimed_at = excluded.claimed_at
  where existing.response_encrypted is null and existing.claimed_at < :expiredBefore
  returning true`);

/** Gives each repeat of a request its first successful response. */
export const createIdempotencyStore = ({
  db,
  clock,
  vault,
  jobs,
  log,
}: CoreServices) => {
  jobs.definePeriodic(HOUR, 'purge_idempotency_keys', () =>
    db('idempotency_keys')
      .where(
        'claimed_at',
        '<',
        subtractMilliseconds(clock.now(), RETENTION_PERIOD),
      )
      .delete(),
  );

  const tryClaim = async (requestId: string, userId: string | null) => {
    const now = clock.now();
    const expiredBefore = subtractMilliseconds(now, CLAIM_TIMEOUT);
    const rows = await insertClaim(db, {requestId, userId, now, expiredBefore});
    return rows.length > 0;
  };

  // The caller needs the handler's outcome, not the outcome of recording it.
  const logWriteFailure = (error: unknown) =>
    log.warn({error}, 'idempotency key was not updated');

  return {
    /** `userId` is null for a partner's message. */
    async runOnce(
      requestId: string,
      userId: string | null,
      handle: () => Promise<unknown>,
      isClientConnected = () => true,
    ): Promise<unknown> {
      const queryKey = () =>
        db('idempotency_keys').where({request_id: requestId});
      const queryClaim = () => queryKey().whereNull('response_encrypted');

      let pollInterval = MIN_POLL_INTERVAL;
      while (!(await tryClaim(requestId, userId))) {
        const stored = await queryKey().first('response_encrypted');
        if (stored?.response_encrypted) {
          return JSON.parse(vault.decrypt(stored.response_encrypted));
        }
        await sleep(pollInterval);
        // Running an abandoned request later could overwrite what its client has sent since.
        if (!isClientConnected()) {
          throw createUnavailableError();
        }
        pollInterval = Math.min(2 * pollInterval, MAX_POLL_INTERVAL);
      }

      const response = await handle().catch(async error => {
        await queryClaim().delete().catch(logWriteFailure);
        throw error;
      });
      await queryClaim()
        .update({
          response_encrypted: vault.encrypt(JSON.stringify(response ?? null)),
        })
        .catch(logWriteFailure);
      return response;
    },
  };
};

export type IdempotencyStore = ReturnType<typeof createIdempotencyStore>;
