import {z} from 'zod';
import {rowId} from '../../domain/endpoint';
import {period} from '../../domain/hospitals/schemas';
import {catalogueText} from '../../domain/language';
import {yuanToFen} from '../../domain/money';
import {localDate} from '../../domain/time';
import {
  createTextSchema,
  stopAtFirstInvalidElement,
} from '../../domain/validation';
import type {Partners} from '../settings/partners';
import {
  createPartnerClient,
  type Messages,
  type PartnerClient,
} from './messages';
import {UpstreamError} from './upstreamError';

/** The hospital's identifier for a department, doctor or slot. */
const code = createTextSchema(64);
const age = z.int().min(0).max(150).optional();
const timeOfDay = z.iso.time({precision: -1});

/** Increases with each message from a hospital, so a delayed message never overwrites a newer one. */
const revision = z.int().min(0);

const createUniqueCodeArray = <Item extends z.ZodType<{code: string}>>(
  item: Item,
) =>
  stopAtFirstInvalidElement(z.array(item)).refine(
    items => new Set(items.map(element => element.code)).size === items.length,
    {
      params: {errorMessage: {en: 'A code appears twice.', zh: '编码重复。'}},
    },
  );

const publishedSlot = z
  .object({
    code,
    departmentCode: code,
    doctorCode: code,
    date: localDate,
    period,
    from: timeOfDay,
    to: timeOfDay,
    fee: yuanToFen.pipe(z.int().min(0)),
    capacity: z.int().min(0).max(100_000),
  })
  .refine(({from, to}) => from < to, {
    path: ['to'],
    params: {
      errorMessage: {
        en: '`to` must be later than `from`.',
        zh: '`to` 必须晚于 `from`。',
      },
    },
  });
export type PublishedSlot = z.output<typeof publishedSlot>;

const slotChanges = z.object({
  revision,
  slots: createUniqueCodeArray(publishedSlot),
});
export type SlotChanges = z.output<typeof slotChanges>;

const schedule = slotChanges.extend({
  name: catalogueText,
  grade: createTextSchema(8),
  district: catalogueText,
  address: catalogueText,
  phone: createTextSchema(32),
  departments: createUniqueCodeArray(
    z.object({
      code,
      name: catalogueText,
      location: catalogueText.optional(),
      minAge: age,
      maxAge: age,
      doctors: createUniqueCodeArray(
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
  stopSlot: {
    type: 'slot.stop',
    summary:
      'Cancel a clinic permanently. Its bookings are cancelled and refunded, and its holds and waitlist end',
    data: z.object({slotCode: code}),
    reply: acknowledged,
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
    summary:
      'The current state of a booking. Ignore it after a higher revision or a cancellation',
    data: appointment.extend({
      revision: z.int().min(1),
      slotCode: z.string(),
      checkInCode: z.string(),
      patient: z.object({name: z.string(), idNumber: z.string()}),
    }),
    reply: acknowledged,
  },
  cancel: {
    type: 'booking.cancel',
    summary:
      'A booking was cancelled. This is final, even for one not received yet',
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
        new Error(`HOSPITALS has no entry with id ${hospitalId}`),
      );
    }
    return createPartnerClient(partner, toHospital);
  };
