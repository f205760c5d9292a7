import {randomInt, timingSafeEqual} from 'node:crypto';
import {
  codeExpired,
  requireCodeAccepted,
  requireCodeAllowed,
  type SentCode,
} from '../../domain/account/rules';
import {subtractMilliseconds, DAY, HOUR} from '../../domain/time';
import type {RateLimit} from '../rateLimiter';
import type {Services} from '../services';
import {UpstreamError} from '../upstream/upstreamError';

type CodeRow = SentCode & {id: number; code_hash: Buffer};

const COLUMNS = [
  'id',
  'code_hash',
  'requester',
  'tries',
  'used',
  'sent_at as sentAt',
];

/** One-time codes that prove someone can read what is sent to a number or mailbox. */
export const createCodes = (services: Services) => {
  const {db, clock, vault, jobs, rateLimiter, settings} = services;
  const codes = () => db('one_time_codes');
  const sentTo = (recipient: string) => ({
    recipient_hash: vault.computeHmac('recipient', recipient),
  });
  const hashOf = (recipient: string, code: string) =>
    vault.computeHmac('code', `${recipient}:${code}`);

  const perAddress: RateLimit = {
    name: 'codes per address',
    max: settings.codesPerAddressHour,
    period: HOUR,
    reason: {
      en: `This network has asked for ${settings.codesPerAddressHour} codes in an hour. Please try again later.`,
      zh: `当前网络一小时内已获取 ${settings.codesPerAddressHour} 次验证码，请稍后再试。`,
    },
  };

  jobs.definePeriodic(HOUR, 'purge_codes', () =>
    codes()
      .where('sent_at', '<', subtractMilliseconds(clock.now(), DAY))
      .delete(),
  );

  const record = (recipient: string, requester: string, code: string) =>
    db.transaction(async trx => {
      await trx.raw('select pg_advisory_xact_lock(hashtext(?))', [recipient]);
      const now = clock.now();
      const earlier: CodeRow[] = await trx('one_time_codes')
        .where(sentTo(recipient))
        .whereBetween('sent_at', [subtractMilliseconds(now, DAY), now])
        .select(COLUMNS);
      requireCodeAllowed(earlier, requester, now);
      await trx('one_time_codes').insert({
        ...sentTo(recipient),
        requester,
        code_hash: hashOf(recipient, code),
        sent_at: now,
      });
    });

  return {
    /** Delivered here and now, never by a job, so that the code is stored nowhere. */
    async send(
      recipient: string,
      address: string,
      deliver: (code: string) => Promise<void>,
    ) {
      await rateLimiter.consume(perAddress, address);
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      const requester = vault.computeHmac('address', address).toString('hex');
      await record(recipient, requester, code);
      await deliver(code).catch(async error => {
        // An undelivered code must not use up the resident's allowance. A guessed-at one still counts.
        await codes()
          .where({
            ...sentTo(recipient),
            code_hash: hashOf(recipient, code),
            tries: 0,
          })
          .delete();
        throw new UpstreamError('The code’s sender', error);
      });
    },

    async redeem(recipient: string, code: string) {
      const [sent]: CodeRow[] = await codes()
        .where('id', codes().where(sentTo(recipient)).max('id'))
        .increment('tries')
        .returning(COLUMNS);
      if (!sent) {
        throw codeExpired();
      }
      const matches = timingSafeEqual(sent.code_hash, hashOf(recipient, code));
      requireCodeAccepted(sent, matches, clock.now());
      if (
        !(await codes().where({id: sent.id, used: false}).update({used: true}))
      ) {
        throw codeExpired();
      }
    },
  };
};

export type Codes = ReturnType<typeof createCodes>;
