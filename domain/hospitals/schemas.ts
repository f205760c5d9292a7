import {z} from 'zod';
import {idNumberField} from '../account/idNumber';
import {personNameField} from '../account/personName';
import {createListSchema, rowId} from '../endpoint';
import {searchQuery} from '../home/endpoints';
import {fen} from '../money';
import {instant, localDate, type LocalDate} from '../time';

export const hospitalId = z.string().regex(/^[a-z0-9-]{1,64}$/);

export const hospital = z.object({
  id: hospitalId,
  name: z.string(),
  grade: z.string(),
  district: z.string(),
  address: z.string(),
  phone: z.string(),
});
export type Hospital = z.infer<typeof hospital>;

export const department = z.object({
  id: rowId,
  hospitalId,
  name: z.string(),
  location: z.string().optional(),
  minAge: z.int().optional(),
  maxAge: z.int().optional(),
});
export type Department = z.infer<typeof department>;

/** The departments that share a name across hospitals. */
export const specialty = z.object({
  id: z.string(),
  name: z.string(),
  hospitalCount: z.int(),
});
export type Specialty = z.infer<typeof specialty>;

export const doctor = z.object({
  id: rowId,
  departmentId: rowId,
  name: z.string(),
  title: z.string(),
  specialty: z.string().optional(),
});
export type Doctor = z.infer<typeof doctor>;

export const period = z.enum(['am', 'pm']);
export type Period = z.infer<typeof period>;

export const slot = z.object({
  id: rowId,
  hospitalId,
  departmentId: rowId,
  department: z.string(),
  doctorId: rowId,
  doctor: z.string(),
  doctorTitle: z.string(),
  date: localDate,
  period,
  startsAt: instant,
  endsAt: instant,
  feeFen: fen,
  remaining: z.int(),
});
export type Slot = z.infer<typeof slot>;

const bookingWindow = z.object({
  firstDate: localDate,
  lastDate: localDate,
  /** When the day after `lastDate` opens. */
  nextReleaseAt: instant,
});
export type BookingWindow = z.infer<typeof bookingWindow>;

export const slotWeek = createListSchema(slot).extend({
  hospital,
  department,
  ...bookingWindow.shape,
});
export type SlotWeek = z.infer<typeof slotWeek>;

export const earliestSlotsRequest = z.object({
  q: searchQuery,
  /** A hospital's `district`, in either language. */
  district: searchQuery,
  date: localDate.optional(),
});
export type EarliestSlotsRequest = z.output<typeof earliestSlotsRequest>;

export const earliestSlots = createListSchema(slot.extend({hospital})).extend(
  bookingWindow.shape,
);
export type EarliestSlots = z.infer<typeof earliestSlots>;

export const relation = z.enum(['self', 'parent', 'child', 'spouse', 'other']);
export type Relation = z.infer<typeof relation>;

export const patient = z.object({
  id: rowId,
  userId: rowId,
  name: z.string(),
  idNumberMasked: z.string(),
  relation,
});
export type Patient = z.infer<typeof patient>;

export const createNewPatientSchema = (today?: LocalDate) =>
  z.object({
    name: personNameField,
    idNumber: idNumberField(today),
    relation: relation.exclude(['self']),
  });
export type NewPatient = z.output<ReturnType<typeof createNewPatientSchema>>;

/** Another account that has saved the resident as a patient. */
export const carer = z.object({
  id: rowId,
  nameMasked: z.string(),
  phoneMasked: z.string(),
  blocked: z.boolean(),
});
export type Carer = z.infer<typeof carer>;

export const appointmentStatus = z.enum([
  'pending_payment',
  'booked',
  'cancelled',
  'attended',
  'missed',
  'expired',
]);
export type AppointmentStatus = z.infer<typeof appointmentStatus>;

export const bookingRequest = z.object({slotId: rowId, patientId: rowId});
export type BookingRequest = z.infer<typeof bookingRequest>;

const patientSummary = patient.omit({id: true, userId: true});
export type PatientSummary = z.infer<typeof patientSummary>;

export const appointment = bookingRequest.extend({
  id: rowId,
  status: appointmentStatus,
  paymentId: rowId.optional(),
  /** Empty unless the visit is booked. */
  checkInCode: z.string(),
  feeFen: fen,
  refund: z.enum(['pending', 'refunded']).optional(),
  createdAt: instant,
  holdExpiresAt: instant,
  /** Another account made it in the resident's name. */
  bookedByOther: z.boolean(),
  cancelledByHospital: z.boolean(),
  slot,
  hospital,
  location: z.string().optional(),
  patient: patientSummary,
});
export type Appointment = z.infer<typeof appointment>;

export const rescheduleRequest = z.object({id: rowId, slotId: rowId});
export type RescheduleRequest = z.infer<typeof rescheduleRequest>;

export const waitlistEntry = bookingRequest.extend({
  id: rowId,
  status: z.enum(['waiting', 'offered']),
  /** One-based index among the slot's waiting entries. Absent when `offered`. */
  position: z.int().optional(),
  /** When the queue closes or, if `offered`, when the offer passes on. */
  expiresAt: instant,
  slot,
  hospital,
  patient: patientSummary,
});
export type WaitlistEntry = z.infer<typeof waitlistEntry>;
