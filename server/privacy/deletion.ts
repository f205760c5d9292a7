import type {LocalizedText} from '../../domain/language';
import {requireNoDeletionBlockers} from '../../domain/privacy/rules';
import {lockUser, queryUsers} from '../account/rows';
import type {Resident} from '../account/sessions';
import type {Db} from '../db/connect';
import type {Services} from '../services';
import type {PersonalDataHandler} from './privacy';

export const findDeletionBlockers = async (
  db: Db,
  handlers: PersonalDataHandler[],
  resident: Resident,
): Promise<LocalizedText[]> => {
  const blockers = [];
  for (const handler of handlers) {
    const blocker = await handler.findDeletionBlocker?.(db, resident);
    if (blocker) {
      blockers.push(blocker);
    }
  }
  return blockers;
};

export const deleteAccount = (
  {db, privacy: {handlers}}: Services,
  resident: Resident,
) =>
  db.transaction(async trx => {
    // The lock blocks inserts that reference the user, so no blocker can appear after the check.
    await lockUser(trx, {id: resident.id});
    requireNoDeletionBlockers(
      await findDeletionBlockers(trx, handlers, resident),
    );
    for (const handler of handlers) {
      await handler.erase?.(trx, resident);
    }
    await trx('idempotency_keys').where({user_id: resident.id}).delete();
    await queryUsers(trx).where({id: resident.id}).delete();
  });
