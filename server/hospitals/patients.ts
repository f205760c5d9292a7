import {randomUUID} from 'node:crypto';
import {getBirthDate, maskIdNumber} from '../../domain/account/idNumber';
import {maskMobile} from '../../domain/account/mobile';
import {maskName} from '../../domain/account/personName';
import {
  patientBlocked,
  patientIsSelf,
  patientMismatch,
  requireRoomForPatient,
  needsGuardian,
} from '../../domain/hospitals/patients';
import {
  newPatient,
  type Carer,
  type NewPatient,
  type Patient,
  type Relation,
} from '../../domain/hospitals/schemas';
import {createNotFoundError} from '../../domain/errors';
import {DAY, toRegionalDate, type LocalDate} from '../../domain/time';
import {parseInput} from '../../domain/validation';
import {storedIdNumber} from '../account/rows';
import type {VerifiedResident} from '../account/sessions';
import type {RateLimit} from '../rateLimiter';
import type {Services} from '../services';
import type {Db} from '../db/connect';

interface PatientRow {
  id: string;
  user_id: string;
  name: string;
  id_hash: Buffer;
  id_encrypted: Buffer;
  birth_date: LocalDate;
  relation: Relation;
  /** Kept out of the list, but kept, because appointments name it. */
  removed: boolean;
  blocked: boolean;
}

const MISMATCHES: RateLimit = {
  name: 'patient mismatches',
  max: 10,
  period: DAY,
  reason: {
    en: 'After 10 names and ID numbers that don’t match, adding patients waits a day.',
    zh: '姓名与身份证号已连续 10 次不一致，请一天后再添加。',
  },
};

const patientRows = (db: Db) => db<PatientRow>('patients');

const requireChanged = (rows: number) => {
  if (rows === 0) {
    throw createNotFoundError();
  }
};

export const createPatients = (services: Services) => {
  const {db, clock, vault, upstream, rateLimiter, privacy} = services;

  const present = (row: PatientRow): Patient => ({
    id: row.id,
    userId: row.user_id,
    name: row.name,
    idNumberMasked: maskIdNumber(vault.decrypt(row.id_encrypted)),
    relation: row.relation,
  });

  const person = (userId: string, name: string, idNumber: string) => ({
    ...storedIdNumber(vault, idNumber),
    user_id: userId,
    name,
    birth_date: getBirthDate(idNumber),
  });

  const requireRoom = async (on: Db, userId: string, idHash: Buffer) => {
    const others = await patientRows(on)
      .where({user_id: userId, removed: false})
      .whereNot({relation: 'self'})
      .whereNot({id_hash: idHash})
      .select('id');
    requireRoomForPatient(others.length);
  };

  const savedByOthers = ({id, idHash}: VerifiedResident) =>
    patientRows(db).where('patients.id_hash', idHash).whereNot({user_id: id});

  return {
    /** A resident's own patient has the account's id. */
    async addSelf(
      trx: Db,
      self: {userId: string; name: string; idNumber: string},
    ) {
      await patientRows(trx).insert({
        ...person(self.userId, self.name, self.idNumber),
        id: self.userId,
        relation: 'self',
      });
    },

    async list(userId: string) {
      const rows = await patientRows(db)
        .where({user_id: userId, removed: false})
        .orderBy('sequence');
      return rows.map(present);
    },

    async add(resident: VerifiedResident, request: NewPatient) {
      const today = toRegionalDate(clock.now());
      const {name, idNumber, relation} = parseInput(newPatient(today), request);
      const row = {
        ...person(resident.id, name, idNumber),
        relation,
        removed: false,
      };
      if (row.id_hash.equals(resident.idHash)) {
        throw patientIsSelf();
      }
      await requireRoom(db, resident.id, row.id_hash);
      const matches = await rateLimiter.consumeOnFailure(
        MISMATCHES,
        resident.id,
        async () => {
          const reply = await upstream.identity.matchPerson({
            fullName: name,
            idNumber,
          });
          return reply.matches;
        },
      );
      if (!matches) {
        throw patientMismatch();
      }

      return db.transaction(async trx => {
        await trx('users').where({id: resident.id}).forNoKeyUpdate();
        await requireRoom(trx, resident.id, row.id_hash);
        const [saved] = await patientRows(trx)
          .insert({...row, id: randomUUID()})
          .onConflict(['user_id', 'id_hash'])
          .merge(['name', 'relation', 'removed'])
          .where('patients.blocked', false)
          .returning('*');
        if (!saved) {
          throw patientBlocked();
        }
        if (needsGuardian(idNumber, today)) {
          await privacy.recordConsent(trx, resident.id, 'child_data');
        }
        return present(saved);
      });
    },

    async remove(resident: VerifiedResident, id: string) {
      if (id === resident.id) {
        throw patientIsSelf();
      }
      requireChanged(
        await patientRows(db)
          .where({id, user_id: resident.id, removed: false})
          .whereNot({relation: 'self'})
          .update({removed: true}),
      );
    },

    async carers(resident: VerifiedResident): Promise<Carer[]> {
      const rows: {
        id: string;
        blocked: boolean;
        real_name: string;
        phone: string | null;
      }[] = await savedByOthers(resident)
        .join('users', 'users.id', 'user_id')
        .whereRaw('(blocked or not removed)')
        .orderBy('sequence')
        .select('patients.id', 'blocked', 'real_name', 'phone');
      return rows.map(({id, blocked, real_name, phone}) => ({
        id,
        blocked,
        nameMasked: maskName(real_name),
        phoneMasked: phone ? maskMobile(phone) : '',
      }));
    },

    async blockCarer(resident: VerifiedResident, id: string) {
      requireChanged(
        await savedByOthers(resident)
          .where({id})
          .update({removed: true, blocked: true}),
      );
    },

    async allowCarer(resident: VerifiedResident, id: string) {
      requireChanged(
        await savedByOthers(resident).where({id}).update({blocked: false}),
      );
    },
  };
};

export type Patients = ReturnType<typeof createPatients>;
