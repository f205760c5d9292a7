import type {Knex} from 'knex';
import {requireFound} from '../../domain/errors';
import {getCancelDeadline} from '../../domain/hospitals/rules';
import type {
  BookingRequest,
  WaitlistEntry,
} from '../../domain/hospitals/schemas';
import {
  findWaitlistError,
  type OtherEntry,
} from '../../domain/hospitals/waitlist';
import type {VerifiedResident} from '../account/sessions';
import type {Db} from '../db/connect';
import {prepareStatement} from '../db/statements';
import type {RequestContext} from '../http/api';
import type {Services} from '../services';
import type {Reservation} from './bookingStatements';
import {lockSlots, type Capacity} from './capacity';
import {runTransactionWithRetry} from './conflicts';
import {buildVisibilityCondition} from './eligibilitySql';
import {NOTIFICATIONS, toWaitlistRecipient} from './notifications';
import {buildReservation, getBookingState} from './reservations';
import {
  buildVisitQuery,
  queryVisiblePatientIds,
  toVisit,
  type Viewer,
  type VisitRow,
} from './visits';

const EXPIRY_BATCH_SIZE = 1000;

interface EntryRow {
  id: string;
  user_id: string;
  slot_id: string;
  status: WaitlistEntry['status'];
  expires_at: Date;
}

const ENTRY_DETAILS = buildVisitQuery(
  'waitlist_entries',
  `source.status, source.expires_at,
  (select count(*) from waitlist_entries earlier
    where earlier.slot_id = source.slot_id and earlier.status = 'waiting'
      and earlier.sequence <= source.sequence) as position`,
);

/** Serializes one person's joins across accounts and slots, so the entry limit holds. */
const lockPerson = prepareStatement<never, Reservation>(`
  select pg_advisory_xact_lock(hashtextextended(encode(id_hash, 'hex'), 0))
  from patients where id = :patientId and user_id = :userId`);

const selectPersonEntries = prepareStatement<
  OtherEntry & {id: string},
  Reservation
>(`
  select entry.id, entry.slot_id = :slotId as "isSameSlot",
    ${buildVisibilityCondition('entry')} as "isVisible"
  from patients patient join waitlist_entries entry on entry.person_hash = patient.id_hash
  where patient.id = :patientId`);

const insertEntry = prepareStatement<
  {id: string},
  Reservation & {expiresAt: Date}
>(`
  insert into waitlist_entries (user_id, patient_id, person_hash, slot_id, status, expires_at)
  select user_id, id, id_hash, :slotId, 'waiting', :expiresAt from patients where id = :patientId
  returning id`);

/** Resolves to the id of the patient's entry. Joining again keeps the existing position. */
const findOrInsertEntry = async (trx: Db, reservation: Reservation) => {
  await lockPerson(trx, reservation);
  await lockSlots(trx, [reservation.slotId]);
  const state = await getBookingState(trx, reservation);
  const entries = await selectPersonEntries(trx, reservation);
  const existing = entries.find(entry => entry.isSameSlot && entry.isVisible);
  if (existing) {
    return existing.id;
  }
  const error = findWaitlistError(state, entries);
  if (error) {
    throw error;
  }
  const [inserted] = await insertEntry(trx, {
    ...reservation,
    expiresAt: getCancelDeadline(state.date),
  });
  return requireFound(inserted).id;
};

export const createWaitlist = (services: Services, capacity: Capacity) => {
  const {db, clock, vault, notifier} = services;

  const listEntries = async (
    viewer: Viewer,
    connection = db,
  ): Promise<WaitlistEntry[]> => {
    const rows: (VisitRow & EntryRow & {position: number})[] = await connection
      .from(db.raw(`(${ENTRY_DETAILS}) as details`))
      .whereIn('patient_id', queryVisiblePatientIds(db, viewer.resident))
      .orderBy(['starts_at', 'sequence']);
    return rows.map(row => ({
      ...toVisit(row, viewer, vault),
      status: row.status,
      position: row.status === 'waiting' ? row.position : undefined,
      expiresAt: row.expires_at.toISOString(),
    }));
  };

  /** Deletes the entries that match `condition`, and passes their offered places on. */
  const deleteEntries = async (trx: Db, condition: Knex.QueryCallback) => {
    const slotIds: string[] = await trx('waitlist_entries')
      .where(condition)
      .pluck('slot_id');
    await lockSlots(trx, slotIds);
    const entries: EntryRow[] = await trx('waitlist_entries')
      .where(condition)
      .whereRaw('slot_id = any (?)', [slotIds])
      .delete('*');
    const offers = entries.filter(({status}) => status === 'offered');
    await capacity.releasePlaces(
      trx,
      offers.map(offer => offer.slot_id),
    );
    return entries;
  };

  const expireBatch = (ids: string[], now: Date) =>
    runTransactionWithRetry(db, async trx => {
      const entries = await deleteEntries(trx, query =>
        query.whereIn('id', ids).where('expires_at', '<=', now),
      );
      const getRecipients = (status: EntryRow['status']) =>
        entries
          .filter(entry => entry.status === status)
          .map(toWaitlistRecipient);
      await notifier.notify(
        trx,
        NOTIFICATIONS.offerExpired,
        ...getRecipients('offered'),
      );
      await notifier.notify(
        trx,
        NOTIFICATIONS.waitlistClosed,
        ...getRecipients('waiting'),
      );
    });

  return {
    listEntries,
    deleteEntries,

    async joinWaitlist(request: BookingRequest, context: RequestContext) {
      const reservation = buildReservation(services, request, context);
      return runTransactionWithRetry(db, async trx => {
        const entryId = await findOrInsertEntry(trx, reservation);
        const entries = await listEntries(context, trx);
        return requireFound(entries.find(({id}) => id === entryId));
      });
    },

    async leaveWaitlist(id: string, resident: VerifiedResident) {
      const [entry] = await runTransactionWithRetry(db, trx =>
        deleteEntries(trx, query =>
          query
            .where({id})
            .whereIn('patient_id', queryVisiblePatientIds(trx, resident)),
        ),
      );
      requireFound(entry);
    },

    /** Passes on unanswered offers, and closes queues at the cancellation deadline. */
    async expireEntries() {
      while (true) {
        const now = clock.now();
        const ids: string[] = await db('waitlist_entries')
          .where('expires_at', '<=', now)
          .orderBy('expires_at')
          .limit(EXPIRY_BATCH_SIZE)
          .pluck('id');
        if (ids.length === 0) {
          return;
        }
        await expireBatch(ids, now);
      }
    },
  };
};

export type Waitlist = ReturnType<typeof createWaitlist>;
