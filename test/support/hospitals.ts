import {hospitalBackOffice} from '../../dev/hospitals/backOffice';
import {generateIdNumber} from '../../dev/samples/people';

/** Resolves to `ok`, or to the error code with which `request` was rejected. */
export const getOutcome = request =>
  request.then(
    () => 'ok',
    error => error.reply?.code ?? error.message,
  );

/** Awaits `requests` and counts each outcome, as `{ok: 1, slot_taken: 2}`. */
export const countOutcomes = async requests => {
  const counts = {};
  for (const outcome of await Promise.all(requests.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
};

export const createMany = (count, create) =>
  Promise.all(Array.from({length: count}, (_, index) => create(index)));

export const createResidents = (driver, count) =>
  createMany(count, () => driver.createResident());

export const addPatient = (resident, overrides = {}) =>
  resident.api.patients.addPatient({
    name: '陈桂芳',
    idNumber: generateIdNumber(),
    relation: 'parent',
    ...overrides,
  });

/** Two verified accounts. `patientId` is the mother among the daughter's saved patients. */
export const createFamily = async driver => {
  const [mother, daughter] = await createResidents(driver, 2);
  const {id} = await addPatient(daughter, {idNumber: mother.idNumber});
  return {mother, daughter, patientId: id};
};

export const getDepartmentId = async (resident, departmentName) => {
  const {items} = await resident.api.hospitals.listDepartments({
    id: 'qinghe-1',
  });
  return items.find(({name}) => name === departmentName).id;
};

export const joinWaitlist = (resident, slot, patientId = resident.patientId) =>
  resident.api.hospitals.joinWaitlist({slotId: slot.id, patientId});

export const listEntries = async resident =>
  (await resident.api.hospitals.listWaitlistEntries({})).items;

/** Creates `count` residents who join the waitlist of `slot` in order. */
export const createQueue = async (driver, slot, count) => {
  const residents = await createResidents(driver, count);
  for (const resident of residents) {
    await joinWaitlist(resident, slot);
  }
  return residents;
};

export const reschedule = (resident, {id}, slot) =>
  resident.api.hospitals.rescheduleAppointment({id, slotId: slot.id});

export const getAppointment = (resident, {id}) =>
  resident.api.hospitals.getAppointment({id});

export const cancelAppointment = (resident, {id}) =>
  resident.api.hospitals.cancelAppointment({id});

export const setCapacity = (driver, {id}, capacity) =>
  driver.callBackOffice(hospitalBackOffice.setCapacity, {id, capacity});

export const stopSlot = (driver, {id}) =>
  driver.callBackOffice(hospitalBackOffice.stopSlot, {id});

export const findHospitalBooking = async (driver, {id}) => {
  const {items} = await driver.callBackOffice(hospitalBackOffice.bookings, {});
  return items.find(({appointmentId}) => appointmentId === id);
};
