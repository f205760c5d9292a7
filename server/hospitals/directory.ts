import type {Department, Doctor} from '../../domain/hospitals/schemas';
import {
  localizeText,
  type CatalogueText,
  type Language,
} from '../../domain/language';
import {requireFound} from '../../domain/errors';
import type {CoreServices} from '../services';
import {
  toDepartment,
  toHospital,
  type DepartmentRow,
  type HospitalRow,
} from './rows';

interface DoctorRow {
  id: string;
  name: CatalogueText;
  title: CatalogueText;
  specialty: CatalogueText | null;
}

export const createDirectory = ({db}: CoreServices) => {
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
  };
};
