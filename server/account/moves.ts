import {maskMobile} from '../../domain/account/mobile';
import {MOVE_DELAY} from '../../domain/account/rules';
import type {AccountMove} from '../../domain/account/schemas';
import {requireFound} from '../../domain/errors';
import {addMilliseconds, MINUTE} from '../../domain/time';
import type {Db} from '../db/connect';
import {formatSms, type NotificationTemplate} from '../notifications/notifier';
import type {Services} from '../services';
import {UpstreamError} from '../upstream/upstreamError';
import {
  lockUser,
  queryChecks,
  queryUsers,
  type CheckRow,
  type UserRow,
} from './rows';
import type {VerifiedResident} from './sessions';
import type {VerificationLock} from './verificationLock';

/** The request that passes the check sends the warning. The job retries it after this delay. */
const WARNING_RETRY_DELAY = MINUTE;

const queryPendingMove = (db: Db, checkId: string) =>
  queryChecks(db).where({id: checkId, state: 'moving'});

const createMoveNotification = (claimant: UserRow): NotificationTemplate => {
  const newPhoneMasked = maskMobile(claimant.phone ?? '');
  return {
    kind: 'move_requested',
    title: {en: 'Is this your new number?', zh: '这是您的新手机号吗？'},
    body: {
      en: `Your account moves to ${newPhoneMasked} in 72 hours. If that isn’t you, open Linban and refuse it.`,
      zh: `您的账号将在 72 小时后换绑至 ${newPhoneMasked}。如非本人操作，请打开邻办拒绝换绑。`,
    },
  };
};

/**
 * An ID number has one account, the owner's. When an unverified account, the claimant, passes a
 * check for that ID number, the owner's account moves to the claimant's phone number.
 */
export const createMoves = (
  {db, clock, jobs, notifier, privacy, sms}: Services,
  verificationLock: VerificationLock,
) => {
  const moveAccount = async (trx: Db, claimant: UserRow, owner: UserRow) => {
    await trx('sessions').where({user_id: owner.id}).delete();
    await trx('sessions')
      .where({user_id: claimant.id})
      .update({user_id: owner.id});
    await privacy.transferHistory(trx, claimant.id, owner.id);
    await queryUsers(trx).where({id: claimant.id}).delete();
    await queryUsers(trx).where({id: owner.id}).update({
      phone: claimant.phone,
      dormant_phone_hash: null,
      language: claimant.language,
      signed_in_at: claimant.signed_in_at,
    });
    // The new phone number was not notified of other pending moves, so they must not complete.
    await queryChecks(trx)
      .where('id_hash', owner.id_hash)
      .where({state: 'moving'})
      .update({state: 'cancelled'});
  };

  /** Each attempt restarts `MOVE_DELAY`, so an SMS outage never shortens the time to refuse. */
  const warnOwner = async (checkId: string) => {
    const [check] = await queryPendingMove(db, checkId)
      .where({owner_warned: false})
      .update({moves_at: addMilliseconds(clock.now(), MOVE_DELAY)})
      .returning('*');
    if (!check) {
      return;
    }
    const claimant = await queryUsers(db).where({id: check.user_id}).first();
    const owner = await queryUsers(db).where({id_hash: check.id_hash}).first();
    // A dormant account that has lost its phone number has nobody to warn.
    if (claimant && owner?.phone) {
      const {body} = createMoveNotification(claimant);
      await sms
        .send(owner.phone, formatSms(body, owner.language))
        .catch(error => {
          throw new UpstreamError('sms', error);
        });
    }
    await queryPendingMove(db, checkId).update({owner_warned: true});
  };

  const completeMove = (check: CheckRow) =>
    db.transaction(async trx => {
      const claimant = await lockUser(trx, {id: check.user_id});
      const owner = await lockUser(trx, {id_hash: check.id_hash});
      const pendingMove = await queryPendingMove(trx, check.id)
        .forUpdate()
        .first();
      if (claimant && owner && pendingMove) {
        await moveAccount(trx, claimant, owner);
      } else {
        await queryPendingMove(trx, check.id).update({state: 'cancelled'});
      }
    });

  const moveJob = jobs.define('move_account', async checkId => {
    await warnOwner(checkId);
    const check = await queryPendingMove(db, checkId).first();
    if (check?.moves_at) {
      return clock.now() < check.moves_at
        ? check.moves_at
        : completeMove(check);
    }
  });

  return {
    warnOwner,

    async requestMove(
      trx: Db,
      check: CheckRow,
      claimant: UserRow,
      owner: UserRow,
    ) {
      if (owner.dormant_phone_hash?.equals(check.phone_hash)) {
        return moveAccount(trx, claimant, owner);
      }
      const movesAt = addMilliseconds(clock.now(), MOVE_DELAY);
      await queryChecks(trx)
        .where({id: check.id})
        .update({state: 'moving', failure: null, moves_at: movesAt});
      await moveJob.enqueue(
        trx,
        check.id,
        addMilliseconds(clock.now(), WARNING_RETRY_DELAY),
      );
      await notifier.notify(trx, createMoveNotification(claimant), {
        userId: owner.id,
        subject: {type: 'account', id: owner.id},
      });
    },

    async listMoves({idHash}: VerifiedResident): Promise<AccountMove[]> {
      const rows: {id: string; phone: string; moves_at: Date}[] =
        await queryChecks(db)
          .join('users', 'users.id', 'user_id')
          .where('identity_checks.id_hash', idHash)
          .where({state: 'moving'})
          .orderBy('moves_at')
          .select('identity_checks.id', 'phone', 'moves_at');
      return rows.map(row => ({
        id: row.id,
        newPhoneMasked: maskMobile(row.phone),
        movesAt: row.moves_at.toISOString(),
      }));
    },

    refuseMove: ({idHash}: VerifiedResident, checkId: string) =>
      db.transaction(async trx => {
        const check = await queryChecks(trx)
          .where({id: checkId, id_hash: idHash, state: 'moving'})
          .forUpdate()
          .first();
        await verificationLock.failCheck(
          trx,
          requireFound(check),
          'move_refused',
          clock.now(),
        );
      }),
  };
};

export type Moves = ReturnType<typeof createMoves>;
