import {BILL_TITLES, type UtilityBill} from '../../domain/bills/descriptions';
import {
  createUnknownAccountError,
  requireAccountCapacity,
} from '../../domain/bills/rules';
import type {
  BillAccount,
  BillType,
  NewBillAccount,
} from '../../domain/bills/schemas';
import {requireFound} from '../../domain/errors';
import {DAY, HOUR} from '../../domain/time';
import type {Db} from '../db/connect';
import type {Payments} from '../payments';
import type {RateLimit} from '../rateLimiter';
import type {Services} from '../services';
import {UpstreamError} from '../upstream/upstreamError';
import {
  lockPaymentInProgress,
  queryBillAccounts,
  type BillAccountRow,
} from './rows';

const UNKNOWN_NUMBER_LIMIT: RateLimit = {
  name: 'unknown_bill_account',
  max: 10,
  period: HOUR,
  reason: {
    en: 'You’ve tried 10 wrong account numbers in an hour. Please try again later.',
    zh: '1 小时内已输错 10 次户号，请稍后再试。',
  },
};

const NEW_NUMBER_LIMIT: RateLimit = {
  name: 'new_bill_account',
  max: 30,
  period: DAY,
  reason: {
    en: 'You can look up 30 new account numbers a day. Please try again tomorrow.',
    zh: '每天最多查询 30 个新户号，请明天再试。',
  },
};

export const getSubjectKey = (row: BillAccountRow) =>
  row.account_hash.toString('hex');

export const createBillAccounts = (
  {db, vault, upstream, rateLimiter, privacy}: Services,
  payments: Payments,
) => {
  const toBillAccount = (row: BillAccountRow): BillAccount => ({
    id: row.id,
    userId: row.user_id,
    type: row.type,
    accountNo: vault.decrypt(row.account_no_encrypted),
    label: row.label,
  });

  const findBill = async (
    type: BillType,
    accountNo: string,
  ): Promise<UtilityBill | undefined> => {
    const reply = await upstream.utilities[type].queryBill({accountNo});
    if (reply.state === 'unknown_account') {
      return undefined;
    }
    if (reply.accountNo !== accountNo) {
      throw new UpstreamError(
        type,
        new Error('bill.query returned a different accountNo'),
      );
    }
    return {...reply, dueFen: reply.amountDue};
  };

  /** Returns false if the account is already saved. Throws if it is new and the resident is at the limit. */
  const checkIsNew = async (trx: Db, userId: string, accountHash: Buffer) => {
    const savedHashes = await queryBillAccounts(trx)
      .where({user_id: userId})
      .pluck('account_hash');
    const isNew = !savedHashes.some(hash => hash.equals(accountHash));
    if (isNew) {
      requireAccountCapacity(savedHashes.length);
    }
    return isNew;
  };

  const verifyAccountExists = async (
    userId: string,
    {type, accountNo}: NewBillAccount,
  ) => {
    const exists = await rateLimiter.consumeOnFailure(
      UNKNOWN_NUMBER_LIMIT,
      userId,
      async () => (await findBill(type, accountNo)) !== undefined,
    );
    if (!exists) {
      throw createUnknownAccountError();
    }
    await rateLimiter.consume(NEW_NUMBER_LIMIT, userId);
  };

  return {
    toBillAccount,

    getRow: async (userId: string, id: string) =>
      requireFound(
        await queryBillAccounts(db).where({id, user_id: userId}).first(),
      ),

    async fetchBill(row: BillAccountRow) {
      const bill = await findBill(row.type, toBillAccount(row).accountNo);
      if (!bill) {
        throw createUnknownAccountError();
      }
      await privacy.logAccess(
        db,
        row.user_id,
        'record_read',
        BILL_TITLES[row.type],
      );
      return bill;
    },

    async listAccounts(userId: string) {
      const rows = await queryBillAccounts(db)
        .where({user_id: userId})
        .orderBy('sequence');
      return rows.map(toBillAccount);
    },

    async addAccount(userId: string, account: NewBillAccount) {
      const {type, accountNo, label} = account;
      const accountHash = vault.computeHmac(`${type}_account`, accountNo);
      if (await checkIsNew(db, userId, accountHash)) {
        await verifyAccountExists(userId, account);
      }
      const [row] = await db.transaction(async trx => {
        // Serialises one resident's inserts, so that concurrent requests cannot exceed the limit.
        await trx('users').where({id: userId}).forNoKeyUpdate().first('id');
        await checkIsNew(trx, userId, accountHash);
        return queryBillAccounts(trx)
          .insert({
            user_id: userId,
            type,
            account_hash: accountHash,
            account_no_encrypted: vault.encrypt(accountNo),
            label,
          })
          .onConflict(['user_id', 'account_hash'])
          .merge({label: label || trx.raw('bill_accounts.label')})
          .returning('*');
      });
      return toBillAccount(requireFound(row));
    },

    async renameAccount(userId: string, id: string, label: string) {
      const [row] = await queryBillAccounts(db)
        .where({id, user_id: userId})
        .update({label})
        .returning('*');
      return toBillAccount(requireFound(row));
    },

    removeAccount: (userId: string, id: string) =>
      db.transaction(async trx => {
        const [row] = await queryBillAccounts(trx)
          .where({id, user_id: userId})
          .delete()
          .returning('*');
        // The lock excludes a payment charged concurrently, which must be credited, not refunded.
        const payment = await lockPaymentInProgress(
          trx,
          getSubjectKey(requireFound(row)),
        )
          .where({user_id: userId})
          .first('id');
        if (payment) {
          await payments.release(trx, payment.id);
        }
      }),
  };
};

export type BillAccounts = ReturnType<typeof createBillAccounts>;
