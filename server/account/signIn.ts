import {DORMANCY_PERIOD} from '../../domain/account/rules';
import {requireFound} from '../../domain/errors';
import type {Language} from '../../domain/language';
import {ACCESS_DESCRIPTIONS} from '../../domain/privacy/accessDescriptions';
import {subtractMilliseconds} from '../../domain/time';
import type {Db} from '../db/connect';
import type {Services} from '../services';
import {hashPhone, queryUsers} from './rows';
import type {Sessions} from './sessions';

export const createSignIn = (
  {db, clock, vault, privacy}: Services,
  sessions: Sessions,
) => {
  /** `phone` may have been reissued, so its dormant account needs a new identity check. */
  const detachDormantAccount = async (trx: Db, phone: string, now: Date) => {
    const dormantUser = await queryUsers(trx)
      .where({phone})
      .where('signed_in_at', '<', subtractMilliseconds(now, DORMANCY_PERIOD))
      .forUpdate()
      .first();
    if (dormantUser?.verified_at) {
      await queryUsers(trx)
        .where({id: dormantUser.id})
        .update({phone: null, dormant_phone_hash: hashPhone(vault, phone)});
    } else if (dormantUser) {
      await queryUsers(trx).where({id: dormantUser.id}).delete();
    }
  };

  /** Creates a session, and the account on first use. The caller must have authenticated `phone`. */
  return (phone: string, language: Language) =>
    db.transaction(async trx => {
      const now = clock.now();
      await detachDormantAccount(trx, phone, now);
      const [user] = await queryUsers(trx)
        .insert({phone, language, signed_in_at: now, created_at: now})
        .onConflict('phone')
        .merge(['language', 'signed_in_at'])
        .returning('id');
      const userId = requireFound(user).id;
      // The app shows the sign-in form only after the user has agreed to the notice.
      await privacy.ensureConsent(trx, userId, 'privacy_notice');
      await privacy.logAccess(
        trx,
        userId,
        'sign_in',
        ACCESS_DESCRIPTIONS.signIn,
      );
      return {userId, token: await sessions.open(trx, userId)};
    });
};
