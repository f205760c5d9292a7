import {maskMobile} from '../../domain/account/mobile';
import {MOVE_DELAY} from '../../domain/account/rules';
import type {AccountMove} from '../../domain/account/schemas';
import {createNotFoundError} from '../../domain/errors';
import {addMilliseconds} from '../../domain/time';
import type {Services} from '../services';
import type {Db} from '../db/connect';
import type {NotificationTemplate} from '../notifications/notifier';
import {checks, users, type CheckRow, type UserRow} from './rows';
import type {VerifiedResident} from './sessions';

const moveRequested = (newPhoneMasked: string): NotificationTemplate => ({
  kind: 'move_requested',
  bySms: true,
  title: {en: 'Is this your new number?', zh: '这是您的新手机号吗？'},
  body: {
    en: `Your account moves to ${newPhoneMasked} in 72 hours. If that isn’t you, open Linban and refuse it.`,
    zh: `您的账号将在 72 小时后换绑至 ${newPhoneMasked}。如非本人操作，请打开邻办拒绝换绑。`,
  },
});

/** One ID number is one account, so a check passed on another number moves the account there. */
export const createMoves = (services: Services) => {
  const {db, clock, vault, jobs, notifier, privacy} = services;

  /** The newcomer's empty account gives its number and sessions to the owner's, and goes. */
  const move = async (trx: Db, newcomer: UserRow, owner: UserRow) => {
    await trx('sessions').where({user_id: owner.id}).delete();
    await trx('sessions')
      .where({user_id: newcomer.id})
      .update({user_id: owner.id});
    await privacy.transferHistory(trx, newcomer.id, owner.id);
    await users(trx).where({id: newcomer.id}).delete();
    await users(trx).where({id: owner.id}).update({
      phone: newcomer.phone,
      dormant_phone_hash: null,
      language: newcomer.language,
      signed_in_at: newcomer.signed_in_at,
    });
    // Other requests were announced to the old number only.
    await checks(trx)
      .where('id_hash', owner.id_hash)
      .where({state: 'moving'})
      .update({state: 'dropped'});
  };

  const completing = jobs.define('move_account', checkId =>
    db.transaction(async trx => {
      const waiting = () =>
        checks(trx).where({id: checkId, state: 'moving'}).first();
      const check = await waiting();
      if (!check) {
        return;
      }
      const locked = () => users(trx).forUpdate().first();
      const newcomer = await locked().where({id: check.user_id});
      const owner = await locked().where({id_hash: check.id_hash});
      if (newcomer && owner && (await waiting().forUpdate())) {
        await move(trx, newcomer, owner);
      } else {
        await checks(trx)
          .where({id: checkId, state: 'moving'})
          .update({state: 'dropped'});
      }
    }),
  );

  return {
    async begin(trx: Db, check: CheckRow, newcomer: UserRow, owner: UserRow) {
      const phone = newcomer.phone ?? '';
      if (owner.dormant_phone_hash?.equals(vault.computeHmac('phone', phone))) {
        return move(trx, newcomer, owner);
      }
      const movesAt = addMilliseconds(clock.now(), MOVE_DELAY);
      await checks(trx)
        .where({id: check.id})
        .update({state: 'moving', moves_at: movesAt});
      await completing.enqueue(trx, check.id, movesAt);
      await notifier.notify(trx, moveRequested(maskMobile(phone)), {
        userId: owner.id,
        subject: {type: 'account', id: owner.id},
      });
    },

    async against({idHash}: VerifiedResident): Promise<AccountMove[]> {
      const rows: {id: string; phone: string; moves_at: Date}[] = await checks(
        db,
      )
        .join('users', 'users.id', 'user_id')
        .where('identity_checks.id_hash', idHash)
        .where({state: 'moving'})
        .select('identity_checks.id', 'phone', 'moves_at');
      return rows.map(row => ({
        id: row.id,
        newPhoneMasked: maskMobile(row.phone),
        movesAt: row.moves_at.toISOString(),
      }));
    },

    async refuse({idHash}: VerifiedResident, checkId: string) {
      const refused = await checks(db)
        .where({id: checkId, id_hash: idHash, state: 'moving'})
        .update({
          state: 'failed',
          failure: 'move_refused',
          failed_at: clock.now(),
        });
      if (!refused) {
        throw createNotFoundError();
      }
    },
  };
};

export type Moves = ReturnType<typeof createMoves>;
