import {z} from 'zod';
import type {Page} from '../../domain/endpoint';
import {period, type Slot} from '../../domain/hospitals/schemas';
import type {Language} from '../../domain/language';
import {requireFound} from '../../domain/errors';
import {parseRegionalTime, localDate} from '../../domain/time';
import {defineBackOfficeEndpoint} from '../backOffice/endpoint';
import {
  CLINIC_HOURS,
  type SampleClinic,
  type SampleDepartment,
} from './samples';

export interface ToldBooking {
  appointmentId: string;
  hospitalId: string;
  slotCode: string;
  checkInCode: string;
}

export const hospitalBackOffice = {
  addSlot: defineBackOfficeEndpoint<Slot>(
    'post',
    '/slots',
  )({
    date: localDate,
    period,
    remaining: z.int().min(0),
    feeFen: z.int().min(0).default(5000),
    departmentId: z.string().optional(),
  }),
  bookings: defineBackOfficeEndpoint<Page<ToldBooking>>('get', '/bookings')({}),
  reportVisit: defineBackOfficeEndpoint(
    'post',
    '/visits',
  )({
    appointmentId: z.string(),
    outcome: z.enum(['attended', 'missed']),
  }),
};

/** The clinic that `addSlot` asks for, held by the department's first doctor. */
export const extraClinic = (
  code: string,
  {code: departmentCode, doctors}: SampleDepartment,
  {
    remaining,
    date,
    feeFen,
    ...request
  }: z.output<typeof hospitalBackOffice.addSlot.input>,
): SampleClinic => ({
  code,
  departmentCode,
  doctorCode: requireFound(doctors[0]).code,
  date,
  period: request.period,
  feeFen,
  capacity: remaining,
});

/** A clinic as the API shows it before anyone has booked. */
export const clinicAsSlot = (
  clinic: SampleClinic,
  department: SampleDepartment,
  ids: Pick<Slot, 'id' | 'hospitalId' | 'departmentId' | 'doctorId'>,
  language: Language,
): Slot => {
  const doctor = requireFound(
    department.doctors.find(({code}) => code === clinic.doctorCode),
  );
  const {from, to} = CLINIC_HOURS[clinic.period];
  return {
    ...ids,
    department: department.name[language],
    doctor: doctor.name[language],
    doctorTitle: doctor.title[language],
    date: clinic.date,
    period: clinic.period,
    startsAt: parseRegionalTime(clinic.date, from).toISOString(),
    endsAt: parseRegionalTime(clinic.date, to).toISOString(),
    feeFen: clinic.feeFen,
    remaining: clinic.capacity,
  };
};
