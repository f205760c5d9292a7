import {requireFound, AppError} from '../../domain/errors';
import {parseRegionalTime, toRegionalDate} from '../../domain/time';
import type {Services} from '../services';
import type {Db} from '../db/connect';
import {
  deriveUuid,
  prepareStatement,
  isConstraintViolation,
} from '../db/statements';
import type {PublishedSlot, Schedule, SlotChanges} from '../upstream/hospitals';
import {ACTIVE_STATUSES, selectAffectedAccounts} from './appointments';
import type {Capacity} from './capacity';
import {runTransactionWithRetry} from './conflicts';
import {NOTIFICATIONS, toAppointmentRecipient} from './notifications';

/** Ids are derived from the authenticated `hospitalId`, so one hospital cannot address another's rows. */
export const derivePublishedIds = (hospitalId: string) => ({
  getDepartmentId: (code: string) => deriveUuid(hospitalId, 'department', code),
  getDoctorId: (departmentCode: string, code: string) =>
    deriveUuid(hospitalId, 'doctor', departmentCode, code),
  getSlotId: (code: string) => deriveUuid(hospitalId, 'slot', code),
});

const toSlotRow = (
  hospitalId: string,
  revision: number,
  slot: PublishedSlot,
) => {
  const ids = derivePublishedIds(hospitalId);
  return {
    id: ids.getSlotId(slot.code),
    code: slot.code,
    hospital_id: hospitalId,
    department_id: ids.getDepartmentId(slot.departmentCode),
    doctor_id: ids.getDoctorId(slot.departmentCode, slot.doctorCode),
    date: slot.date,
    period: slot.period,
    starts_at: parseRegionalTime(slot.date, slot.from),
    ends_at: parseRegionalTime(slot.date, slot.to),
    fee_fen: slot.fee,
    capacity: slot.capacity,
    taken: 0,
    remaining: slot.capacity,
    listed: true,
    stopped: false,
    revision,
  };
};

const INCOMING_SLOTS = 'jsonb_populate_recordset(cast(null as slots), :rows)';

const selectMovedSlot = prepareStatement<{code: string}, {rows: string}>(`
  select slots.code from ${INCOMING_SLOTS} incoming join slots using (id)
  where (slots.department_id, slots.date, slots.period)
    <> (incoming.department_id, incoming.date, incoming.period)
  limit 1`);

// Hospitals publish `capacity` and the server owns `taken`, so republishing releases no place.
const upsertSlots = prepareStatement<
  {id: string; has_new_doctor_or_hours: boolean | null},
  {rows: string}
>(`
  with saved as (
    insert into slots select * from ${INCOMING_SLOTS} order by id
    on conflict (id) do update set
      doctor_id = excluded.doctor_id, starts_at = excluded.starts_at, ends_at = excluded.ends_at,
      fee_fen = excluded.fee_fen, capacity = excluded.capacity,
      remaining = greatest(0, excluded.capacity - slots.taken),
      listed = true, revision = excluded.revision
    where slots.revision < excluded.revision and not slots.stopped
    returning *)
  select id, (saved.doctor_id, saved.starts_at, saved.ends_at)
    <> (previous.doctor_id, previous.starts_at, previous.ends_at) as has_new_doctor_or_hours
  from saved left join slots previous using (id)`);

/** Resolves to the inserted and updated slots, which `trx` has locked. */
const saveSlots = async (
  trx: Db,
  hospitalId: string,
  {revision, slots}: SlotChanges,
) => {
  const rows = JSON.stringify(
    slots.map(slot => toSlotRow(hospitalId, revision, slot)),
  );
  const [moved] = await selectMovedSlot(trx, {rows});
  if (moved) {
    throw new AppError(409, 'slot_moved', {
      en: `Slot ${moved.code} cannot change its department, date or period. Give the new slot its own code.`,
      zh: `号源 ${moved.code} 不能更改科室、日期或时段，请为新号源使用新编码。`,
    });
  }
  return upsertSlots(trx, {rows}).catch(error => {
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

/** PostgreSQL accepts at most 65,535 bind parameters in a statement. */
const INSERT_BATCH_SIZE = 1000;

const saveDepartments = async (
  trx: Db,
  hospitalId: string,
  {departments}: Schedule,
) => {
  const ids = derivePublishedIds(hospitalId);
  const queryDepartments = () =>
    trx('departments').where({hospital_id: hospitalId});
  await queryDepartments().update({listed: false});
  await trx('doctors')
    .whereIn('department_id', queryDepartments().select('id'))
    .update({listed: false});

  const departmentRows = departments.map((department, position) => ({
    id: ids.getDepartmentId(department.code),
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
      id: ids.getDoctorId(code, doctor.code),
      department_id: ids.getDepartmentId(code),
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
    for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
      const batch = rows.slice(start, start + INSERT_BATCH_SIZE);
      await trx(table).insert(batch).onConflict('id').merge();
    }
  }
};

export const createSchedules = (
  {db, clock, notifier}: Services,
  capacity: Capacity,
) => {
  const notifyOfChangedClinics = async (trx: Db, slotIds: string[]) => {
    const ids: string[] = await trx('slots')
      .joinRaw('join appointments using (department_id, date)')
      .whereRaw('slots.id = any (?) and slot_id = slots.id', [slotIds])
      .whereIn('status', ACTIVE_STATUSES)
      .pluck('appointments.id');
    const accounts = await selectAffectedAccounts(trx, {ids});
    await notifier.notify(
      trx,
      NOTIFICATIONS.clinicChanged,
      ...accounts.map(toAppointmentRecipient),
    );
  };

  const applySlotChanges = async (
    trx: Db,
    hospitalId: string,
    changes: SlotChanges,
  ) => {
    const slots = await saveSlots(trx, hospitalId, changes);
    await capacity.offerFreePlaces(
      trx,
      slots.map(({id}) => id),
    );
    await notifyOfChangedClinics(
      trx,
      slots.filter(slot => slot.has_new_doctor_or_hours).map(({id}) => id),
    );
  };

  return {
    publishSchedule: (hospitalId: string, schedule: Schedule) =>
      runTransactionWithRetry(db, async trx => {
        const {name, grade, district, address, phone, revision} = schedule;
        const updatedRows = await trx('hospitals')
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
        if (updatedRows.length === 0) {
          return;
        }
        await saveDepartments(trx, hospitalId, schedule);
        const queryFutureSlots = () =>
          trx('slots')
            .where({hospital_id: hospitalId})
            .where('date', '>=', toRegionalDate(clock.now()));
        await queryFutureSlots().orderBy('id').forNoKeyUpdate().select('id');
        await applySlotChanges(trx, hospitalId, schedule);
        await queryFutureSlots()
          .where('revision', '<', revision)
          .update({listed: false, capacity: 0, remaining: 0, revision});
      }),

    changeSlots: (hospitalId: string, changes: SlotChanges) =>
      runTransactionWithRetry(db, async trx => {
        const published: {revision: number} = requireFound(
          await trx('hospitals')
            .where({id: hospitalId})
            .forShare()
            .first('revision'),
        );
        if (changes.revision > published.revision) {
          await applySlotChanges(trx, hospitalId, changes);
        }
        return changes.slots.map(({code}) =>
          derivePublishedIds(hospitalId).getSlotId(code),
        );
      }),
  };
};
