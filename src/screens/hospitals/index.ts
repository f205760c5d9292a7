import * as routes from '../../routes/hospitals';
import {screen} from '../../routes/route';
import AddPatientScreen from './AddPatientScreen';
import AppointmentScreen from './AppointmentScreen';
import ConfirmBookingScreen from './ConfirmBookingScreen';
import DepartmentsScreen from './DepartmentsScreen';
import DoctorsScreen from './DoctorsScreen';
import HospitalsScreen from './HospitalsScreen';
import MyAppointmentsScreen from './MyAppointmentsScreen';
import PatientsScreen from './PatientsScreen';
import PayVisitScreen from './PayVisitScreen';
import SlotPickerScreen from './SlotPickerScreen';

export const hospitalScreens = [
  screen(routes.HOSPITALS, HospitalsScreen),
  screen(routes.DEPARTMENTS, DepartmentsScreen),
  screen(routes.DOCTORS, DoctorsScreen),
  screen(routes.SLOT_PICKER, SlotPickerScreen),
  screen(routes.CONFIRM_BOOKING, ConfirmBookingScreen),
  screen(routes.PAY_VISIT, PayVisitScreen),
  screen(routes.APPOINTMENT, AppointmentScreen),
  screen(routes.MY_APPOINTMENTS, MyAppointmentsScreen),
  screen(routes.PATIENTS, PatientsScreen),
  screen(routes.ADD_PATIENT, AddPatientScreen),
];
