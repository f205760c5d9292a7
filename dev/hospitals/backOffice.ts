import {z} from 'zod';
import type {Page} from '../../domain/endpoint';
import {period, type Slot} from '../../domain/hospitals/schemas';
import {localDate} from '../../domain/time';
import {defineBackOfficeEndpoint} from '../backOffice/endpoint';

/** A booking as the hospital knows it. */
export interface HospitalBooking {
  appointmentId: string;
  slot: Slot;
  /** Absent after a restart, because the fake hospitals do not persist codes. */
  checkInCode?: string;
}

// In every `Slot` below, `remaining` is the published capacity.
export const hospitalBackOffice = {
  addSlot: defineBackOfficeEndpoint<Slot>(
    'post',
    '/slots',
  )({
    date: localDate,
    period,
    remaining: z.int().min(0).max(100_000),
    feeFen: z.int().min(0).default(5000),
    departmentId: z.string().optional(),
  }),
  listSlots: defineBackOfficeEndpoint<Page<Slot>>(
    'get',
    '/slots',
  )({hospitalId: z.string(), departmentCode: z.string(), date: localDate}),
  setCapacity: defineBackOfficeEndpoint(
    'post',
    '/slots/:id/capacity',
  )({id: z.string(), capacity: z.int().min(0).max(100_000)}),
  stopSlot: defineBackOfficeEndpoint(
    'post',
    '/slots/:id/stop',
  )({id: z.string()}),
  bookings: defineBackOfficeEndpoint<Page<HospitalBooking>>(
    'get',
    '/bookings',
  )({}),
  reportVisit: defineBackOfficeEndpoint(
    'post',
    '/visits',
  )({
    appointmentId: z.string(),
    outcome: z.enum(['attended', 'missed']),
  }),
};
