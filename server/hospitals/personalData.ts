import type {PersonalDataHandler} from '../privacy/privacy';
import type {Appointments} from './appointments';
import {TELL_HOSPITAL} from './hospitalUpdates';
import type {Patients} from './patients';

export const createHospitalDataHandler = (
  patients: Patients,
  appointments: Appointments,
): PersonalDataHandler => ({
  async export(resident, language) {
    if (resident.access !== 'verified') {
      return {};
    }
    const rows = await appointments.visibleTo(resident).orderBy('sequence');
    return {
      patients: await patients.list(resident.id),
      appointments: rows.map(row =>
        appointments.present(row, {resident, language}),
      ),
    };
  },

  async findDeletionBlocker(trx, resident) {
    if (resident.access !== 'verified') {
      return undefined;
    }
    const untold = trx('pending_jobs')
      .where({kind: TELL_HOSPITAL})
      .whereIn(
        'subject_id',
        appointments
          .visibleTo(resident, trx)
          .select(trx.raw('cast(id as text)')),
      );
    const open =
      (await appointments.upcoming(resident, trx).first()) ??
      (await untold.first());
    return (
      open && {
        en: 'A hospital booking is still open.',
        zh: '还有未结束的预约挂号。',
      }
    );
  },

  /** The person also goes from every other account that had saved them. */
  async erase(trx, resident) {
    if (resident.access === 'verified') {
      await trx('patients').where({id_hash: resident.idHash}).delete();
    }
  },
});
