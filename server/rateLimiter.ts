import {createRateLimitError} from '../domain/errors';
import type {LocalizedText} from '../domain/language';
import {addMilliseconds, HOUR, getSecondsUntil} from '../domain/time';
import {prepareStatement} from './db/statements';
import type {CoreServices} from './services';

export interface RateLimit {
  name: string;
  max: number;
  period: number;
  /** The message of the 429 response. It names the limit. */
  reason: LocalizedText;
}

const incrementCounter = prepareStatement<
  {request_count: number; resets_at: Date},
  {key: Buffer; now: Date; resetsAt: Date}
>(`
  insert into rate_limits as existing values (:key, 1, :resetsAt)
  on conflict (key) do update set
    request_count = case when existing.resets_at > :now then existing.request_count + 1 else 1 end,
    resets_at = case when existing.resets_at > :now then existing.resets_at else excluded.resets_at end
  returning request_count, resets_at`);

/** Fixed-window rate limits, counted in the database by the server's clock so that all processes agree. */
export const createRateLimiter = ({db, clock, vault, jobs}: CoreServices) => {
  jobs.definePeriodic(HOUR, 'purge_rate_limits', () =>
    db('rate_limits').where('resets_at', '<', clock.now()).delete(),
  );

  /** Call it before the attempt, so that concurrent attempts cannot exceed the limit. */
  const consume = async (
    {name, max, period, reason}: RateLimit,
    subjectKey: string,
  ) => {
    const now = clock.now();
    const [counter] = await incrementCounter(db, {
      key: vault.computeHmac(name, subjectKey),
      now,
      resetsAt: addMilliseconds(now, period),
    });
    if (counter && counter.request_count > max) {
      throw createRateLimitError(
        reason,
        getSecondsUntil(counter.resets_at, now),
      );
    }
  };

  /** Counts only if `attempt` returns false: not if it throws, and not if the limit rejects it. */
  const consumeOnFailure = async (
    limit: RateLimit,
    subjectKey: string,
    attempt: () => Promise<boolean>,
  ): Promise<boolean> => {
    let hasFailed = false;
    try {
      await consume(limit, subjectKey);
      hasFailed = !(await attempt());
      return !hasFailed;
    } finally {
      if (!hasFailed) {
        await db('rate_limits')
          .where({key: vault.computeHmac(limit.name, subjectKey)})
          .where('request_count', '>', 0)
          .decrement('request_count');
      }
    }
  };

  return {consume, consumeOnFailure};
};

export type RateLimiter = ReturnType<typeof createRateLimiter>;
