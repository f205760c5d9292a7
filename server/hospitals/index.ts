import {
  hospitalEndpoints as endpoints,
  patientEndpoints,
} from '../../domain/hospitals/endpoints';
import type {Account} from '../account';
import type {Services} from '../services';
import type {Payments} from '../payments';
import {fromHospital} from '../upstream/hospitals';
import {createAppointments} from './appointments';
import {createBooking} from './booking';
import {createHospitalDataHandler} from './personalData';
import {createDirectory} from './directory';
import {createEndings} from './endings';
import {createHospitalUpdates} from './hospitalUpdates';
import {createPatients, type Patients} from './patients';
import {createSchedules} from './schedules';
import {visitFee} from './visitFee';

const servePatients = ({api}: Services, patients: Patients) => {
  api.addRoute(patientEndpoints.listPatients, async (_, {resident}) => ({
    items: await patients.list(resident.id),
  }));
  api.addRoute(patientEndpoints.addPatient, (patient, {resident}) =>
    patients.add(resident, patient),
  );
  api.addRoute(patientEndpoints.removePatient, ({id}, {resident}) =>
    patients.remove(resident, id),
  );
  api.addRoute(patientEndpoints.listCarers, async (_, {resident}) => ({
    items: await patients.carers(resident),
  }));
  api.addRoute(patientEndpoints.blockCarer, ({id}, {resident}) =>
    patients.blockCarer(resident, id),
  );
  api.addRoute(patientEndpoints.allowCarer, ({id}, {resident}) =>
    patients.allowCarer(resident, id),
  );
};

export const mountHospitals = (
  services: Services,
  account: Account,
  payments: Payments,
) => {
  const {api, jobs, privacy, upstream} = services;
  const directory = createDirectory(services);
  const schedules = createSchedules(services);
  const patients = createPatients(services);
  const appointments = createAppointments(services);
  const hospitalUpdates = createHospitalUpdates(services);
  const endings = createEndings(services, payments, hospitalUpdates);

  account.identity.onVerified(patients.addSelf);
  payments.registerPayable(
    'appointment',
    visitFee(services, payments, hospitalUpdates),
  );
  privacy.registerHandler(createHospitalDataHandler(patients, appointments));
  jobs.definePoller('expire holds', endings.expireHolds);

  servePatients(services, patients);

  api.addRoute(endpoints.listHospitals, async (_, {language}) => ({
    items: await directory.hospitals(language),
  }));
  api.addRoute(endpoints.listDepartments, async ({id}, {language}) => ({
    items: await directory.departments(id, language),
  }));
  api.addRoute(endpoints.listDoctors, async ({id}, {language}) => ({
    items: await directory.doctors(id, language),
  }));
  api.addRoute(endpoints.listSlots, ({id}, {language}) =>
    directory.slots(id, language),
  );

  api.addRoute(
    endpoints.createAppointment,
    createBooking(services, appointments),
    {handlesIdempotency: true},
  );
  api.addRoute(endpoints.listAppointments, appointments.list);
  api.addRoute(endpoints.getAppointment, ({id}, context) =>
    appointments.read(id, context),
  );
  api.addRoute(endpoints.cancelAppointment, async ({id}, context) => {
    await appointments.find(context.resident, id);
    await endings.cancel(id, context.resident);
    return appointments.read(id, context);
  });

  const {webhooks, partners} = upstream;
  webhooks.on(
    partners.hospitals,
    fromHospital.publishSchedule,
    async (schedule, hospitalId) => {
      await schedules.publish(hospitalId, schedule);
      return {};
    },
  );
  webhooks.on(
    partners.hospitals,
    fromHospital.changeSlots,
    async (changes, hospitalId) => ({
      slotIds: await schedules.change(hospitalId, changes),
    }),
  );
  webhooks.on(
    partners.hospitals,
    fromHospital.reportVisit,
    async (visit, hospitalId) => {
      await endings.reportVisit(hospitalId, visit.appointmentId, visit.outcome);
      return {};
    },
  );
};
