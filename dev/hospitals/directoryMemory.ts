import {DAYS_AHEAD} from '../../domain/hospitals/rules';
import type {Department, Hospital} from '../../domain/hospitals/schemas';
import type {Language} from '../../domain/language';
import {requireFound} from '../../domain/errors';
import {addDays, type LocalDate} from '../../domain/time';
import type {Memory} from '../memory/memory';
import {clinicAsSlot, extraClinic, hospitalBackOffice} from './backOffice';
import {
  SAMPLE_HOSPITALS,
  sampleClinics,
  type SampleClinic,
  type SampleDepartment,
  type SampleHospital,
} from './samples';

type MemoryDepartment = SampleDepartment & {
  id: string;
  hospital: SampleHospital;
};
export type MemoryClinic = SampleClinic & {
  id: string;
  department: MemoryDepartment;
};

export const shownHospital = (
  hospital: SampleHospital,
  language: Language,
): Hospital => ({
  ...hospital,
  name: hospital.name[language],
  district: hospital.district[language],
  address: hospital.address[language],
});

export const shownDepartment = (
  department: MemoryDepartment,
  language: Language,
): Department => ({
  ...department,
  hospitalId: department.hospital.id,
  name: department.name[language],
  location: department.location[language],
});

/** The sample hospitals, given ids. */
export const createMemoryDirectory = (memory: Memory) => {
  const ids = new Map<string, string>();
  const idOf = (hospital: SampleHospital, code: string) => {
    const key = `${hospital.id} ${code}`;
    return requireFound(
      ids.set(key, ids.get(key) ?? memory.generateId()).get(key),
    );
  };
  const departments = SAMPLE_HOSPITALS.flatMap(hospital =>
    hospital.departments.map(each => ({
      ...each,
      hospital,
      id: idOf(hospital, each.code),
    })),
  );
  const clinics = new Map<string, MemoryClinic>();

  const findDepartment = (id?: string) =>
    requireFound(departments.find(each => each.id === (id ?? each.id)));

  const add = (clinic: SampleClinic, department: MemoryDepartment) => {
    const id = idOf(department.hospital, clinic.code);
    return requireFound(
      clinics.set(id, clinics.get(id) ?? {...clinic, id, department}).get(id),
    );
  };

  const slotOf = (clinic: MemoryClinic, language: Language) => {
    const {id: departmentId, hospital} = clinic.department;
    const doctorId = idOf(hospital, clinic.doctorCode);
    return clinicAsSlot(
      clinic,
      clinic.department,
      {id: clinic.id, hospitalId: hospital.id, departmentId, doctorId},
      language,
    );
  };

  memory.addRoute(hospitalBackOffice.addSlot, request => {
    const department = findDepartment(request.departmentId);
    return slotOf(
      add(extraClinic(memory.generateId(), department, request), department),
      'zh',
    );
  });

  return {
    departments,
    findDepartment,
    findClinic: (id: string) => requireFound(clinics.get(id)),
    idOf,
    slotOf,

    clinicsOf(department: MemoryDepartment, from: LocalDate) {
      for (let days = 0; days <= DAYS_AHEAD; days++) {
        sampleClinics(
          department.hospital.id,
          department,
          addDays(from, days),
        ).forEach(clinic => add(clinic, department));
      }
      return [...clinics.values()]
        .filter(clinic => clinic.department === department)
        .sort((a, b) =>
          `${a.date}${a.period}`.localeCompare(`${b.date}${b.period}`),
        );
    },
  };
};
