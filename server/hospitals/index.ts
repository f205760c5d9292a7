import {
  hospitalEndpoints as endpoints,
  patientEndpoints,
} from '../../domain/hospitals/endpoints';
import {DAY, toRegionalDate} from '../../domain/time';
import type {Account} from '../account';
import type {Payments} from '../payments';
import type {Services} from '../services';
import {fromHospital} from '../upstream/hospitals';
import {createAppointments} from './appointments';
import {createBooking} from './booking';
import {createCapacity, type Capacity} from './capacity';
import {createDirectory} from './directory';
import {createHospitalSync} from './hospitalSync';
import {createPatients, type Patients} from './patients';
import {createHospitalDataHandler} from './personalData';
import {countLimitErrors} from './reservations';
import {createSchedules, derivePublishedIds} from './schedules';
import {createDirectorySearch} from './search';
import {createSlotWeeks} from './slotWeeks';
import {createTransitions, type Transitions} from './transitions';
import {createVisitFeePayable} from './visitFee';
import {createWaitlist, type Waitlist} from './waitlist';

const addDirectoryRoutes = (services: Services) => {
  const {api, search} = services;
  const directory = createDirectory(services);
  const slotWeeks = createSlotWeeks(services);
  const directorySearch = createDirectorySearch(services);

  api.addRoute(endpoints.listHospitals, async (_, {language}) => ({
    items: await directory.listHospitals(language),
  }));
  api.addRoute(endpoints.listDepartments, async ({id}, {language}) => ({
    items: await directory.listDepartments(id, language),
  }));
  api.addRoute(endpoints.listDoctors, async ({id}, {language}) => ({
    items: await directory.listDoctors(id, language),
  }));
  api.addRoute(endpoints.listSlots, ({id}, {language}) =>
    slotWeeks.serializeSlots(id, language),
  );
  api.addRoute(endpoints.listSpecialties, async (_, {language}) => ({
    items: await directorySearch.listSpecialties(language),
  }));
  api.addRoute(endpoints.listEarliestSlots, (request, {language}) =>
    directorySearch.listEarliestSlots(request, language),
  );
  search.addSource('visitor', directorySearch.findHospitalHits);
  search.addSource('visitor', directorySearch.findDoctorHits);
};

const addPatientRoutes = ({api}: Services, patients: Patients) => {
  api.addRoute(patientEndpoints.listPatients, async (_, {resident}) => ({
    items: await patients.listPatients(resident.id),
  }));
  api.addRoute(patientEndpoints.addPatient, (patient, {resident}) =>
    patients.addPatient(resident, patient),
  );
  api.addRoute(patientEndpoints.removePatient, ({id}, {resident}) =>
    patients.removePatient(resident, id),
  );
  api.addRoute(patientEndpoints.listCarers, async (_, {resident}) => ({
    items: await patients.listCarers(resident),
  }));
  api.addRoute(patientEndpoints.blockCarer, ({id}, {resident}) =>
    patients.blockCarer(resident, id),
  );
  api.addRoute(patientEndpoints.allowCarer, ({id}, {resident}) =>
    patients.allowCarer(resident, id),
  );
};

const addWaitlistRoutes = (services: Services, waitlist: Waitlist) => {
  const {api} = services;
  api.addRoute(
    endpoints.joinWaitlist,
    countLimitErrors(services, waitlist.joinWaitlist),
  );
  api.addRoute(endpoints.listWaitlistEntries, async (_, context) => ({
    items: await waitlist.listEntries(context),
  }));
  api.addRoute(endpoints.leaveWaitlist, ({id}, {resident}) =>
    waitlist.leaveWaitlist(id, resident),
  );
};

const addHospitalWebhooks = (
  services: Services,
  capacity: Capacity,
  transitions: Transitions,
) => {
  const {webhooks, partners} = services.upstream;
  const schedules = createSchedules(services, capacity);
  webhooks.on(
    partners.hospitals,
    fromHospital.publishSchedule,
    async (schedule, hospitalId) => {
      await schedules.publishSchedule(hospitalId, schedule);
      return {};
    },
  );
  webhooks.on(
    partners.hospitals,
    fromHospital.changeSlots,
    async (changes, hospitalId) => ({
      slotIds: await schedules.changeSlots(hospitalId, changes),
    }),
  );
  webhooks.on(
    partners.hospitals,
    fromHospital.stopSlot,
    async ({slotCode}, hospitalId) => {
      await transitions.stopSlot(
        derivePublishedIds(hospitalId).getSlotId(slotCode),
      );
      return {};
    },
  );
  webhooks.on(
    partners.hospitals,
    fromHospital.reportVisit,
    async ({appointmentId, outcome}, hospitalId) => {
      await transitions.reportVisit(hospitalId, appointmentId, outcome);
      return {};
    },
  );
};

export const mountHospitals = (
  services: Services,
  account: Account,
  payments: Payments,
) => {
  const {api, db, clock, jobs, privacy} = services;
  const appointments = createAppointments(services);
  const capacity = createCapacity(services);
  const waitlist = createWaitlist(services, capacity);
  const patients = createPatients(services, waitlist);
  const hospitalSync = createHospitalSync(services);
  const booking = createBooking(services, appointments, capacity, hospitalSync);
  const transitions = createTransitions(services, {
    payments,
    capacity,
    waitlist,
    hospitalSync,
  });

  account.identity.onVerified(patients.addSelf);
  payments.registerPayable(
    'appointment',
    createVisitFeePayable(services, payments, hospitalSync),
  );
  privacy.registerHandler(
    createHospitalDataHandler(services, {patients, appointments, waitlist}),
  );
  jobs.definePoller('expire_holds', transitions.expireHolds);
  jobs.definePoller('expire_waitlist_entries', waitlist.expireEntries);
  jobs.definePoller('offer_to_skipped_entries', capacity.offerToSkippedEntries);
  jobs.definePeriodic(DAY, 'purge_daily_booking_counts', () =>
    db('daily_booking_counts')
      .where('date', '<', toRegionalDate(clock.now()))
      .delete(),
  );

  addDirectoryRoutes(services);
  addPatientRoutes(services, patients);
  addWaitlistRoutes(services, waitlist);
  addHospitalWebhooks(services, capacity, transitions);

  api.addRoute(
    endpoints.createAppointment,
    countLimitErrors(services, booking.createAppointment),
    {handlesIdempotency: true},
  );
  api.addRoute(
    endpoints.rescheduleAppointment,
    countLimitErrors(services, booking.rescheduleAppointment),
  );
  api.addRoute(endpoints.listAppointments, appointments.listAppointments);
  api.addRoute(endpoints.getAppointment, ({id}, context) =>
    appointments.getAppointment(id, context),
  );
  api.addRoute(endpoints.cancelAppointment, async (request, context) => {
    const {id} = await appointments.getAppointment(request.id, context);
    await transitions.cancelAppointment(id, context.resident);
    return appointments.getAppointment(id, context);
  });
};
