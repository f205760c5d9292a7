import {randomUUID} from 'node:crypto';
import {getBirthDate, maskIdNumber} from '../../domain/account/idNumber';
import {maskMobile} from '../../domain/account/mobile';
import {maskName} from '../../domain/account/personName';
import {requireFound} from '../../domain/errors';
import {
  createPatientBlockedError,
  createPatientIsSelfError,
  createPatientMismatchError,
  requirePatientCapacity,
  requiresGuardianConsent,
} from '../../domain/hospitals/patients';
import {
  createNewPatientSchema,
  type Carer,
  type NewPatient,
  type Patient,
  type Relation,
} from '../../domain/hospitals/schemas';
import {DAY, toRegionalDate, type LocalDate} from '../../domain/time';
import {parseInput} from '../../domain/validation';
import {buildIdNumberColumns} from '../account/rows';
import type {VerifiedResident} from '../account/sessions';
import type {Db} from '../db/connect';
import type {RateLimit} from '../rateLimiter';
import type {Services} from '../services';
import type {Waitlist} from './waitlist';

interface PatientRow {
  id: string;
  user_id: string;
  name: string;
  id_hash: Buffer;
  id_encrypted: Buffer;
  birth_date: LocalDate;
  relation: Relation;
  /** A soft delete, because appointments reference the row. */
  removed: boolean;
  /** The person left this account, and it may not save them again. */
  blocked: boolean;
}

const MISMATCH_LIMIT: RateLimit = {
  name: 'patient mismatches',
  max: 10,
  period: DAY,
  reason: {
    en: 'After 10 names and ID numbers that don’t match, adding patients waits a day.',
    zh: '姓名与身份证号已有 10 次不一致，请一天后再添加。',
  },
};

const queryPatients = (db: Db) => db<PatientRow>('patients');

const querySavedPatients = (db: Db, userId: string) =>
  queryPatients(db)
    .where({user_id: userId, removed: false})
    .whereNot({relation: 'self'});

/** The rows in which other accounts saved `resident`. */
const queryCarerRows = (db: Db, resident: VerifiedResident) =>
  queryPatients(db)
    .where('patients.id_hash', resident.idHash)
    .whereNot({user_id: resident.id});

const requireCapacityFor = async (db: Db, userId: string, idHash: Buffer) => {
  const otherIds = await querySavedPatients(db, userId)
    .whereNot({id_hash: idHash})
    .pluck('id');
  requirePatientCapacity(otherIds.length);
};

export const createPatients = (services: Services, waitlist: Waitlist) => {
  const {db, clock, vault, upstream, rateLimiter, privacy} = services;

  const toPatient = (row: PatientRow): Patient => ({
    id: row.id,
    userId: row.user_id,
    name: row.name,
    idNumberMasked: maskIdNumber(vault.decrypt(row.id_encrypted)),
    relation: row.relation,
  });

  const toPersonColumns = (userId: string, name: string, idNumber: string) => ({
    ...buildIdNumberColumns(vault, idNumber),
    user_id: userId,
    name,
    birth_date: getBirthDate(idNumber),
  });

  const requireIdentityMatch = async (
    userId: string,
    {name, idNumber}: NewPatient,
  ) => {
    const isMatch = await rateLimiter.consumeOnFailure(
      MISMATCH_LIMIT,
      userId,
      async () => {
        const {matches} = await upstream.identity.matchPerson({
          fullName: name,
          idNumber,
        });
        return matches;
      },
    );
    await privacy.logAccess(db, userId, 'data_sent', {
      en: 'A patient’s name and ID number were sent to the identity provider',
      zh: '就诊人姓名和身份证号已发送给认证机构',
    });
    if (!isMatch) {
      throw createPatientMismatchError();
    }
  };

  /** Their appointments remain, but their waitlist entries end: no offer could be accepted. */
  const markRemoved = async (trx: Db, ids: string[]) => {
    await queryPatients(trx).whereIn('id', ids).update({removed: true});
    await waitlist.deleteEntries(trx, query =>
      query.whereIn('patient_id', ids),
    );
  };

  return {
    /** A resident's own patient row has the account's id. */
    async addSelf(
      trx: Db,
      self: {userId: string; name: string; idNumber: string},
    ) {
      await queryPatients(trx).insert({
        ...toPersonColumns(self.userId, self.name, self.idNumber),
        id: self.userId,
        relation: 'self',
      });
    },

    async listPatients(userId: string) {
      const rows = await queryPatients(db)
        .where({user_id: userId, removed: false})
        .orderBy('sequence');
      return rows.map(toPatient);
    },

    async addPatient(resident: VerifiedResident, request: NewPatient) {
      const today = toRegionalDate(clock.now());
      const patient = parseInput(createNewPatientSchema(today), request);
      const row = {
        ...toPersonColumns(resident.id, patient.name, patient.idNumber),
        relation: patient.relation,
        removed: false,
      };
      if (row.id_hash.equals(resident.idHash)) {
        throw createPatientIsSelfError();
      }
      await requireCapacityFor(db, resident.id, row.id_hash);
      await requireIdentityMatch(resident.id, patient);

      return db.transaction(async trx => {
        await trx('users').where({id: resident.id}).forNoKeyUpdate();
        await requireCapacityFor(trx, resident.id, row.id_hash);
        const [savedRow] = await queryPatients(trx)
          .insert({...row, id: randomUUID()})
          .onConflict(['user_id', 'id_hash'])
          .merge(['name', 'relation', 'removed'])
          .where('patients.blocked', false)
          .returning('*');
        if (!savedRow) {
          throw createPatientBlockedError();
        }
        if (requiresGuardianConsent(patient.idNumber, today)) {
          await privacy.recordConsent(trx, resident.id, 'child_data');
        }
        return toPatient(savedRow);
      });
    },

    async removePatient(resident: VerifiedResident, id: string) {
      if (id === resident.id) {
        throw createPatientIsSelfError();
      }
      requireFound(
        await querySavedPatients(db, resident.id).where({id}).first(),
      );
      await db.transaction(trx => markRemoved(trx, [id]));
    },

    async removeChildren(trx: Db, userId: string) {
      const today = toRegionalDate(clock.now());
      const rows = await querySavedPatients(trx, userId);
      const children = rows.filter(row =>
        requiresGuardianConsent(vault.decrypt(row.id_encrypted), today),
      );
      await markRemoved(
        trx,
        children.map(({id}) => id),
      );
    },

    async listCarers(resident: VerifiedResident): Promise<Carer[]> {
      const rows: {
        id: string;
        blocked: boolean;
        real_name: string;
        phone: string | null;
      }[] = await queryCarerRows(db, resident)
        .join('users', 'users.id', 'user_id')
        .whereRaw('(blocked or not removed)')
        .orderBy('patients.sequence')
        .select('patients.id', 'blocked', 'real_name', 'phone');
      return rows.map(({id, blocked, real_name, phone}) => ({
        id,
        blocked,
        nameMasked: maskName(real_name),
        phoneMasked: phone ? maskMobile(phone) : '',
      }));
    },

    blockCarer: (resident: VerifiedResident, id: string) =>
      db.transaction(async trx => {
        const [row] = await queryCarerRows(trx, resident)
          .where({id})
          .update({blocked: true}, 'id');
        await markRemoved(trx, [requireFound(row).id]);
      }),

    async allowCarer(resident: VerifiedResident, id: string) {
      const [row] = await queryCarerRows(db, resident)
        .where({id})
        .update({blocked: false}, 'id');
      requireFound(row);
    },
  };
};

export type Patients = ReturnType<typeof createPatients>;
