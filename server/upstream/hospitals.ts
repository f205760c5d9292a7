import {z} from 'zod';
import {rowId} from '../../domain/endpoint';
import {period} from '../../domain/hospitals/schemas';
import {catalogueText} from '../../domain/language';
import {yuanToFen} from '../../domain/money';
import {localDate} from '../../domain/time';
import {createTextSchema} from '../../domain/validation';
import type {Partners} from '../settings/partners';
import {
  createPartnerClient,
  type Messages,
  type PartnerClient,
} from './messages';
import {UpstreamError} from './upstreamError';

/** The hospital's own name for a department, doctor or slot. */
const code = createTextSchema(64);
const age = z.int().min(0).max(150).optional();
const timeOfDay = z.iso.time({precision: -1});

/** Rises with each message from a hospital, so that an older one never undoes a newer. */
const revision = z.int().min(0);

const withOwnCodes = <Item extends z.ZodType<{code: string}>>(item: Item) =>
  z
    .array(item)
    .refine(
      items => new Set(items.map(each => each.code)).size === items.length,
      {
        params: {errorMessage: {en: 'A code appears twice.', zh: '编码重复。'}},
      },
    );

const publishedSlot = z.object({
  code,
  departmentCode: code,
  doctorCode: code,
  date: localDate,
  period,
  from: timeOfDay,
  to: timeOfDay,
  fee: yuanToFen.pipe(z.int().min(0)),
  capacity: z.int().min(0).max(100_000),
});
export type PublishedSlot = z.output<typeof publishedSlot>;

const slotChanges = z.object({revision, slots: withOwnCodes(publishedSlot)});
export type SlotChanges = z.output<typeof slotChanges>;

const schedule = slotChanges.extend({
  name: catalogueText,
  grade: createTextSchema(8),
  district: catalogueText,
  address: catalogueText,
  phone: createTextSchema(32),
  departments: withOwnCodes(
    z.object({
      code,
      name: catalogueText,
      location: catalogueText.optional(),
      minAge: age,
      maxAge: age,
      doctors: withOwnCodes(
        z.object({
          code,
          name: catalogueText,
          title: catalogueText,
          specialty: catalogueText.optional(),
        }),
      ),
    }),
  ),
});
export type Schedule = z.output<typeof schedule>;

const appointment = z.object({appointmentId: rowId});
const acknowledged = z.object({});

export const fromHospital = {
  publishSchedule: {
    type: 'schedule.publish',
    summary: 'The whole schedule. A slot left out closes and cancels nobody',
    data: schedule,
    reply: acknowledged,
  },
  changeSlots: {
    type: 'slots.change',
    summary: 'Add slots, or change their doctor, hours, fee or capacity',
    data: slotChanges,
    reply: z.object({slotIds: z.array(rowId)}),
  },
  reportVisit: {
    type: 'visit.report',
    summary: 'The patient attended or missed a booked visit',
    data: appointment.extend({outcome: z.enum(['attended', 'missed'])}),
    reply: acknowledged,
  },
} satisfies Messages;

export const toHospital = {
  book: {
    type: 'booking.put',
    summary: 'A booking as it now stands. It replaces any under the same id',
    data: appointment.extend({
      slotCode: z.string(),
      checkInCode: z.string(),
      patient: z.object({name: z.string(), idNumber: z.string()}),
    }),
    reply: acknowledged,
  },
  cancel: {
    type: 'booking.cancel',
    summary: 'A booking was cancelled. It may name one never sent',
    data: appointment,
    reply: acknowledged,
  },
} satisfies Messages;

export type Hospitals = (
  hospitalId: string,
) => PartnerClient<typeof toHospital>;

export const connectHospitals =
  ({hospitals}: Partners): Hospitals =>
  hospitalId => {
    const partner = hospitals.find(({id}) => id === hospitalId);
    if (!partner) {
      throw new UpstreamError(
        hospitalId,
        new Error('It is not listed in HOSPITALS'),
      );
    }
    return createPartnerClient(partner, toHospital);
  };
