import {LRUCache} from 'lru-cache';
import {requireFound} from '../../domain/errors';
import {getBookingWindow} from '../../domain/hospitals/rules';
import type {BookingWindow, SlotWeek} from '../../domain/hospitals/schemas';
import type {Language} from '../../domain/language';
import {createBatchedLookup} from '../db/batchedLookup';
import type {Db} from '../db/connect';
import {prepareStatement} from '../db/statements';
import type {CoreServices} from '../services';
import {
  toDepartment,
  toHospital,
  toSlot,
  type DepartmentRow,
  type HospitalRow,
  type SlotRow,
} from './rows';

const MAX_CACHED_SLOTS = 20_000;

interface WeekQuery extends Pick<BookingWindow, 'firstDate' | 'lastDate'> {
  departmentId: string;
  now: Date;
}

interface WeekState {
  /** Changes whenever anything in the response changes, other than a `remaining` count. */
  version: string;
  /** The slots' `remaining` counts in id order, comma-separated. */
  counts: string;
}

interface CachedWeek extends WeekState {
  week: SlotWeek;
  body: Buffer;
}

const IS_OPEN_SLOT = `
  department_id = :departmentId and date between :firstDate and :lastDate
  and ends_at > :now and listed`;

// Publishing raises the hospital's revision, and every other edit of a slot raises the slot's.
const WEEK_STATE = `
  select counts,
    concat_ws(' ', daterange(:firstDate, :lastDate), hospitals.revision, checksum) as version
  from (
    select sum(uuid_hash_extended(id, revision)) as checksum,
      coalesce(string_agg(cast(remaining as text), ',' order by id), '') as counts
    from slots where ${IS_OPEN_SLOT}) open_slots,
    departments join hospitals on hospitals.id = hospital_id
  where departments.id = :departmentId`;

const selectDepartment = prepareStatement<
  DepartmentRow & WeekState & {hospital: HospitalRow},
  WeekQuery
>(`
  select departments.*, to_json(hospitals) as hospital, state.*
  from (${WEEK_STATE}) state, departments join hospitals on hospitals.id = hospital_id
  where departments.id = :departmentId`);

const selectOpenSlots = prepareStatement<SlotRow, WeekQuery>(`
  select * from slot_details where ${IS_OPEN_SLOT}
  order by starts_at, doctor_position, slot_id`);

const serializeWeek = (week: SlotWeek) => Buffer.from(JSON.stringify(week));

const updateCounts = (cached: CachedWeek, counts: string) => {
  const remainingCounts = counts.split(',');
  cached.week.items
    .toSorted((a, b) => (a.id < b.id ? -1 : 1))
    .forEach((slot, index) => {
      slot.remaining = Number(remainingCounts[index]);
    });
  cached.counts = counts;
  cached.body = serializeWeek(cached.week);
};

/**
 * A department's week of slots. Every request reads the current version and counts from the
 * database, so no process serves an old count. Only the unchanged remainder is reused.
 */
export const createSlotWeeks = ({db, clock, settings}: CoreServices) => {
  const cache = new LRUCache<string, CachedWeek>({
    maxSize: MAX_CACHED_SLOTS,
    sizeCalculation: ({week}) => week.items.length + 1,
  });

  const findWeekState = createBatchedLookup<WeekState, WeekQuery>(
    db,
    {
      departmentId: 'uuid',
      firstDate: 'date',
      lastDate: 'date',
      now: 'timestamptz',
    },
    WEEK_STATE,
  );

  /** `trx` must be a repeatable read, so that the version describes exactly these slots. */
  const loadWeek = async (
    trx: Db,
    query: WeekQuery & BookingWindow,
    language: Language,
  ): Promise<CachedWeek> => {
    const department = requireFound((await selectDepartment(trx, query))[0]);
    const rows = await selectOpenSlots(trx, query);
    const week = {
      firstDate: query.firstDate,
      lastDate: query.lastDate,
      nextReleaseAt: query.nextReleaseAt,
      hospital: toHospital(department.hospital, language),
      department: toDepartment(department, language),
      items: rows.map(row => toSlot(row, language)),
    };
    const {version, counts} = department;
    return {version, counts, week, body: serializeWeek(week)};
  };

  return {
    /** Resolves to the JSON body of `listSlots`. */
    async serializeSlots(departmentId: string, language: Language) {
      const now = clock.now();
      const window = getBookingWindow(now, settings.slotReleaseTime);
      const query = {departmentId, now, ...window};
      const {version, counts} = requireFound(await findWeekState(query));

      const key = `${departmentId} ${language}`;
      let cached = cache.get(key);
      if (cached?.version !== version) {
        cached = await db.transaction(trx => loadWeek(trx, query, language), {
          isolationLevel: 'repeatable read',
        });
        cache.set(key, cached);
      } else if (cached.counts !== counts) {
        updateCounts(cached, counts);
      }
      return cached.body;
    },
  };
};
