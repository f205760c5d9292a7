import {maskIdNumber} from '../../domain/account/idNumber';
import type {PageRequest} from '../../domain/endpoint';
import type {
  Appointment,
  AppointmentStatus,
  Relation,
} from '../../domain/hospitals/schemas';
import {localizeText, type Language} from '../../domain/language';
import {requireFound} from '../../domain/errors';
import {toRegionalDate} from '../../domain/time';
import type {VerifiedResident} from '../account/sessions';
import type {CoreServices} from '../services';
import type {Db} from '../db/connect';
import {paginateNewestFirst} from '../db/pagination';
import {
  presentHospital,
  presentSlot,
  type HospitalRow,
  type SlotRow,
} from './rows';

export interface AppointmentRow extends SlotRow {
  id: string;
  sequence: number;
  user_id: string;
  patient_id: string;
  status: AppointmentStatus;
  fee_fen: number;
  payment_id: string | null;
  refund: 'pending' | 'refunded' | null;
  check_in_code: string;
  created_at: Date;
  hold_expires_at: Date;
  patient_name: string;
  id_encrypted: Buffer;
  relation: Relation;
  hospital: HospitalRow;
}

export interface Viewer {
  resident: VerifiedResident;
  language: Language;
}

/** Selects an `AppointmentRow` for each row of `source`, which has the columns of `appointments`. */
export const selectAppointments = (source: string) => `
  select a.id, a.sequence, a.user_id, a.patient_id, a.status, a.fee_fen, a.payment_id,
    a.check_in_code, a.created_at, a.hold_expires_at, slot_details.*,
    patients.name as patient_name, patients.id_encrypted, patients.relation,
    to_json(hospitals) as hospital,
    (select case when refund_pending then 'pending' when status = 'refunded' then 'refunded' end
      from payments where id = a.payment_id) as refund
  from ${source} a
  join slot_details using (slot_id)
  join patients on patients.id = a.patient_id
  join hospitals on hospitals.id = slot_details.hospital_id`;

export const appointmentDetails = (db: Db) =>
  db.from<AppointmentRow, AppointmentRow[]>(
    db.raw(`(${selectAppointments('appointments')}) as details`),
  );

const UPCOMING = "(status in ('pending_payment', 'booked') and date >= ?)";

/** Reads appointments as a resident may see them: those they made, and those made in their name. */
export const createAppointments = ({db, clock, vault}: CoreServices) => {
  const visibleTo = ({id, idHash}: VerifiedResident, on = db) =>
    appointmentDetails(on).whereIn(
      'patient_id',
      on('patients')
        .where({user_id: id})
        .orWhere({id_hash: idHash})
        .select('id'),
    );

  const present = (
    row: AppointmentRow,
    {resident, language}: Viewer,
  ): Appointment => {
    const bookedByOther = row.user_id !== resident.id;
    return {
      id: row.id,
      slotId: row.slot_id,
      patientId: bookedByOther ? resident.id : row.patient_id,
      status: row.status,
      paymentId: (!bookedByOther && row.payment_id) || undefined,
      checkInCode: row.status === 'booked' ? row.check_in_code : '',
      feeFen: row.fee_fen,
      refund: row.refund ?? undefined,
      createdAt: row.created_at.toISOString(),
      holdExpiresAt: row.hold_expires_at.toISOString(),
      bookedByOther,
      slot: presentSlot(row, language),
      hospital: presentHospital(row.hospital, language),
      location: row.location ? localizeText(row.location, language) : undefined,
      patient: {
        name: row.patient_name,
        idNumberMasked: maskIdNumber(vault.decrypt(row.id_encrypted)),
        relation: bookedByOther ? 'self' : row.relation,
      },
    };
  };

  const find = async (
    resident: VerifiedResident,
    id: string,
  ): Promise<AppointmentRow> =>
    requireFound(await visibleTo(resident).where({id}).first());

  const upcoming = (resident: VerifiedResident, on = db) =>
    visibleTo(resident, on).whereRaw(UPCOMING, [toRegionalDate(clock.now())]);

  return {
    visibleTo,
    upcoming,
    present,
    find,

    read: async (id: string, viewer: Viewer) =>
      present(await find(viewer.resident, id), viewer),

    list(
      {when, ...page}: PageRequest & {when?: 'upcoming' | 'past'},
      viewer: Viewer,
    ) {
      const query = visibleTo(viewer.resident);
      if (when) {
        query.whereRaw(`${UPCOMING} = ?`, [
          toRegionalDate(clock.now()),
          when === 'upcoming',
        ]);
      }
      return paginateNewestFirst(query, page, (row: AppointmentRow) =>
        present(row, viewer),
      );
    },
  };
};

export type Appointments = ReturnType<typeof createAppointments>;
