import {hash, randomBytes} from 'node:crypto';
import type {Request} from 'express';
import {SESSION_LIFETIME} from '../../domain/account/rules';
import {addMilliseconds, HOUR} from '../../domain/time';
import type {CoreServices} from '../services';
import type {Db} from '../db/connect';
import {createBatchedLookup} from '../db/batchedLookup';
import type {ConsentKind} from '../../domain/privacy/schemas';

interface Visitor {
  access: 'visitor';
  id: string;
  phone: string;
  withdrawnConsents: ConsentKind[];
}

export interface VerifiedResident extends Omit<Visitor, 'access'> {
  access: 'verified';
  realName: string;
  idHash: Buffer;
  /** `vault.decrypt` gives the ID number. */
  idEncrypted: Buffer;
}

export type Resident = Visitor | VerifiedResident;

const SESSION_RESIDENT = `
  select users.id, phone, withdrawn_consents as "withdrawnConsents",
    real_name as "realName", id_hash as "idHash", id_encrypted as "idEncrypted",
    case when verified_at is null then 'visitor' else 'verified' end as access
  from sessions join users on users.id = user_id
  where token_hash = decode(:tokenHash, 'hex') and expires_at > :now`;

const hashToken = (token: string) => hash('sha256', token, 'buffer');

const getBearerToken = (req: Request) =>
  /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1];

export const createSessions = ({db, clock, jobs}: CoreServices) => {
  jobs.definePeriodic(HOUR, 'purge_sessions', () =>
    db('sessions').where('expires_at', '<', clock.now()).delete(),
  );

  const findSessionResident = createBatchedLookup<
    Resident,
    {tokenHash: string; now: Date}
  >(db, {tokenHash: 'text', now: 'timestamptz'}, SESSION_RESIDENT);

  return {
    async open(trx: Db, userId: string): Promise<string> {
      const token = randomBytes(32).toString('base64url');
      await trx('sessions').insert({
        token_hash: hashToken(token),
        user_id: userId,
        expires_at: addMilliseconds(clock.now(), SESSION_LIFETIME),
      });
      return token;
    },

    /** Never cached, so that signing out works at once in every process. */
    async findResident(req: Request): Promise<Resident | undefined> {
      const token = getBearerToken(req);
      if (!token) {
        return undefined;
      }
      return findSessionResident({
        tokenHash: hashToken(token).toString('hex'),
        now: clock.now(),
      });
    },

    async end(req: Request) {
      await db('sessions')
        .where({token_hash: hashToken(getBearerToken(req) ?? '')})
        .delete();
    },
  };
};

export type Sessions = ReturnType<typeof createSessions>;
