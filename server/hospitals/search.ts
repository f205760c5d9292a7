import {LRUCache} from 'lru-cache';
import {MAX_PAGE_ROWS} from '../../domain/endpoint';
import {getBookingWindow} from '../../domain/hospitals/rules';
import type {
  EarliestSlots,
  EarliestSlotsRequest,
} from '../../domain/hospitals/schemas';
import {
  createDirectoryIndex,
  type DirectoryIndex,
  type SearchableDoctor,
} from '../../domain/hospitals/search';
import type {Language} from '../../domain/language';
import {addDays, parseRegionalTime} from '../../domain/time';
import {prepareStatement} from '../db/statements';
import type {CoreServices} from '../services';
import {toHospital, toSlot, type HospitalRow, type SlotRow} from './rows';

const selectRevisions = prepareStatement<object, object>(
  'select id, revision from hospitals order by id',
);

const selectListedDoctors = prepareStatement<SearchableDoctor, object>(`
  select doctors.id, department_id as "departmentId", doctors.name, specialty,
    departments.name as department, to_json(hospitals) as hospital
  from doctors
  join departments on departments.id = department_id
  join hospitals on hospitals.id = hospital_id
  where doctors.listed
  order by doctors.position, hospitals.id, departments.position`);

// Not a prepared statement: a generic plan scans `doctorIds` linearly for every slot.
const EARLIEST_SLOTS_QUERY = `
  select slot_details.*, to_json(hospitals) as hospital
  from slot_details join hospitals on hospitals.id = hospital_id
  where slot_id = any (array(
    select id from slots
    where starts_at >= :startsFrom and starts_at < :startsBefore and ends_at > :now
      and remaining > 0 and doctor_id = any (cast(:doctorIds as uuid[]))
    order by starts_at, id limit ${MAX_PAGE_ROWS}))
  order by starts_at, hospital_id, department_id, doctor_position, slot_id`;

export const createDirectorySearch = ({db, clock, settings}: CoreServices) => {
  // Keyed by the hospitals' revisions, so a schedule published to any process invalidates it.
  const indexCache = new LRUCache<string, DirectoryIndex>({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: async () =>
      createDirectoryIndex(
        await db<HospitalRow>('hospitals').orderBy('id'),
        await selectListedDoctors(db, {}),
      ),
  });

  const getIndex = async () =>
    indexCache.forceFetch(JSON.stringify(await selectRevisions(db, {})));

  return {
    listSpecialties: async (language: Language) =>
      (await getIndex()).listSpecialties(language),

    findHospitalHits: async (query: string, language: Language) =>
      (await getIndex()).findHospitalHits(query, language),

    findDoctorHits: async (query: string, language: Language) =>
      (await getIndex()).findDoctorHits(query, language),

    async listEarliestSlots(
      {q, district, date}: EarliestSlotsRequest,
      language: Language,
    ): Promise<EarliestSlots> {
      const now = clock.now();
      const window = getBookingWindow(now, settings.slotReleaseTime);
      if (date && (date < window.firstDate || date > window.lastDate)) {
        return {...window, items: []};
      }
      const dayAfterLast = addDays(date ?? window.lastDate, 1);
      const {rows}: {rows: (SlotRow & {hospital: HospitalRow})[]} =
        await db.raw(EARLIEST_SLOTS_QUERY, {
          doctorIds: (await getIndex()).findDoctorIds(q, district),
          startsFrom: parseRegionalTime(date ?? window.firstDate, '00:00'),
          startsBefore: parseRegionalTime(dayAfterLast, '00:00'),
          now,
        });
      return {
        ...window,
        items: rows.map(row => ({
          ...toSlot(row, language),
          hospital: toHospital(row.hospital, language),
        })),
      };
    },
  };
};
