import {localizeText} from '../../domain/language';
import type {Services} from '../services';
import {appointmentDetails} from './appointments';

export const TELL_HOSPITAL = 'tell_hospital';

/** Sends the appointment as it stands when the job runs, so updates can't arrive out of order. */
export const createHospitalUpdates = ({
  db,
  jobs,
  upstream,
  vault,
  privacy,
}: Services) =>
  jobs.define(TELL_HOSPITAL, async appointmentId => {
    const row = await appointmentDetails(db).where({id: appointmentId}).first();
    if (row?.status === 'cancelled') {
      await upstream.hospitals(row.hospital_id).cancel({appointmentId});
    } else if (row?.status === 'booked') {
      const {code} = await db('slots').where({id: row.slot_id}).first('code');
      await upstream.hospitals(row.hospital_id).book({
        appointmentId,
        slotCode: code,
        checkInCode: row.check_in_code,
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

export type HospitalUpdates = ReturnType<typeof createHospitalUpdates>;
