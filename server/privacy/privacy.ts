import type {Language, LocalizedText} from '../../domain/language';
import type {AccessKind, ConsentKind} from '../../domain/privacy/schemas';
import type {Resident} from '../account/sessions';
import type {Db} from '../db/connect';
import type {CoreServices} from '../services';
import {queryAccessLog, queryConsents} from './rows';

/** Implements a resident's privacy rights for the data of one area. */
export interface PersonalDataHandler {
  /** Returns named sections to merge into the resident's export. */
  export(resident: Resident, language: Language): Promise<object>;
  /** Returns the reason why the account cannot be deleted yet, if there is one. */
  findDeletionBlocker?(
    trx: Db,
    resident: Resident,
  ): Promise<LocalizedText | undefined>;
  /** Erases the data that deleting the `users` row does not cascade to. */
  erase?(trx: Db, resident: Resident): Promise<void>;
  /** Stops the processing that depended on the consent, in the transaction that withdraws it. */
  onConsentWithdrawn?(
    trx: Db,
    resident: Resident,
    kind: ConsentKind,
  ): Promise<void>;
}

const queryActiveConsents = (trx: Db, userId: string) =>
  queryConsents(trx).where({user_id: userId, withdrawn_at: null});

/**
 * Updates `users.withdrawn_consents`, which each request reads with its session.
 * The row lock also serialises consent changes for one user.
 */
const setConsentWithdrawn = (
  trx: Db,
  userId: string,
  kind: ConsentKind,
  isWithdrawn: boolean,
) =>
  trx('users')
    .where({id: userId})
    .update({
      withdrawn_consents: trx.raw(
        'array_cat(array_remove(withdrawn_consents, ?), ?)',
        [kind, isWithdrawn ? [kind] : []],
      ),
    });

export const createPrivacy = ({clock, vault}: CoreServices) => {
  const handlers: PersonalDataHandler[] = [];

  const recordConsent = async (trx: Db, userId: string, kind: ConsentKind) => {
    await setConsentWithdrawn(trx, userId, kind, false);
    await queryConsents(trx).insert({
      user_id: userId,
      kind,
      given_at: clock.now(),
    });
  };

  return {
    handlers,
    recordConsent,

    registerHandler(handler: PersonalDataHandler) {
      handlers.push(handler);
    },

    /** Records the consent unless it is already active. */
    async ensureConsent(trx: Db, userId: string, kind: ConsentKind) {
      if (!(await queryActiveConsents(trx, userId).where({kind}).first())) {
        await recordConsent(trx, userId, kind);
      }
    },

    async withdrawConsent(trx: Db, resident: Resident, kind: ConsentKind) {
      await setConsentWithdrawn(trx, resident.id, kind, true);
      await queryActiveConsents(trx, resident.id)
        .where({kind})
        .update({withdrawn_at: clock.now()});
      for (const handler of handlers) {
        await handler.onConsentWithdrawn?.(trx, resident, kind);
      }
    },

    async logAccess(
      trx: Db,
      userId: string,
      kind: AccessKind,
      description: LocalizedText,
    ) {
      await queryAccessLog(trx).insert({
        user_id: userId,
        kind,
        description,
        at: clock.now(),
      });
    },

    /** Deletes the stored idempotent responses of `userIds` that contain a deleted person's `name`. */
    async eraseStoredResponses(trx: Db, userIds: string[], name: string) {
      const rows: {request_id: string; response_encrypted: Buffer}[] =
        await trx('idempotency_keys')
          .whereIn('user_id', userIds)
          .whereNotNull('response_encrypted');
      const requestIds = rows
        .filter(row => vault.decrypt(row.response_encrypted).includes(name))
        .map(row => row.request_id);
      await trx('idempotency_keys').whereIn('request_id', requestIds).delete();
    },

    /** Moves consents and access log entries when one account is merged into another. */
    async transferHistory(trx: Db, sourceUserId: string, targetUserId: string) {
      for (const {kind} of await queryActiveConsents(trx, sourceUserId)) {
        await setConsentWithdrawn(trx, targetUserId, kind, false);
      }
      for (const table of ['consents', 'access_log']) {
        await trx(table)
          .where({user_id: sourceUserId})
          .update({user_id: targetUserId});
      }
    },
  };
};

export type Privacy = ReturnType<typeof createPrivacy>;
