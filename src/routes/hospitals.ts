import type {Hospital, Slot} from '../../domain/hospitals/schemas';
import {defineRoute} from './route';

export const HOSPITALS = defineRoute('Hospitals', 'visitor');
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
  slotTaken?: boolean;
}>('SlotPicker', 'visitor');
export const CONFIRM_BOOKING = defineRoute<{slot: Slot; hospital: Hospital}>(
  'ConfirmBooking',
  'verified',
);
export const PAY_VISIT = defineRoute<{id: string}>('PayVisit', 'verified');
export const APPOINTMENT = defineRoute<{id: string}>(
  'Appointment',
  'verified',
  {availableOffline: true},
);
export const MY_APPOINTMENTS = defineRoute('MyAppointments', 'verified', {
  availableOffline: true,
});
export const PATIENTS = defineRoute('Patients', 'verified');
export const ADD_PATIENT = defineRoute('AddPatient', 'verified');
export const WAITLIST = defineRoute('Waitlist', 'verified');
