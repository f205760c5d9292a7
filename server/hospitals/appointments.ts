import type {PageRequest} from '../../domain/endpoint';
import {requireFound} from '../../domain/errors';
import {encodeCheckInCode} from '../../domain/hospitals/rules';
import type {
  Appointment,
  AppointmentStatus,
} from '../../domain/hospitals/schemas';
import {localizeText} from '../../domain/language';
import {toRegionalDate} from '../../domain/time';
import type {VerifiedResident} from '../account/sessions';
import type {Db} from '../db/connect';
import {paginateNewestFirst} from '../db/pagination';
import {prepareStatement} from '../db/statements';
import type {CoreServices} from '../services';
import type {Vault} from '../vault';
import {
  buildVisitQuery,
  queryVisiblePatientIds,
  toVisit,
  type Viewer,
  type VisitRow,
} from './visits';

export interface AppointmentRow extends VisitRow {
  status: AppointmentStatus;
  fee_fen: number;
  payment_id: string | null;
  refund: 'pending' | 'refunded' | null;
  cancelled_by_hospital: boolean;
  /** Increases with each reschedule. */
  revision: number;
  created_at: Date;
  hold_expires_at: Date;
}

/** The columns of the `appointments` table that state transitions read. */
export type AppointmentRecord = Pick<
  AppointmentRow,
  | 'id'
  | 'user_id'
  | 'slot_id'
  | 'department_id'
  | 'date'
  | 'status'
  | 'fee_fen'
  | 'payment_id'
>;

export const ACTIVE_STATUSES = ['pending_payment', 'booked'];

const IS_UPCOMING =
  "((status in ('pending_payment', 'booked') or cancelled_by_hospital) and date >= ?)";

/** Selects an `AppointmentRow` for each row of `relation`, which has the columns of `appointments`. */
export const buildAppointmentQuery = (relation: string) =>
  buildVisitQuery(
    relation,
    `source.status, source.fee_fen, source.payment_id, source.cancelled_by_hospital,
    source.revision, source.created_at, source.hold_expires_at,
    (select case when refund_pending then 'pending' when status = 'refunded' then 'refunded' end
      from payments where id = source.payment_id) as refund`,
  );

export const queryAppointmentDetails = (db: Db) =>
  db.from<AppointmentRow, AppointmentRow[]>(
    db.raw(`(${buildAppointmentQuery('appointments')}) as details`),
  );

export const queryVisibleAppointments = (db: Db, resident: VerifiedResident) =>
  queryAppointmentDetails(db).whereIn(
    'patient_id',
    queryVisiblePatientIds(db, resident),
  );

/** For each appointment, the account that made it and the patient's own account, if different. */
export const selectAffectedAccounts = prepareStatement<
  Pick<AppointmentRecord, 'id' | 'user_id'>,
  {ids: string[]}
>(`
  with affected as (select * from appointments where id = any (cast(:ids as uuid[])))
  select id, user_id from affected
  union
  select affected.id, users.id from affected join users on users.id_hash = person_hash`);

export const lockAppointment = async (
  trx: Db,
  id: string,
): Promise<AppointmentRecord> =>
  requireFound(await trx('appointments').where({id}).forNoKeyUpdate().first());

/** Derived with a secret key instead of stored, so a database dump contains no usable code. */
export const deriveCheckInCode = (vault: Vault, appointmentId: string) =>
  encodeCheckInCode(vault.computeHmac('check-in code', appointmentId));

export const createAppointments = ({db, clock, vault}: CoreServices) => {
  const toAppointment = (row: AppointmentRow, viewer: Viewer): Appointment => {
    const bookedByOther = row.user_id !== viewer.resident.id;
    return {
      status: row.status,
      paymentId: (!bookedByOther && row.payment_id) || undefined,
      checkInCode:
        row.status === 'booked' ? deriveCheckInCode(vault, row.id) : '',
      feeFen: row.fee_fen,
      refund: row.refund ?? undefined,
      createdAt: row.created_at.toISOString(),
      holdExpiresAt: row.hold_expires_at.toISOString(),
      bookedByOther,
      cancelledByHospital: row.cancelled_by_hospital,
      location: row.location
        ? localizeText(row.location, viewer.language)
        : undefined,
      ...toVisit(row, viewer, vault),
    };
  };

  return {
    toAppointment,

    async getAppointment(id: string, viewer: Viewer) {
      const row = await queryVisibleAppointments(db, viewer.resident)
        .where({id})
        .first();
      return toAppointment(requireFound(row), viewer);
    },

    listAppointments(
      {when, ...page}: PageRequest & {when?: 'upcoming' | 'past'},
      viewer: Viewer,
    ) {
      const query = queryVisibleAppointments(db, viewer.resident);
      if (when) {
        query.whereRaw(`${IS_UPCOMING} = ?`, [
          toRegionalDate(clock.now()),
          when === 'upcoming',
        ]);
      }
      return paginateNewestFirst(query, page, (row: AppointmentRow) =>
        toAppointment(row, viewer),
      );
    },
  };
};

export type Appointments = ReturnType<typeof createAppointments>;
