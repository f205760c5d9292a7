import type {Hospital, Period, Slot} from '../../domain/hospitals/schemas';
import {inLanguage, type CatalogueText, type Language} from '../../domain/language';
import type {LocalDate} from '../../domain/time';

export interface HospitalRow {
  id: string;
  name: CatalogueText;
  grade: string;
  district: CatalogueText;
  address: CatalogueText;
  phone: string;
}

/** A row of the `slot_details` view. */
export interface SlotRow {
  slot_id: string;
  hospital_id: string;
  department_id: string;
  department: CatalogueText;
  location: CatalogueText | null;
  doctor_id: string;
  doctor: CatalogueText;
  doctor_title: CatalogueText;
  date: LocalDate;
  period: Period;
  starts_at: Date;
  ends_at: Date;
  slot_fee_fen: number;
  remaining: number;
}

export const presentHospital = (row: HospitalRow, language: Language): Hospital => ({
  id: row.id,
  name: inLanguage(row.name, language),
  grade: row.grade,
  district: inLanguage(row.district, language),
  address: inLanguage(row.address, language),
  phone: row.phone,
});

export const presentSlot = (row: SlotRow, language: Language): Slot => ({
  id: row.slot_id,
  hospitalId: row.hospital_id,
  departmentId: row.department_id,
  department: inLanguage(row.department, language),
  doctorId: row.doctor_id,
  doctor: inLanguage(row.doctor, language),
  doctorTitle: inLanguage(row.doctor_title, language),
  date: row.date,
  period: row.period,
  startsAt: row.starts_at.toISOString(),
  endsAt: row.ends_at.toISOString(),
  feeFen: row.slot_fee_fen,
  remaining: row.remaining,
});
