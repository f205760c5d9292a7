import {requireFound, AppError} from '../../domain/errors';
import {parseRegionalTime, toRegionalDate} from '../../domain/time';
import type {CoreServices} from '../services';
import type {Db} from '../db/connect';
import {
  deriveUuid,
  prepareStatement,
  isConstraintViolation,
} from '../db/statements';
import type {PublishedSlot, Schedule, SlotChanges} from '../upstream/hospitals';

/** Ids come from the sender's own name, so one hospital can never address another's rows. */
export const publishedIds = (hospitalId: string) => ({
  department: (code: string) => deriveUuid(hospitalId, 'department', code),
  doctor: (departmentCode: string, code: string) =>
    deriveUuid(hospitalId, 'doctor', departmentCode, code),
  slot: (code: string) => deriveUuid(hospitalId, 'slot', code),
});

const slotRow = (hospitalId: string, revision: number, slot: PublishedSlot) => {
  const ids = publishedIds(hospitalId);
  return {
    id: ids.slot(slot.code),
    code: slot.code,
    hospital_id: hospitalId,
    department_id: ids.department(slot.departmentCode),
    doctor_id: ids.doctor(slot.departmentCode, slot.doctorCode),
    date: slot.date,
    period: slot.period,
    starts_at: parseRegionalTime(slot.date, slot.from),
    ends_at: parseRegionalTime(slot.date, slot.to),
    fee_fen: slot.fee,
    capacity: slot.capacity,
    taken: 0,
    remaining: slot.capacity,
    listed: true,
    revision,
  };
};

const GIVEN = 'jsonb_populate_recordset(cast(null as slots), :rows)';

const findMoved = prepareStatement<{code: string}, {rows: string}>(`
  select slots.code from ${GIVEN} given join slots using (id)
  where (slots.department_id, slots.date, slots.period)
    <> (given.department_id, given.date, given.period)
  limit 1`);

// Hospitals publish capacity and we count what is taken, so publishing again frees nothing.
const upsertSlots = prepareStatement<never, {rows: string}>(`
  insert into slots select * from ${GIVEN} order by id
  on conflict (id) do update set
    doctor_id = excluded.doctor_id, starts_at = excluded.starts_at, ends_at = excluded.ends_at,
    fee_fen = excluded.fee_fen, capacity = excluded.capacity,
    remaining = greatest(0, excluded.capacity - slots.taken),
    listed = true, revision = excluded.revision
  where slots.revision < excluded.revision`);

const saveSlots = async (
  trx: Db,
  hospitalId: string,
  {revision, slots}: SlotChanges,
) => {
  const rows = JSON.stringify(
    slots.map(slot => slotRow(hospitalId, revision, slot)),
  );
  const [moved] = await findMoved(trx, {rows});
  if (moved) {
    throw new AppError(409, 'slot_moved', {
      en: `Slot ${moved.code} cannot change its department, date or period. Give the new slot its own code.`,
      zh: `号源 ${moved.code} 不能更改科室、日期或时段，请为新号源使用新编码。`,
    });
  }
  await upsertSlots(trx, {rows}).catch(error => {
    throw isConstraintViolation(
      error,
      'slots_department_id_fkey',
      'slots_doctor_id_fkey',
    )
      ? new AppError(422, 'unknown_doctor', {
          en: 'A slot names a department or doctor that has not been published.',
          zh: '号源引用了尚未发布的科室或医生。',
        })
      : error;
  });
};

const saveStaff = async (
  trx: Db,
  hospitalId: string,
  {departments}: Schedule,
) => {
  const ids = publishedIds(hospitalId);
  const own = () => trx('departments').where({hospital_id: hospitalId});
  await own().update({listed: false});
  await trx('doctors')
    .whereIn('department_id', own().select('id'))
    .update({listed: false});

  const departmentRows = departments.map((department, position) => ({
    id: ids.department(department.code),
    hospital_id: hospitalId,
    name: department.name,
    location: department.location ?? null,
    min_age: department.minAge ?? null,
    max_age: department.maxAge ?? null,
    position,
    listed: true,
  }));
  const doctorRows = departments.flatMap(({code, doctors}) =>
    doctors.map((doctor, position) => ({
      id: ids.doctor(code, doctor.code),
      department_id: ids.department(code),
      name: doctor.name,
      title: doctor.title,
      specialty: doctor.specialty ?? null,
      position,
      listed: true,
    })),
  );
  for (const [table, rows] of Object.entries({
    departments: departmentRows,
    doctors: doctorRows,
  })) {
    if (rows.length > 0) {
      await trx(table).insert(rows).onConflict('id').merge();
    }
  }
};

export const createSchedules = ({db, clock}: CoreServices) => ({
  publish: (hospitalId: string, schedule: Schedule) =>
    db.transaction(async trx => {
      const {name, grade, district, address, phone, revision} = schedule;
      const newer = await trx('hospitals')
        .insert({
          id: hospitalId,
          name,
          grade,
          district,
          address,
          phone,
          revision,
        })
        .onConflict('id')
        .merge()
        .where('hospitals.revision', '<', revision)
        .returning('id');
      if (newer.length === 0) {
        return;
      }
      await saveStaff(trx, hospitalId, schedule);
      const coming = () =>
        trx('slots')
          .where({hospital_id: hospitalId})
          .where('date', '>=', toRegionalDate(clock.now()));
      await coming().orderBy('id').forNoKeyUpdate().select('id');
      await saveSlots(trx, hospitalId, schedule);
      await coming()
        .where('revision', '<', revision)
        .update({listed: false, capacity: 0, remaining: 0, revision});
    }),

  change: (hospitalId: string, changes: SlotChanges) =>
    db.transaction(async trx => {
      const published: {revision: number} = requireFound(
        await trx('hospitals')
          .where({id: hospitalId})
          .forShare()
          .first('revision'),
      );
      if (changes.revision > published.revision) {
        await saveSlots(trx, hospitalId, changes);
      }
      return changes.slots.map(({code}) => publishedIds(hospitalId).slot(code));
    }),
});
