import {randomUUID} from 'node:crypto';
import {addDays} from '../../../domain/time';
import {derivePublishedIds} from '../../../server/hospitals/schedules';
import {fromHospital} from '../../../server/upstream/hospitals';
import {setUpServer} from '../../support/backends';
import {
  createResidents,
  getAppointment,
  getOutcome,
  cancelAppointment,
  joinWaitlist,
  listEntries,
} from '../../support/hospitals';

const HOSPITAL_ID = 'qinghe-5';
const OTHER_HOSPITAL_ID = 'qinghe-6';

const server = setUpServer();
// Exceeds every revision of the fake hospitals, so their daily schedules are ignored.
let revision = 2 ** 52;
let resident;
let publishedSlot;
let slot;

const connectAs = hospitalId =>
  server.createPartnerClient(hospitalId, fromHospital);

const buildSchedule = (slots, doctorName = '曾敏') => ({
  revision: ++revision,
  name: {zh: '测试医院'},
  grade: '3A',
  district: {zh: '湖滨区'},
  address: {zh: '测试路 1 号'},
  phone: '0500-1',
  departments: [
    {
      code: 'eyes',
      name: {zh: '眼科'},
      doctors: [
        {code: 'doctor', name: {zh: doctorName}, title: {zh: '主任医师'}},
      ],
    },
  ],
  slots,
});

const publishSlot = (changes = {}, hospitalId = HOSPITAL_ID) =>
  connectAs(hospitalId).publishSchedule(
    buildSchedule([{...publishedSlot, ...changes}]),
  );

const getRemainingCount = () => server.getRemainingCount(resident, slot);

const matchStatus = status => ({
  cause: {message: expect.stringContaining(String(status))},
});

beforeEach(async () => {
  resident = await server.createResident();
  publishedSlot = {
    code: randomUUID(),
    departmentCode: 'eyes',
    doctorCode: 'doctor',
    date: addDays(await server.getToday(), 3),
    period: 'am',
    from: '08:00',
    to: '12:00',
    fee: '19.90',
    capacity: 2,
  };
  const ids = derivePublishedIds(HOSPITAL_ID);
  slot = {
    id: ids.getSlotId(publishedSlot.code),
    departmentId: ids.getDepartmentId('eyes'),
  };
  await publishSlot();
});

test('a fee of 19.90 yuan is 1990 fen', async () => {
  expect((await server.createHold(resident, slot)).feeFen).toBe(1990);
});

test('publishing a schedule again frees no sold place', async () => {
  await server.createHold(resident, slot);

  await publishSlot();

  expect(await getRemainingCount()).toBe(1);
});

describe('a week that was already served', () => {
  const getListedSlot = async () =>
    (await resident.api.hospitals.listSlots({id: slot.departmentId})).items[0];

  beforeEach(getListedSlot);

  test('shows a changed fee', async () => {
    await connectAs(HOSPITAL_ID).changeSlots({
      revision: ++revision,
      slots: [{...publishedSlot, fee: '80'}],
    });

    expect(await getListedSlot()).toMatchObject({feeFen: 8000});
  });

  test('shows a renamed doctor', async () => {
    await connectAs(HOSPITAL_ID).publishSchedule(
      buildSchedule([publishedSlot], '曾岚'),
    );

    expect(await getListedSlot()).toMatchObject({doctor: '曾岚'});
  });

  test('omits a slot that has ended', async () => {
    await server.setClock(publishedSlot.date, '11:59');
    await getListedSlot();

    await server.setClock(publishedSlot.date, '12:00');

    expect(await getListedSlot()).toBeUndefined();
  });
});

test('a fee change does not apply to an existing hold', async () => {
  const hold = await server.createHold(resident, slot);

  await publishSlot({fee: '80'});

  expect((await getAppointment(resident, hold)).feeFen).toBe(1990);
});

