import {generateIdNumber} from '../../../dev/samples/people';
import {addDays} from '../../../domain/time';
import {setUpServer} from '../../support/backends';
import {
  addPatient,
  cancelAppointment,
  countOutcomes,
  createQueue,
  joinWaitlist,
  listEntries,
  reschedule,
  setCapacity,
} from '../../support/hospitals';

const server = setUpServer();
let resident;
beforeEach(async () => {
  resident = await server.createResident();
});

const withdrawConsent = kind => resident.api.privacy.withdrawConsent({kind});

test('the export includes waitlist entries', async () => {
  const {id} = await joinWaitlist(
    resident,
    await server.createSlot({remaining: 0}),
  );

  expect(await resident.api.privacy.exportData({})).toMatchObject({
    waitlist: [{id}],
  });
});

test.each([
  ['deleting the account', () => resident.api.privacy.deleteAccount({})],
  ['withdrawing the health data consent', () => withdrawConsent('health_data')],
])('%s passes an offer to the next in line', async (_, endParticipation) => {
  const slot = await server.createSlot({remaining: 0});
  await joinWaitlist(resident, slot);
  const [next] = await createQueue(server, slot, 1);
  await setCapacity(server, slot, 1);

  await endParticipation();

  expect(await listEntries(next)).toMatchObject([{status: 'offered'}]);
});

describe('after the health data consent is withdrawn', () => {
  let booking;
  beforeEach(async () => {
    booking = await server.createPaidBooking(
      resident,
      await server.createSlot(),
    );
    await withdrawConsent('health_data');
  });

  test('booking, waiting and rescheduling are rejected', async () => {
    const slot = await server.createSlot({daysAhead: 4});

    const outcomes = await countOutcomes([
      server.createHold(resident, slot),
      joinWaitlist(resident, slot),
      reschedule(resident, booking, slot),
    ]);

    expect(outcomes).toEqual({consent_withdrawn: 3});
  });

  test('an existing booking can still be cancelled', async () => {
    expect((await cancelAppointment(resident, booking)).status).toBe(
      'cancelled',
    );
  });
});

test('withdrawing the child data consent removes only patients under 14', async () => {
  const idNumber = generateIdNumber(addDays(await server.getToday(), -1000));
  await addPatient(resident, {idNumber, relation: 'child'});
  await addPatient(resident, {relation: 'parent'});

  await withdrawConsent('child_data');

  const {items} = await resident.api.patients.listPatients({});
  expect(items.map(({relation}) => relation)).toEqual(['self', 'parent']);
});
