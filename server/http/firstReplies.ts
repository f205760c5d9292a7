import {setTimeout as sleep} from 'node:timers/promises';
import {before, DAY, HOUR, SECOND} from '../../domain/time';
import type {Core} from '../core';
import {statement} from '../db/statements';

/** A claim this old belongs to a process that died. */
const ABANDONED_AFTER = 20 * SECOND;

const claim = statement<
  object,
  {requestId: string; userId: string; now: Date; abandoned: Date}
>(`
  insert into first_replies as old values (:requestId, :userId, :now)
  on conflict (request_id) do update set claimed_at = excluded.claimed_at
  where old.reply_sealed is null and old.claimed_at < :abandoned
  returning true`);

/** Gives each repeat of a request its first successful answer. */
export const createFirstReplies = ({db, clock, vault, jobs}: Core) => {
  jobs.every(HOUR, 'purge_first_replies', () =>
    db('first_replies')
      .where('claimed_at', '<', before(clock.now(), DAY))
      .delete(),
  );

  return {
    async once(
      requestId: string,
      userId: string,
      answer: () => Promise<unknown>,
    ): Promise<unknown> {
      const row = () => db('first_replies').where({request_id: requestId});
      const claimed = async () => {
        const now = clock.now();
        const abandoned = before(now, ABANDONED_AFTER);
        return (await claim(db, {requestId, userId, now, abandoned})).length;
      };

      while (!(await claimed())) {
        const first = await row().first('reply_sealed');
        if (first?.reply_sealed) {
          return JSON.parse(vault.open(first.reply_sealed));
        }
        await sleep(50);
      }

      const reply = await answer().catch(async error => {
        await row().delete();
        throw error;
      });
      await row().update({
        reply_sealed: vault.seal(JSON.stringify(reply ?? null)),
      });
      return reply;
    },
  };
};

export type FirstReplies = ReturnType<typeof createFirstReplies>;
