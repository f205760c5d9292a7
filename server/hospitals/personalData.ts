import {toRegionalDate} from '../../domain/time';
import type {PersonalDataHandler} from '../privacy/privacy';
import type {Services} from '../services';
import {
  ACTIVE_STATUSES,
  queryVisibleAppointments,
  type Appointments,
} from './appointments';
import {HOSPITAL_SYNC_JOB} from './hospitalSync';
import type {Patients} from './patients';
import {queryVisiblePatientIds} from './visits';
import type {Waitlist} from './waitlist';

interface Dependencies {
  patients: Patients;
  appointments: Appointments;
  waitlist: Waitlist;
}

export const createHospitalDataHandler = (
  {db, clock, privacy}: Services,
  {patients, appointments, waitlist}: Dependencies,
): PersonalDataHandler => ({
  async export(resident, language) {
    if (resident.access !== 'verified') {
      return {};
    }
    const viewer = {resident, language};
    const rows = await queryVisibleAppointments(db, resident).orderBy(
      'sequence',
    );
    return {
      patients: await patients.listPatients(resident.id),
      appointments: rows.map(row => appointments.toAppointment(row, viewer)),
      waitlist: await waitlist.listEntries(viewer),
    };
  },

  async findDeletionBlocker(trx, resident) {
    if (resident.access !== 'verified') {
      return undefined;
    }
    // The foreign key makes a concurrent booking wait for this lock, so `erase` cannot delete one.
    await queryVisiblePatientIds(trx, resident).orderBy('id').forUpdate();
    const activeAppointment = await queryVisibleAppointments(trx, resident)
      .whereIn('status', ACTIVE_STATUSES)
      .where('date', '>=', toRegionalDate(clock.now()))
      .first();
    const pendingSyncJob = await trx('pending_jobs')
      .where({kind: HOSPITAL_SYNC_JOB})
      .whereIn(
        'subject_id',
        queryVisibleAppointments(trx, resident).select(
          trx.raw('cast(id as text)'),
        ),
      )
      .first();
    return activeAppointment || pendingSyncJob
      ? {en: 'A hospital booking is still open.', zh: '还有未结束的预约挂号。'}
      : undefined;
  },

  /** Also removes the person from every other account that saved them. */
  async erase(trx, resident) {
    if (resident.access === 'verified') {
      // A cascading delete would not release offered places.
      await waitlist.deleteEntries(trx, query =>
        query.whereIn('patient_id', queryVisiblePatientIds(trx, resident)),
      );
      const deletedRows: {user_id: string}[] = await trx('patients')
        .where({id_hash: resident.idHash})
        .delete('user_id');
      await privacy.eraseStoredResponses(
        trx,
        deletedRows.map(row => row.user_id),
        resident.realName,
      );
    }
  },

  async onConsentWithdrawn(trx, resident, kind) {
    if (kind === 'child_data') {
      await patients.removeChildren(trx, resident.id);
    } else if (kind === 'health_data') {
      await waitlist.deleteEntries(trx, query =>
        query.whereIn(
          'patient_id',
          trx('patients').where({user_id: resident.id}).select('id'),
        ),
      );
    }
  },
});
