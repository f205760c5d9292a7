import {MAX_PAGE_ROWS} from '../../domain/endpoint';
import type {hospitalEndpoints} from '../../domain/hospitals/endpoints';
import {listDates} from '../../domain/hospitals/rules';
import type {Department} from '../../domain/hospitals/schemas';
import {
  createDirectoryIndex,
  type DirectoryIndex,
} from '../../domain/hospitals/search';
import type {Language} from '../../domain/language';
import type {Handlers, Memory} from '../memory/memory';
import type {StoredDepartment} from './clinicStore';
import {toHospital, type HospitalState} from './memoryState';
import {SAMPLE_HOSPITALS} from './samples';

const toDepartment = (
  department: StoredDepartment,
  language: Language,
): Department => ({
  ...department,
  hospitalId: department.hospital.id,
  name: department.name[language],
  location: department.location[language],
});

export const createMemoryDirectory = (memory: Memory, state: HospitalState) => {
  const {clinics} = state;
  let cachedIndex: DirectoryIndex | undefined;

  const listDoctors = (department: StoredDepartment) =>
    department.doctors.map(doctor => ({
      ...doctor,
      id: clinics.getDoctorId(department, doctor.code),
      departmentId: department.id,
      department: department.name,
      hospital: department.hospital,
    }));

  const getIndex = () =>
    (cachedIndex ??= createDirectoryIndex(
      SAMPLE_HOSPITALS,
      clinics.departments.flatMap(listDoctors),
    ));

  const listOpenSlots = (department: StoredDepartment, language: Language) => {
    const {firstDate, lastDate} = state.getWindow();
    const now = memory.clock.now();
    return clinics
      .listClinics(department, listDates(firstDate, lastDate))
      .map(({id}) => state.getSlot(id, language))
      .filter(slot => slot.date <= lastDate && new Date(slot.endsAt) > now);
  };

  memory.search.addSource('visitor', async (query, language) =>
    getIndex().findHospitalHits(query, language),
  );
  memory.search.addSource('visitor', async (query, language) =>
    getIndex().findDoctorHits(query, language),
  );

  return {
    async listHospitals(_, {language}) {
      await memory.applyFault('hospitals');
      return {
        items: SAMPLE_HOSPITALS.map(hospital => toHospital(hospital, language)),
      };
    },

    listDepartments: ({id}, {language}) => ({
      items: clinics.departments
        .filter(({hospital}) => hospital.id === id)
        .map(department => toDepartment(department, language)),
    }),

    listDoctors: ({id}, {language}) => ({
      items: listDoctors(clinics.getDepartment(id)).map(doctor => ({
        ...doctor,
        name: doctor.name[language],
        title: doctor.title[language],
        specialty: doctor.specialty[language],
      })),
    }),

    listSlots({id}, {language}) {
      const department = clinics.getDepartment(id);
      return {
        ...state.getWindow(),
        hospital: toHospital(department.hospital, language),
        department: toDepartment(department, language),
        items: listOpenSlots(department, language),
      };
    },

    listSpecialties: (_, {language}) => ({
      items: getIndex().listSpecialties(language),
    }),

    async listEarliestSlots({q, district, date}, {language}) {
      await memory.applyFault('hospitals');
      const doctorIds = new Set(getIndex().findDoctorIds(q, district));
      const items = clinics.departments
        .filter(department =>
          listDoctors(department).some(({id}) => doctorIds.has(id)),
        )
        .flatMap(department =>
          listOpenSlots(department, language).map(slot => ({
            ...slot,
            hospital: toHospital(department.hospital, language),
          })),
        )
        .filter(slot => doctorIds.has(slot.doctorId) && slot.remaining > 0)
        .filter(slot => !date || slot.date === date)
        .sort((a, b) => a.startsAt.localeCompare(b.startsAt))
        .slice(0, MAX_PAGE_ROWS);
      return {...state.getWindow(), items};
    },
  } satisfies Partial<Handlers<typeof hospitalEndpoints>>;
};
