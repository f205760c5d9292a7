import {getOfferExpiry} from '../../domain/hospitals/waitlist';
import {toRegionalDate, type LocalDate} from '../../domain/time';
import type {Db} from '../db/connect';
import {prepareStatement} from '../db/statements';
import type {Services} from '../services';
import {runTransactionWithRetry} from './conflicts';
import {buildEligibilityCondition, buildFreeSeatQuery} from './eligibilitySql';
import {createOfferNotification, toWaitlistRecipient} from './notifications';

interface LockedSlot {
  id: string;
  department_id: string;
  fee_fen: number;
}

/** Locks in id order, which keeps transactions over several slots from deadlocking. */
export const lockSlots = (trx: Db, slotIds: string[]): Promise<LockedSlot[]> =>
  trx('slots')
    .whereRaw('id = any (?)', [slotIds])
    .orderBy('id')
    .forNoKeyUpdate()
    .select('id', 'department_id', 'fee_fen');

const decrementTaken = prepareStatement<never, {slotIds: string[]}>(`
  with released as (
    select id, count(*) as place_count from unnest(cast(:slotIds as uuid[])) id group by id),
  locked as (
    select id, place_count from slots join released using (id)
    order by id for no key update of slots)
  update slots
  set taken = taken - place_count, remaining = greatest(0, capacity - (taken - place_count))
  from locked where slots.id = locked.id`);

const ACTIVE_APPOINTMENT = 'other.date >= :today';

/** For each slot with free places, that many of its first eligible waiting entries. */
const OFFER_CANDIDATES = `
  slots
  join departments on departments.id = slots.department_id and slots.remaining > 0
  cross join lateral (
    select entry.id from waitlist_entries entry
    join patients patient on patient.id = entry.patient_id
    where entry.slot_id = slots.id and entry.status = 'waiting' and entry.expires_at > :now
      and not patient.removed
      and ${buildEligibilityCondition(ACTIVE_APPOINTMENT)}
      and exists (${buildFreeSeatQuery(ACTIVE_APPOINTMENT)})
    order by entry.sequence limit slots.remaining) candidate`;

const offerToCandidates = prepareStatement<
  {id: string; user_id: string},
  {slotIds: string[]; now: Date; today: LocalDate; expiresAt: Date}
>(`
  with offers as (
    update waitlist_entries set status = 'offered', expires_at = :expiresAt
    where id = any (array(
      select candidate.id from ${OFFER_CANDIDATES}
      where slots.id = any (cast(:slotIds as uuid[]))))
    returning id, user_id, slot_id),
  reserved as (
    update slots set taken = taken + offer_count, remaining = remaining - offer_count
    from (select slot_id, count(*) as offer_count from offers group by slot_id) counts
    where slots.id = counts.slot_id)
  select id, user_id from offers`);

const selectSlotsWithCandidates = prepareStatement<
  {id: string},
  {now: Date; today: LocalDate}
>(`
  select distinct slots.id from ${OFFER_CANDIDATES}
  where slots.id = any (array(
    select distinct slot_id from waitlist_entries where status = 'waiting'))`);

/**
 * A free place is offered in the transaction that frees it, under the slot's row lock, so it is
 * never public while an eligible patient waits.
 */
export const createCapacity = ({db, clock, notifier}: Services) => {
  /** `trx` must have locked the slots. */
  const offerFreePlaces = async (trx: Db, slotIds: string[]) => {
    const now = clock.now();
    const expiresAt = getOfferExpiry(now);
    const offers = await offerToCandidates(trx, {
      slotIds,
      now,
      today: toRegionalDate(now),
      expiresAt,
    });
    await notifier.notify(
      trx,
      createOfferNotification(expiresAt),
      ...offers.map(toWaitlistRecipient),
    );
  };

  return {
    offerFreePlaces,

    /** Releases one place for each occurrence of a slot in `slotIds`. */
    async releasePlaces(trx: Db, slotIds: string[]) {
      if (slotIds.length > 0) {
        await decrementTaken(trx, {slotIds});
        await offerFreePlaces(trx, slotIds);
      }
    },

    /** A patient who was skipped at a limit can become eligible while the place is still public. */
    async offerToSkippedEntries() {
      const now = clock.now();
      const slots = await selectSlotsWithCandidates(db, {
        now,
        today: toRegionalDate(now),
      });
      const slotIds = slots.map(({id}) => id);
      if (slotIds.length > 0) {
        await runTransactionWithRetry(db, async trx => {
          await lockSlots(trx, slotIds);
          await offerFreePlaces(trx, slotIds);
        });
      }
    },
  };
};

export type Capacity = ReturnType<typeof createCapacity>;