test.each([
  [{from: '09:00'}, 1],
  [{capacity: 5}, 0],
])(
  'a change of %j sends a booked resident %i notifications',
  async (changes, expectedCount) => {
    await server.createPaidBooking(resident, slot);

    await publishSlot(changes);
    await publishSlot(changes);

    expect(
      await server
        .db('notifications')
        .where({user_id: resident.patientId, kind: 'clinic_changed'}),
    ).toHaveLength(expectedCount);
  },
);

test('a cut below the taken count cancels nobody and absorbs the next released place', async () => {
  const [first, second] = await createResidents(server, 2);
  const firstHold = await server.createHold(first, slot);
  const secondHold = await server.createHold(second, slot);

  await publishSlot({capacity: 1});
  await cancelAppointment(first, firstHold);

  expect((await getAppointment(second, secondHold)).status).toBe(
    'pending_payment',
  );
  expect(await getRemainingCount()).toBe(0);
});

test('capacity added by a whole schedule goes to the waitlist', async () => {
  await publishSlot({capacity: 0});
  await joinWaitlist(resident, slot);

  await publishSlot({capacity: 1});

  expect(await listEntries(resident)).toMatchObject([
    {status: 'offered', slot: {remaining: 0}},
  ]);
});

test('a slot omitted from a schedule closes and cancels nobody', async () => {
  const hold = await server.createHold(resident, slot);

  await connectAs(HOSPITAL_ID).publishSchedule(buildSchedule([]));

  expect((await getAppointment(resident, hold)).status).toBe('pending_payment');
  expect(
    await getOutcome(server.createHold(await server.createResident(), slot)),
  ).toBe('slot_withdrawn');
});

test('a delayed schedule does not overwrite a newer change', async () => {
  const delayedSchedule = buildSchedule([{...publishedSlot, capacity: 9}]);
  await connectAs(HOSPITAL_ID).changeSlots({
    revision: ++revision,
    slots: [{...publishedSlot, capacity: 4}],
  });

  await connectAs(HOSPITAL_ID).publishSchedule(delayedSchedule);

  expect(await getRemainingCount()).toBe(4);
});

test('publishing a stopped slot again does not reopen it', async () => {
  await connectAs(HOSPITAL_ID).stopSlot({slotCode: publishedSlot.code});

  await publishSlot();

  expect(await getOutcome(server.createHold(resident, slot))).toBe(
    'slot_withdrawn',
  );
});

test.each([
  ['changes its period', {period: 'pm'}, 409],
  ['names an unknown doctor', {doctorCode: 'unknown'}, 422],
  ['ends before it starts', {to: '07:00'}, 400],
])('a slot that %s is rejected', async (_, changes, status) => {
  await expect(publishSlot(changes)).rejects.toMatchObject(matchStatus(status));
});

test('a newly published doctor is searchable immediately', async () => {
  const search = async () =>
    (await resident.api.hospitals.listEarliestSlots({q: 'shanxiaolan'})).items;
  expect(await search()).toEqual([]);

  await connectAs(HOSPITAL_ID).publishSchedule(
    buildSchedule([publishedSlot], '单晓岚'),
  );

  expect(await search()).toMatchObject([{id: slot.id}]);
});

describe('another hospital', () => {
  test('cannot change a slot by publishing the same code', async () => {
    await publishSlot({capacity: 0}, OTHER_HOSPITAL_ID);

    expect(await getRemainingCount()).toBe(2);
  });

  test('cannot stop a slot', async () => {
    await expect(
      connectAs(OTHER_HOSPITAL_ID).stopSlot({slotCode: publishedSlot.code}),
    ).rejects.toMatchObject(matchStatus(404));
    expect(await getRemainingCount()).toBe(2);
  });

  test('cannot report a visit', async () => {
    const booking = await server.createPaidBooking(
      resident,
      await server.createSlot(),
    );

    await expect(
      connectAs(OTHER_HOSPITAL_ID).reportVisit({
        appointmentId: booking.id,
        outcome: 'missed',
      }),
    ).rejects.toMatchObject(matchStatus(404));
    expect((await getAppointment(resident, booking)).status).toBe('booked');
  });
});
