import type {Language, LocalizedText} from '../../domain/language';
import type {AccessKind, ConsentKind} from '../../domain/privacy/schemas';
import type {Resident} from '../account/sessions';
import type {CoreServices} from '../services';
import type {Db} from '../db/connect';

/** How one area honours a resident's rights over the data that it keeps. */
export interface PersonalDataHandler {
  /** Readable sections for the resident's export. */
  export(resident: Resident, language: Language): Promise<object>;
  /** Why the account cannot be deleted yet, if so. */
  findDeletionBlocker?(
    trx: Db,
    resident: Resident,
  ): Promise<LocalizedText | undefined>;
  /** Erases whatever does not go with the `users` row. */
  erase?(trx: Db, resident: Resident): Promise<void>;
}

export const createPrivacy = ({clock}: CoreServices) => {
  const handlers: PersonalDataHandler[] = [];

  return {
    handlers,

    registerHandler(handler: PersonalDataHandler) {
      handlers.push(handler);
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
      description: LocalizedText,
    ) {
      await trx('access_log').insert({
        user_id: userId,
        kind,
        description,
        at: clock.now(),
      });
    },

    /** When one account is folded into another, its consents and log go along. */
    async transferHistory(trx: Db, fromUserId: string, toUserId: string) {
      for (const table of ['consents', 'access_log']) {
        await trx(table)
          .where({user_id: fromUserId})
          .update({user_id: toUserId});
      }
    },
  };
};

export type Privacy = ReturnType<typeof createPrivacy>;
