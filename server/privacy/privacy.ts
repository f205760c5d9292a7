import type {Language, Wording} from '../../domain/language';
import type {AccessKind, ConsentKind} from '../../domain/privacy/schemas';
import type {Resident} from '../account/sessions';
import type {Core} from '../core';
import type {Db} from '../db/connect';

/** How one area honours a resident's rights over the data that it keeps. */
export interface DataKeeper {
  /** Readable sections for the resident's export. */
  export(resident: Resident, language: Language): Promise<object>;
  /** Why the account cannot be deleted yet, if so. */
  unfinished?(trx: Db, resident: Resident): Promise<Wording | undefined>;
  /** Erases whatever does not go with the `users` row. */
  erase?(trx: Db, resident: Resident): Promise<void>;
}

export const createPrivacy = ({clock}: Core) => {
  const keepers: DataKeeper[] = [];

  return {
    keepers,

    addKeeper(keeper: DataKeeper) {
      keepers.push(keeper);
    },

    async recordConsent(trx: Db, userId: string, kind: ConsentKind) {
      await trx('consents').insert({
        user_id: userId,
        kind,
        given_at: clock.now(),
      });
    },

    async logAccess(
      trx: Db,
      userId: string,
      kind: AccessKind,
      description: Wording,
    ) {
      await trx('access_log').insert({
        user_id: userId,
        kind,
        description,
        at: clock.now(),
      });
    },

    /** When one account is folded into another, its consents and log go along. */
    async carryOver(trx: Db, fromUserId: string, toUserId: string) {
      for (const table of ['consents', 'access_log']) {
        await trx(table).where({user_id: fromUserId}).update({user_id: toUserId});
      }
    },
  };
};

export type Privacy = ReturnType<typeof createPrivacy>;
