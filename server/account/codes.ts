import {randomInt, timingSafeEqual} from 'node:crypto';
import {
  createCodeExpiredError,
  requireCodeAccepted,
  requireCodeAllowed,
  type SentCode,
} from '../../domain/account/codeRules';
import {AppError} from '../../domain/errors';
import {DAY, HOUR, subtractMilliseconds} from '../../domain/time';
import type {Db} from '../db/connect';
import type {RateLimit} from '../rateLimiter';
import type {Services} from '../services';
import {UpstreamError} from '../upstream/upstreamError';

interface CodeParties {
  /** A phone number or an email address. */
  recipient: string;
  /** Identifies the client: a network prefix or a user id. */
  requester: string;
}

type CodeRow = SentCode & {id: number; codeHash: Buffer};

const COLUMNS = [
  'id',
  'requester',
  'used',
  'code_hash as codeHash',
  'attempt_count as attemptCount',
  'sent_at as sentAt',
];

/** Without this limit a third party could use up the attempts of every code sent to a number. */
const THIRD_PARTY_ATTEMPT_LIMIT: RateLimit = {
  name: 'third-party code attempts',
  max: 15,
  period: DAY,
  reason: {
    en: 'Too many tries from this network. Ask for a new code on this phone.',
    zh: '当前网络尝试次数过多，请在本机重新获取验证码。',
  },
};

const queryCodes = (db: Db) => db('one_time_codes');

/** One-time codes that prove control of a phone number or a mailbox. */
export const createCodes = ({
  db,
  clock,
  vault,
  jobs,
  rateLimiter,
}: Services) => {
  const hashRecipient = (recipient: string) =>
    vault.computeHmac('recipient', recipient);
  const hashRequester = (requester: string) =>
    vault.computeHmac('requester', requester).toString('hex');
  const hashCode = (recipient: string, code: string) =>
    vault.computeHmac('code', `${recipient}:${code}`);

  jobs.definePeriodic(HOUR, 'purge_codes', () =>
    queryCodes(db)
      .where('sent_at', '<', subtractMilliseconds(clock.now(), DAY))
      .delete(),
  );

  const insertCode = ({recipient, requester}: CodeParties, code: string) =>
    db.transaction(async (trx): Promise<number> => {
      await trx.raw('select pg_advisory_xact_lock(hashtext(?))', [recipient]);
      const now = clock.now();
      const sentCodes: CodeRow[] = await queryCodes(trx)
        .where({recipient_hash: hashRecipient(recipient)})
        .whereBetween('sent_at', [subtractMilliseconds(now, DAY), now])
        .select(COLUMNS);
      requireCodeAllowed(sentCodes, hashRequester(requester), now);
      const [{id}] = await queryCodes(trx)
        .insert({
          recipient_hash: hashRecipient(recipient),
          requester: hashRequester(requester),
          code_hash: hashCode(recipient, code),
          sent_at: now,
        })
        .returning('id');
      return id;
    });

  /** Counts an attempt against the recipient's latest code and returns that code. */
  const recordAttempt = async ({recipient, requester}: CodeParties) => {
    const latestCode: CodeRow | undefined = await queryCodes(db)
      .where({recipient_hash: hashRecipient(recipient)})
      .orderBy('id', 'desc')
      .first(COLUMNS);
    if (!latestCode) {
      return undefined;
    }
    if (latestCode.requester !== hashRequester(requester)) {
      await rateLimiter.consume(
        THIRD_PARTY_ATTEMPT_LIMIT,
        `${requester} ${recipient}`,
      );
    }
    const [updatedCode]: CodeRow[] = await queryCodes(db)
      .where({id: latestCode.id})
      .increment('attempt_count')
      .returning(COLUMNS);
    return updatedCode;
  };

  return {
    /** Calls `deliverCode` within the request, because a job would have to store the code. */
    async sendCode(
      parties: CodeParties,
      deliverCode: (code: string) => Promise<void>,
    ) {
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      const id = await insertCode(parties, code);
      try {
        await deliverCode(code);
      } catch (error) {
        // An undelivered code does not count towards the caps, unless someone has tried to guess it.
        await queryCodes(db).where({id, attempt_count: 0}).delete();
        throw error instanceof AppError
          ? error
          : new UpstreamError('code sender', error);
      }
    },

    async redeemCode(parties: CodeParties, code: string) {
      const sentCode = await recordAttempt(parties);
      if (!sentCode) {
        throw createCodeExpiredError();
      }
      const isMatch = timingSafeEqual(
        sentCode.codeHash,
        hashCode(parties.recipient, code),
      );
      requireCodeAccepted(sentCode, isMatch, clock.now());
      const updatedCount = await queryCodes(db)
        .where({id: sentCode.id, used: false})
        .update({used: true});
      if (updatedCount === 0) {
        throw createCodeExpiredError();
      }
    },
  };
};
