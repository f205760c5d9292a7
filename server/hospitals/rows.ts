import type {
  Department,
  Hospital,
  Period,
  Slot,
} from '../../domain/hospitals/schemas';
import {
  localizeText,
  type CatalogueText,
  type Language,
} from '../../domain/language';
import type {LocalDate} from '../../domain/time';

export interface HospitalRow {
  id: string;
  name: CatalogueText;
  grade: string;
  district: CatalogueText;
  address: CatalogueText;
  phone: string;
}

export interface DepartmentRow {
  id: string;
  hospital_id: string;
  name: CatalogueText;
  location: CatalogueText | null;
  min_age: number | null;
  max_age: number | null;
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

export const toHospital = (row: HospitalRow, language: Language): Hospital => ({
  id: row.id,
  name: localizeText(row.name, language),
  grade: row.grade,
  district: localizeText(row.district, language),
  address: localizeText(row.address, language),
  phone: row.phone,
});

export const toDepartment = (
  row: DepartmentRow,
  language: Language,
): Department => ({
  id: row.id,
  hospitalId: row.hospital_id,
  name: localizeText(row.name, language),
  location: row.location ? localizeText(row.location, language) : undefined,
  minAge: row.min_age ?? undefined,
  maxAge: row.max_age ?? undefined,
});

export const toSlot = (row: SlotRow, language: Language): Slot => ({
  id: row.slot_id,
  hospitalId: row.hospital_id,
  departmentId: row.department_id,
  department: localizeText(row.department, language),
  doctorId: row.doctor_id,
  doctor: localizeText(row.doctor, language),
  doctorTitle: localizeText(row.doctor_title, language),
  date: row.date,
  period: row.period,
  startsAt: row.starts_at.toISOString(),
  endsAt: row.ends_at.toISOString(),
  feeFen: row.slot_fee_fen,
  remaining: row.remaining,
});
