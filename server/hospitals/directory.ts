import {getBookingWindow} from '../../domain/hospitals/rules';
import type {
  Department,
  Doctor,
  SlotWeek,
} from '../../domain/hospitals/schemas';
import {
  localizeText,
  type CatalogueText,
  type Language,
} from '../../domain/language';
import {requireFound} from '../../domain/errors';
import type {LocalDate} from '../../domain/time';
import type {CoreServices} from '../services';
import {prepareStatement} from '../db/statements';
import {toHospital, toSlot, type HospitalRow, type SlotRow} from './rows';

interface DepartmentRow {
  id: string;
  hospital_id: string;
  name: CatalogueText;
  location: CatalogueText | null;
  min_age: number | null;
  max_age: number | null;
}

interface DoctorRow {
  id: string;
  name: CatalogueText;
  title: CatalogueText;
  specialty: CatalogueText | null;
}

const selectOpenSlots = prepareStatement<
  SlotRow,
  {departmentId: string; firstDate: LocalDate; lastDate: LocalDate; now: Date}
>(`
  select * from slot_details
  where department_id = :departmentId and date between :firstDate and :lastDate
    and ends_at > :now and listed
  order by starts_at, doctor_position, slot_id`);

const selectDepartment = prepareStatement<
  DepartmentRow & {hospital: HospitalRow},
  {departmentId: string}
>(`
  select departments.*, to_json(hospitals) as hospital
  from departments join hospitals on hospitals.id = hospital_id
  where departments.id = :departmentId`);

const toDepartment = (row: DepartmentRow, language: Language): Department => ({
  id: row.id,
  hospitalId: row.hospital_id,
  name: localizeText(row.name, language),
  location: row.location ? localizeText(row.location, language) : undefined,
  minAge: row.min_age ?? undefined,
  maxAge: row.max_age ?? undefined,
});

export const createDirectory = ({db, clock, settings}: CoreServices) => {
  /** Returns `rows`, or throws 404 if it is empty because `table` has no row with `id`. */
  const requireParent = async <Row>(table: string, id: string, rows: Row[]) => {
    if (rows.length === 0) {
      requireFound(await db(table).where({id}).first('id'));
    }
    return rows;
  };

  return {
    async listHospitals(language: Language) {
      const rows = await db<HospitalRow>('hospitals').orderBy('id');
      return rows.map(row => toHospital(row, language));
    },

    async listDepartments(
      hospitalId: string,
      language: Language,
    ): Promise<Department[]> {
      const rows: DepartmentRow[] = await db('departments')
        .where({hospital_id: hospitalId, listed: true})
        .orderBy('position');
      return (await requireParent('hospitals', hospitalId, rows)).map(row =>
        toDepartment(row, language),
      );
    },

    async listDoctors(
      departmentId: string,
      language: Language,
    ): Promise<Doctor[]> {
      const rows: DoctorRow[] = await db('doctors')
        .where({department_id: departmentId, listed: true})
        .orderBy('position');
      return (await requireParent('departments', departmentId, rows)).map(
        row => ({
          id: row.id,
          departmentId,
          name: localizeText(row.name, language),
          title: localizeText(row.title, language),
          specialty: row.specialty
            ? localizeText(row.specialty, language)
            : undefined,
        }),
      );
    },

    async listSlots(
      departmentId: string,
      language: Language,
    ): Promise<SlotWeek> {
      const now = clock.now();
      const window = getBookingWindow(now, settings.slotReleaseTime);
      const [rows, [departmentRow]] = await Promise.all([
        selectOpenSlots(db, {...window, departmentId, now}),
        selectDepartment(db, {departmentId}),
      ]);
      const department = requireFound(departmentRow);
      return {
        ...window,
        hospital: toHospital(department.hospital, language),
        department: toDepartment(department, language),
        items: rows.map(row => toSlot(row, language)),
      };
    },
  };
};
