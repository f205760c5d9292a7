import type {LocalizedText} from '../domain/language';
import {createRateLimitError} from '../domain/errors';
import {addMilliseconds, HOUR, getSecondsUntil} from '../domain/time';
import type {CoreServices} from './services';
import {prepareStatement} from './db/statements';

export interface RateLimit {
  name: string;
  max: number;
  period: number;
  /** Names the limit. */
  reason: LocalizedText;
}

const incrementCounter = prepareStatement<
  {request_count: number; resets_at: Date},
  {key: Buffer; now: Date; resetsAt: Date}
>(`
  insert into rate_limits as old values (:key, 1, :resetsAt)
  on conflict (key) do update set
    request_count = case when old.resets_at > :now then old.request_count + 1 else 1 end,
    resets_at = case when old.resets_at > :now then old.resets_at else excluded.resets_at end
  returning request_count, resets_at`);

/** Rate limits, counted in the database by the server's clock so that all processes agree. */
export const createRateLimiter = ({db, clock, vault, jobs}: CoreServices) => {
  jobs.definePeriodic(HOUR, 'purge_rate_limits', () =>
    db('rate_limits').where('resets_at', '<', clock.now()).delete(),
  );

  return {
    /** Spent before the attempt, so that attempts made at once can't slip past the limit. */
    async consume({name, max, period, reason}: RateLimit, subjectKey: string) {
      const now = clock.now();
      const [count] = await incrementCounter(db, {
        key: vault.computeHmac(name, subjectKey),
        now,
        resetsAt: addMilliseconds(now, period),
      });
      if (count && count.request_count > max) {
        throw createRateLimitError(
          reason,
          getSecondsUntil(count.resets_at, now),
        );
      }
    },

    /** Runs a guess that counts only when it is wrong. An outage is not a wrong guess. */
    async consumeOnFailure(
      allowance: RateLimit,
      subjectKey: string,
      attempt: () => Promise<boolean>,
    ): Promise<boolean> {
      await this.consume(allowance, subjectKey);
      let wrong = false;
      try {
        wrong = !(await attempt());
        return !wrong;
      } finally {
        if (!wrong) {
          await db('rate_limits')
            .where({key: vault.computeHmac(allowance.name, subjectKey)})
            .decrement('request_count');
        }
      }
    },
  };
};

export type RateLimiter = ReturnType<typeof createRateLimiter>;
