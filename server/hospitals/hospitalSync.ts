import {localizeText} from '../../domain/language';
import type {Services} from '../services';
import {deriveCheckInCode, queryAppointmentDetails} from './appointments';

export const HOSPITAL_SYNC_JOB = 'sync_appointment';

/** Sends the appointment's current state. An attempt that timed out can arrive last, so it carries `revision`. */
export const createHospitalSync = ({
  db,
  jobs,
  upstream,
  vault,
  privacy,
}: Services) =>
  jobs.define(HOSPITAL_SYNC_JOB, async appointmentId => {
    const row = await queryAppointmentDetails(db)
      .where({id: appointmentId})
      .first();
    if (row?.status === 'cancelled') {
      await upstream.hospitals(row.hospital_id).cancel({appointmentId});
    } else if (row?.status === 'booked') {
      const {code} = await db('slots').where({id: row.slot_id}).first('code');
      await upstream.hospitals(row.hospital_id).book({
        appointmentId,
        revision: row.revision,
        slotCode: code,
        checkInCode: deriveCheckInCode(vault, row.id),
        patient: {
          name: row.patient_name,
          idNumber: vault.decrypt(row.id_encrypted),
        },
      });
      const {name} = row.hospital;
      await privacy.logAccess(db, row.user_id, 'data_sent', {
        en: `A patient’s name and ID number were sent to ${localizeText(name, 'en')}`,
        zh: `就诊人姓名和身份证号已发送给${name.zh}`,
      });
    }
  });

export type HospitalSync = ReturnType<typeof createHospitalSync>;
