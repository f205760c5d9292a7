import {hospitalCalls as calls, patientCalls} from '../../domain/hospitals/calls';
import type {Account} from '../account';
import type {Shared} from '../core';
import type {Payments} from '../payments';
import {fromHospital} from '../upstream/hospitals';
import {createAppointments} from './appointments';
import {createBooking} from './booking';
import {hospitalsKeeper} from './dataKeeper';
import {createDirectory} from './directory';
import {createEndings} from './endings';
import {createHospitalUpdates} from './hospitalUpdates';
import {createPatients, type Patients} from './patients';
import {createSchedules} from './schedules';
import {visitFee} from './visitFee';

const servePatients = ({api}: Shared, patients: Patients) => {
  api.serve(patientCalls.list, async (_, {resident}) => ({
    items: await patients.list(resident.id),
  }));
  api.serve(patientCalls.add, (patient, {resident}) => patients.add(resident, patient));
  api.serve(patientCalls.remove, ({id}, {resident}) => patients.remove(resident, id));
  api.serve(patientCalls.carers, async (_, {resident}) => ({
    items: await patients.carers(resident),
  }));
  api.serve(patientCalls.blockCarer, ({id}, {resident}) => patients.blockCarer(resident, id));
  api.serve(patientCalls.allowCarer, ({id}, {resident}) => patients.allowCarer(resident, id));
};

export const mountHospitals = (shared: Shared, account: Account, payments: Payments) => {
  const {api, jobs, privacy, upstream} = shared;
  const directory = createDirectory(shared);
  const schedules = createSchedules(shared);
  const patients = createPatients(shared);
  const appointments = createAppointments(shared);
  const hospitalUpdates = createHospitalUpdates(shared);
  const endings = createEndings(shared, payments, hospitalUpdates);

  account.identity.onVerified(patients.addSelf);
  payments.accept('appointment', visitFee(shared, payments, hospitalUpdates));
  privacy.addKeeper(hospitalsKeeper(patients, appointments));
  jobs.eachSecond('expire holds', endings.expireHolds);

  servePatients(shared, patients);

  api.serve(calls.hospitals, async (_, {language}) => ({
    items: await directory.hospitals(language),
  }));
  api.serve(calls.departments, async ({id}, {language}) => ({
    items: await directory.departments(id, language),
  }));
  api.serve(calls.doctors, async ({id}, {language}) => ({
    items: await directory.doctors(id, language),
  }));
  api.serve(calls.slots, ({id}, {language}) => directory.slots(id, language));

  api.serve(calls.book, createBooking(shared, appointments), {repeatsItself: true});
  api.serve(calls.appointments, appointments.list);
  api.serve(calls.appointment, ({id}, caller) => appointments.read(id, caller));
  api.serve(calls.cancel, async ({id}, caller) => {
    await appointments.find(caller.resident, id);
    await endings.cancel(id, caller.resident);
    return appointments.read(id, caller);
  });

  const {inbox, partners} = upstream;
  inbox.on(partners.hospitals, fromHospital.publishSchedule, async (schedule, hospitalId) => {
    await schedules.publish(hospitalId, schedule);
    return {};
  });
  inbox.on(partners.hospitals, fromHospital.changeSlots, async (changes, hospitalId) => ({
    slotIds: await schedules.change(hospitalId, changes),
  }));
  inbox.on(partners.hospitals, fromHospital.reportVisit, async (visit, hospitalId) => {
    await endings.reportVisit(hospitalId, visit.appointmentId, visit.outcome);
    return {};
  });
};
