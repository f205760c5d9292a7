import {maskIdNumber} from '../../domain/account/idNumber';
import type {PatientSummary, Relation} from '../../domain/hospitals/schemas';
import type {Language} from '../../domain/language';
import type {VerifiedResident} from '../account/sessions';
import type {Db} from '../db/connect';
import type {Vault} from '../vault';
import {toHospital, toSlot, type HospitalRow, type SlotRow} from './rows';

/** The columns that an appointment and a waitlist entry share: a patient and a slot. */
export interface VisitRow extends SlotRow {
  id: string;
  sequence: number;
  user_id: string;
  patient_id: string;
  patient_name: string;
  id_encrypted: Buffer;
  relation: Relation;
  hospital: HospitalRow;
}

export interface Viewer {
  resident: VerifiedResident;
  language: Language;
}

/** Selects a `VisitRow` and `extraColumns` for each row of `relation`, which is aliased `source`. */
export const buildVisitQuery = (relation: string, extraColumns: string) => `
  select source.id, source.sequence, source.user_id, source.patient_id, slot_details.*,
    patients.name as patient_name, patients.id_encrypted, patients.relation,
    to_json(hospitals) as hospital, ${extraColumns}
  from ${relation} source
  join slot_details using (slot_id)
  join patients on patients.id = source.patient_id
  join hospitals on hospitals.id = slot_details.hospital_id`;

/** A resident sees the visits of their saved patients, and those that others arranged in their name. */
export const queryVisiblePatientIds = (
  db: Db,
  {id, idHash}: VerifiedResident,
) =>
  db('patients').where({user_id: id}).orWhere({id_hash: idHash}).select('id');

export const toVisit = (
  row: VisitRow,
  {resident, language}: Viewer,
  vault: Vault,
) => {
  const isCreator = row.user_id === resident.id;
  const patient: PatientSummary = {
    name: row.patient_name,
    idNumberMasked: maskIdNumber(vault.decrypt(row.id_encrypted)),
    relation: isCreator ? row.relation : 'self',
  };
  return {
    id: row.id,
    slotId: row.slot_id,
    patientId: isCreator ? row.patient_id : resident.id,
    slot: toSlot(row, language),
    hospital: toHospital(row.hospital, language),
    patient,
  };
};
