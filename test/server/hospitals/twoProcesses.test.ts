import {hospitalBackOffice} from '../../../dev/hospitals/backOffice';
import {cancelAppointment, getOutcome} from '../../support/hospitals';
import {
  findFreePort,
  prepareProductionStack,
} from '../../support/productionProcess';

let stack;
let otherProcess;
let slot;
let resident;
let residentOnOtherProcess;

const getCountOnOtherProcess = () =>
  stack.getRemainingCount(residentOnOtherProcess, slot);

beforeAll(async () => {
  stack = await prepareProductionStack();
  const [, {url}] = await Promise.all([
    stack.startProcess(),
    stack.startProcess({PORT: await findFreePort()}),
  ]);
  otherProcess = stack.createDriver(url);
  await stack.fakePartners.publish();
}, 120_000);
afterAll(() => stack.stop());

// The other process has served the resident and the slot's week before each test changes them.
beforeEach(async () => {
  slot = await stack.createSlot({remaining: 1});
  resident = await stack.createResident();
  residentOnOtherProcess = {
    ...resident,
    api: otherProcess.createClient(resident.token),
  };
  await getCountOnOtherProcess();
});

test('another process shows a booking immediately', async () => {
  await stack.createHold(resident, slot);

  expect(await getCountOnOtherProcess()).toBe(0);
});

test('another process shows a cancellation immediately', async () => {
  const hold = await stack.createHold(resident, slot);
  await getCountOnOtherProcess();

  await cancelAppointment(resident, hold);

  expect(await getCountOnOtherProcess()).toBe(1);
});

test('another process omits a stopped slot immediately', async () => {
  await stack.callBackOffice(hospitalBackOffice.stopSlot, {id: slot.id});

  expect(await getCountOnOtherProcess()).toBeUndefined();
});

test('a process that found a slot sold out books a released place immediately', async () => {
  const holder = await stack.createResident();
  const hold = await stack.createHold(holder, slot);
  const tryBooking = () =>
    getOutcome(stack.createHold(residentOnOtherProcess, slot));
  expect(await tryBooking()).toBe('slot_taken');

  await cancelAppointment(holder, hold);

  expect(await tryBooking()).toBe('ok');
});

test('a retry of the booking that sold a slot out returns that booking', async () => {
  const sendBooking = () =>
    resident.api.hospitals.createAppointment(
      {slotId: slot.id, patientId: resident.patientId},
      {idempotencyKey: 'retry'},
    );
  const {id} = await sendBooking();
  await getOutcome(stack.createHold(await stack.createResident(), slot));

  expect(await sendBooking()).toMatchObject({id});
});

test('another process rejects a signed-out token immediately', async () => {
  await resident.api.account.signOut({});

  expect(await getOutcome(getCountOnOtherProcess())).toBe('sign_in_required');
});
