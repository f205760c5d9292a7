import {DORMANCY} from '../../domain/account/rules';
import type {Language} from '../../domain/language';
import {requireFound} from '../../domain/errors';
import {subtractMilliseconds} from '../../domain/time';
import type {Services} from '../services';
import type {Db} from '../db/connect';
import {users} from './rows';
import type {Sessions} from './sessions';

export const createSignIn = (
  {db, clock, vault, privacy}: Services,
  sessions: Sessions,
) => {
  /** The number may have been reissued, so its old account waits for its owner to pass the check again. */
  const setDormantAside = async (trx: Db, phone: string, now: Date) => {
    const dormant = () =>
      users(trx)
        .where({phone})
        .where('signed_in_at', '<', subtractMilliseconds(now, DORMANCY));
    await dormant().whereNull('verified_at').delete();
    await dormant().update({
      phone: null,
      dormant_phone_hash: vault.computeHmac('phone', phone),
    });
  };

  /** Opens a session for a number that has been proved, making its account on first use. */
  return (phone: string, language: Language) =>
    db.transaction(async trx => {
      const now = clock.now();
      await setDormantAside(trx, phone, now);
      const [user] = await users(trx)
        .insert({phone, language, signed_in_at: now, created_at: now})
        .onConflict('phone')
        .merge(['language', 'signed_in_at'])
        .returning('id');
      const userId = requireFound(user).id;
      await privacy.logAccess(trx, userId, 'sign_in', {
        en: 'Signed in with an SMS code',
        zh: '使用短信验证码登录',
      });
      return {userId, token: await sessions.open(trx, userId)};
    });
};
