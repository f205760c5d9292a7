import * as routes from '../../routes/hospitals';
import {defineScreen} from '../../routes/route';
import AddPatientScreen from './AddPatientScreen';
import AppointmentScreen from './AppointmentScreen';
import ConfirmBookingScreen from './ConfirmBookingScreen';
import DepartmentsScreen from './DepartmentsScreen';
import DoctorsScreen from './DoctorsScreen';
import EarliestSlotsScreen from './EarliestSlotsScreen';
import HospitalsScreen from './HospitalsScreen';
import JoinWaitlistScreen from './JoinWaitlistScreen';
import MyAppointmentsScreen from './MyAppointmentsScreen';
import PatientsScreen from './PatientsScreen';
import PayVisitScreen from './PayVisitScreen';
import RescheduleScreen from './RescheduleScreen';
import SlotPickerScreen from './SlotPickerScreen';
import WaitlistScreen from './WaitlistScreen';

export const hospitalScreens = [
  defineScreen(routes.HOSPITALS, HospitalsScreen),
  defineScreen(routes.EARLIEST_SLOTS, EarliestSlotsScreen),
  defineScreen(routes.DEPARTMENTS, DepartmentsScreen),
  defineScreen(routes.DOCTORS, DoctorsScreen),
  defineScreen(routes.SLOT_PICKER, SlotPickerScreen),
  defineScreen(routes.CONFIRM_BOOKING, ConfirmBookingScreen),
  defineScreen(routes.PAY_VISIT, PayVisitScreen),
  defineScreen(routes.APPOINTMENT, AppointmentScreen),
  defineScreen(routes.MY_APPOINTMENTS, MyAppointmentsScreen),
  defineScreen(routes.RESCHEDULE, RescheduleScreen),
  defineScreen(routes.JOIN_WAITLIST, JoinWaitlistScreen),
  defineScreen(routes.WAITLIST, WaitlistScreen),
  defineScreen(routes.PATIENTS, PatientsScreen),
  defineScreen(routes.ADD_PATIENT, AddPatientScreen),
];
