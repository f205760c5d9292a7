import type {Wording} from '../domain/language';
import {tooManyTries} from '../domain/refusal';
import {after, HOUR, secondsUntil} from '../domain/time';
import type {Core} from './core';
import {statement} from './db/statements';

export interface Allowance {
  name: string;
  most: number;
  period: number;
  /** Names the limit. */
  reason: Wording;
}

const spendOne = statement<
  {spent: number; resets_at: Date},
  {key: Buffer; now: Date; resetsAt: Date}
>(`
  insert into allowances as old values (:key, 1, :resetsAt)
  on conflict (key) do update set
    spent = case when old.resets_at > :now then old.spent + 1 else 1 end,
    resets_at = case when old.resets_at > :now then old.resets_at else excluded.resets_at end
  returning spent, resets_at`);

/** Rate limits, counted in the database by the server's clock so that all processes agree. */
export const createAllowances = ({db, clock, vault, jobs}: Core) => {
  jobs.every(HOUR, 'purge_allowances', () =>
    db('allowances').where('resets_at', '<', clock.now()).delete(),
  );

  return {
    /** Spent before the attempt, so that attempts made at once can't slip past the limit. */
    async spend({name, most, period, reason}: Allowance, spender: string) {
      const now = clock.now();
      const [count] = await spendOne(db, {
        key: vault.fingerprint(name, spender),
        now,
        resetsAt: after(now, period),
      });
      if (count && count.spent > most) {
        throw tooManyTries(reason, secondsUntil(count.resets_at, now));
      }
    },

    /** Runs a guess that counts only when it is wrong. An outage is not a wrong guess. */
    async guess(
      allowance: Allowance,
      spender: string,
      isRight: () => Promise<boolean>,
    ): Promise<boolean> {
      await this.spend(allowance, spender);
      let wrong = false;
      try {
        wrong = !(await isRight());
        return !wrong;
      } finally {
        if (!wrong) {
          await db('allowances')
            .where({key: vault.fingerprint(allowance.name, spender)})
            .decrement('spent');
        }
      }
    },
  };
};

export type Allowances = ReturnType<typeof createAllowances>;
