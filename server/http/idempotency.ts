import {setTimeout as sleep} from 'node:timers/promises';
import {subtractMilliseconds, DAY, HOUR, SECOND} from '../../domain/time';
import type {CoreServices} from '../services';
import {prepareStatement} from '../db/statements';

/** A claim this old belongs to a process that died. */
const ABANDONED_AFTER = 20 * SECOND;

const claim = prepareStatement<
  object,
  {requestId: string; userId: string; now: Date; abandoned: Date}
>(`
  insert into idempotency_keys as old values (:requestId, :userId, :now)
  on conflict (request_id) do update set claimed_at = excluded.claimed_at
  where old.response_encrypted is null and old.claimed_at < :abandoned
  returning true`);

/** Gives each repeat of a request its first successful answer. */
export const createIdempotencyStore = ({
  db,
  clock,
  vault,
  jobs,
}: CoreServices) => {
  jobs.definePeriodic(HOUR, 'purge_idempotency_keys', () =>
    db('idempotency_keys')
      .where('claimed_at', '<', subtractMilliseconds(clock.now(), DAY))
      .delete(),
  );

  return {
    async once(
      requestId: string,
      userId: string,
      answer: () => Promise<unknown>,
    ): Promise<unknown> {
      const row = () => db('idempotency_keys').where({request_id: requestId});
      const claimed = async () => {
        const now = clock.now();
        const abandoned = subtractMilliseconds(now, ABANDONED_AFTER);
        return (await claim(db, {requestId, userId, now, abandoned})).length;
      };

      while (!(await claimed())) {
        const first = await row().first('response_encrypted');
        if (first?.response_encrypted) {
          return JSON.parse(vault.decrypt(first.response_encrypted));
        }
        await sleep(50);
      }

      const reply = await answer().catch(async error => {
        await row().delete();
        throw error;
      });
      await row().update({
        response_encrypted: vault.encrypt(JSON.stringify(reply ?? null)),
      });
      return reply;
    },
  };
};

export type IdempotencyStore = ReturnType<typeof createIdempotencyStore>;
