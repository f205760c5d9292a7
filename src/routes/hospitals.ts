import type {Hospital, Slot} from '../../domain/hospitals/schemas';
import {route} from './route';

export const HOSPITALS = route('Hospitals', 'visitor');
export const DEPARTMENTS = route<{hospitalId: string}>('Departments', 'visitor');
export const DOCTORS = route<{departmentId: string}>('Doctors', 'visitor');
export const SLOT_PICKER = route<{departmentId: string; doctorId?: string; slotTaken?: boolean}>(
  'SlotPicker',
  'visitor',
);
export const CONFIRM_BOOKING = route<{slot: Slot; hospital: Hospital}>('ConfirmBooking', 'verified');
export const PAY_VISIT = route<{id: string}>('PayVisit', 'verified');
export const APPOINTMENT = route<{id: string}>('Appointment', 'verified', {showsSaved: true});
export const MY_APPOINTMENTS = route('MyAppointments', 'verified', {showsSaved: true});
export const PATIENTS = route('Patients', 'verified');
export const ADD_PATIENT = route('AddPatient', 'verified');
