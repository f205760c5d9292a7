import {bookingWindow} from '../../domain/hospitals/rules';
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
import {
  presentHospital,
  presentSlot,
  type HospitalRow,
  type SlotRow,
} from './rows';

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

const openSlots = prepareStatement<
  SlotRow,
  {departmentId: string; firstDate: LocalDate; lastDate: LocalDate; now: Date}
>(`
  select * from slot_details
  where department_id = :departmentId and date between :firstDate and :lastDate
    and ends_at > :now and listed
  order by starts_at, doctor_position, slot_id`);

const findDepartment = prepareStatement<
  DepartmentRow & {hospital: HospitalRow},
  {departmentId: string}
>(`
  select departments.*, to_json(hospitals) as hospital
  from departments join hospitals on hospitals.id = hospital_id
  where departments.id = :departmentId`);

const presentDepartment = (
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

/** What residents browse: hospitals, their departments, doctors and slots. */
export const createDirectory = ({db, clock, settings}: CoreServices) => {
  /** An empty list is an answer only if its parent exists. */
  const under = async <Row>(table: string, id: string, rows: Row[]) => {
    if (rows.length === 0) {
      requireFound(await db(table).where({id}).first('id'));
    }
    return rows;
  };

  return {
    async hospitals(language: Language) {
      const rows = await db<HospitalRow>('hospitals').orderBy('id');
      return rows.map(row => presentHospital(row, language));
    },

    async departments(
      hospitalId: string,
      language: Language,
    ): Promise<Department[]> {
      const rows: DepartmentRow[] = await db('departments')
        .where({hospital_id: hospitalId, listed: true})
        .orderBy('position');
      return (await under('hospitals', hospitalId, rows)).map(row =>
        presentDepartment(row, language),
      );
    },

    async doctors(departmentId: string, language: Language): Promise<Doctor[]> {
      const rows: DoctorRow[] = await db('doctors')
        .where({department_id: departmentId, listed: true})
        .orderBy('position');
      return (await under('departments', departmentId, rows)).map(row => ({
        id: row.id,
        departmentId,
        name: localizeText(row.name, language),
        title: localizeText(row.title, language),
        specialty: row.specialty
          ? localizeText(row.specialty, language)
          : undefined,
      }));
    },

    async slots(departmentId: string, language: Language): Promise<SlotWeek> {
      const now = clock.now();
      const window = bookingWindow(now, settings.slotReleaseTime);
      const [rows, [found]] = await Promise.all([
        openSlots(db, {...window, departmentId, now}),
        findDepartment(db, {departmentId}),
      ]);
      const department = requireFound(found);
      return {
        ...window,
        hospital: presentHospital(department.hospital, language),
        department: presentDepartment(department, language),
        items: rows.map(row => presentSlot(row, language)),
      };
    },
  };
};
