import {requireFound} from '../../domain/errors';
import type {Slot} from '../../domain/hospitals/schemas';
import type {Language} from '../../domain/language';
import {parseRegionalTime, type LocalDate} from '../../domain/time';
import type {derivePublishedIds} from '../../server/hospitals/schedules';
import type {AddBackOfficeRoute} from '../backOffice/endpoint';
import {hospitalBackOffice} from './backOffice';
import {
  CLINIC_HOURS,
  generateClinics,
  type SampleClinic,
} from './sampleClinics';
import {
  SAMPLE_HOSPITALS,
  type SampleDepartment,
  type SampleHospital,
} from './samples';

export type StoredDepartment = SampleDepartment & {
  id: string;
  hospital: SampleHospital;
};

export interface Clinic extends SampleClinic {
  id: string;
  hospitalId: string;
  departmentId: string;
  isStopped: boolean;
}

interface Options {
  deriveIds: typeof derivePublishedIds;
  generateCode(): string;
  /** The clinics that the back office added or changed, by id. */
  changedClinics: Map<string, Clinic>;
  addRoute: AddBackOfficeRoute;
  onChanged?(clinic: Clinic): Promise<unknown>;
}

/** The sample hospitals' own schedules, and the back-office routes that edit them. */
export const createClinicStore = (options: Options) => {
  const {deriveIds, changedClinics, addRoute} = options;
  const generatedClinics = new Map<string, Clinic>();
  const departments: StoredDepartment[] = SAMPLE_HOSPITALS.flatMap(hospital =>
    hospital.departments.map(department => ({
      ...department,
      hospital,
      id: deriveIds(hospital.id).getDepartmentId(department.code),
    })),
  );

  /** Defaults to the first department, which has no age limit. */
  const getDepartment = (id = departments[0]?.id) =>
    requireFound(departments.find(department => department.id === id));

  const getClinic = (id: string) =>
    requireFound(changedClinics.get(id) ?? generatedClinics.get(id));

  const getDoctorId = (department: StoredDepartment, doctorCode: string) =>
    deriveIds(department.hospital.id).getDoctorId(department.code, doctorCode);

  const toClinic = (
    sample: SampleClinic,
    {id: departmentId, hospital}: StoredDepartment,
  ): Clinic => ({
    ...sample,
    id: deriveIds(hospital.id).getSlotId(sample.code),
    hospitalId: hospital.id,
    departmentId,
    isStopped: false,
  });

  /** The department's generated clinics on `dates`, and its changed clinics on any date. */
  const listClinics = (department: StoredDepartment, dates: LocalDate[]) => {
    const generated = dates
      .flatMap(date =>
        generateClinics(department.hospital.id, department, date),
      )
      .map(sample => toClinic(sample, department));
    generated.forEach(clinic => generatedClinics.set(clinic.id, clinic));
    return [
      ...generated.filter(({id}) => !changedClinics.has(id)),
      ...[...changedClinics.values()].filter(
        clinic => clinic.departmentId === department.id && !clinic.isStopped,
      ),
    ].sort(
      (a, b) =>
        a.date.localeCompare(b.date) ||
        a.period.localeCompare(b.period) ||
        a.doctorCode.localeCompare(b.doctorCode),
    );
  };

  const toUnbookedSlot = (clinic: Clinic, language: Language): Slot => {
    const {id, hospitalId, departmentId, date, period, feeFen} = clinic;
    const department = getDepartment(departmentId);
    const doctor = requireFound(
      department.doctors.find(({code}) => code === clinic.doctorCode),
    );
    const {from, to} = CLINIC_HOURS[period];
    return {
      id,
      hospitalId,
      departmentId,
      department: department.name[language],
      doctorId: getDoctorId(department, doctor.code),
      doctor: doctor.name[language],
      doctorTitle: doctor.title[language],
      date,
      period,
      startsAt: parseRegionalTime(date, from).toISOString(),
      endsAt: parseRegionalTime(date, to).toISOString(),
      feeFen,
      remaining: clinic.capacity,
    };
  };

  const saveClinic = async (clinic: Clinic) => {
    changedClinics.set(clinic.id, clinic);
    await options.onChanged?.(clinic);
  };

  addRoute(hospitalBackOffice.addSlot, async request => {
    const department = getDepartment(request.departmentId);
    const sample = {
      code: options.generateCode(),
      departmentCode: department.code,
      doctorCode: requireFound(department.doctors[0]).code,
      date: request.date,
      period: request.period,
      feeFen: request.feeFen,
      capacity: request.remaining,
    };
    const clinic = toClinic(sample, department);
    await saveClinic(clinic);
    return toUnbookedSlot(clinic, 'zh');
  });

  addRoute(
    hospitalBackOffice.listSlots,
    ({hospitalId, departmentCode, date}) => {
      const departmentId =
        deriveIds(hospitalId).getDepartmentId(departmentCode);
      return {
        items: listClinics(getDepartment(departmentId), [date])
          .filter(clinic => clinic.date === date)
          .map(clinic => toUnbookedSlot(clinic, 'en')),
      };
    },
  );

  addRoute(hospitalBackOffice.setCapacity, ({id, capacity}) =>
    saveClinic({...getClinic(id), capacity}),
  );

  addRoute(hospitalBackOffice.stopSlot, ({id}) =>
    saveClinic({...getClinic(id), capacity: 0, isStopped: true}),
  );

  return {
    departments,
    getDepartment,
    getDoctorId,
    getClinic,
    listClinics,
    toUnbookedSlot,
  };
};
