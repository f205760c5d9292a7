import type {Hospital, Slot} from '../../domain/hospitals/schemas';
import {defineRoute} from './route';

/** `patientId` preselects the patient. */
export interface SlotParams {
  slot: Slot;
  hospital: Hospital;
  patientId?: string;
}

export const HOSPITALS = defineRoute('Hospitals', 'visitor');
export const EARLIEST_SLOTS = defineRoute<{query?: string; patientId?: string}>(
  'EarliestSlots',
  'visitor',
);
export const DEPARTMENTS = defineRoute<{hospitalId: string}>(
  'Departments',
  'visitor',
);
export const DOCTORS = defineRoute<{departmentId: string}>(
  'Doctors',
  'visitor',
);
export const SLOT_PICKER = defineRoute<{
  departmentId: string;
  doctorId?: string;
  patientId?: string;
  /** Why the previously chosen slot could not be booked. */
  errorMessage?: string;
}>('SlotPicker', 'visitor');
export const CONFIRM_BOOKING = defineRoute<SlotParams>(
  'ConfirmBooking',
  'verified',
  {consent: 'health_data'},
);
export const JOIN_WAITLIST = defineRoute<SlotParams>(
  'JoinWaitlist',
  'verified',
  {
    consent: 'health_data',
  },
);
export const PAY_VISIT = defineRoute<{id: string}>('PayVisit', 'verified');
export const APPOINTMENT = defineRoute<{id: string}>(
  'Appointment',
  'verified',
  {availableOffline: true},
);
export const RESCHEDULE = defineRoute<{id: string; departmentId: string}>(
  'Reschedule',
  'verified',
  {consent: 'health_data'},
);
export const MY_APPOINTMENTS = defineRoute('MyAppointments', 'verified', {
  availableOffline: true,
});
export const PATIENTS = defineRoute('Patients', 'verified');
export const ADD_PATIENT = defineRoute('AddPatient', 'verified');
export const WAITLIST = defineRoute('Waitlist', 'verified');
