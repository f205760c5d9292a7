import {MINUTE} from '../../../domain/time';
import {
  cancelAppointment,
  findHospitalBooking,
  getAppointment,
  reschedule,
} from '../../support/hospitals';
import {waitUntil} from '../../support/waitUntil';
import {setUpServerWithProxy} from '../payments/partnerProxy';
import {createPaymentDriver} from '../payments/paymentDriver';

const {stack, proxy} = setUpServerWithProxy('hospitals');
const {chargePayment} = createPaymentDriver(stack);
let resident;

beforeEach(async () => {
  resident = await stack.createResident();
});

const waitForStatus = (appointment, status) =>
  waitUntil(async () =>
    expect(await getAppointment(resident, appointment)).toMatchObject({status}),
  );

describe('a booking.put that reaches the hospital after later messages', () => {
  let booking;
  let deliverDelayedMessage;

  beforeEach(async () => {
    const intercepted = new Promise(resolve => {
      proxy.interceptOnce('booking.put', forward => {
        resolve(forward);
        throw new Error('Timeout');
      });
    });
    booking = await stack.createPaidBooking(resident, await stack.createSlot());
    deliverDelayedMessage = await intercepted;
  });

  const waitForSync = () =>
    waitUntil(async () =>
      expect(
        await stack.db('pending_jobs').where({subject_id: booking.id}),
      ).toEqual([]),
    );

  test('does not restore a cancelled booking', async () => {
    await cancelAppointment(resident, booking);
    await waitForSync();

    expect(await deliverDelayedMessage()).toEqual({});

    expect(await findHospitalBooking(stack, booking)).toBeUndefined();
  });

  test('does not undo a reschedule', async () => {
    const targetSlot = await stack.createSlot({daysAhead: 4});
    await reschedule(resident, booking, targetSlot);
    await waitForSync();

    expect(await deliverDelayedMessage()).toEqual({});

    expect(await findHospitalBooking(stack, booking)).toMatchObject({
      slot: {id: targetSlot.id},
    });
  });
});

test('a hold paid in time with a second card is booked although its notice is lost', async () => {
  const hold = await stack.createHold(resident, await stack.createSlot());
  const unpaidHold = await stack.createHold(
    resident,
    await stack.createSlot({daysAhead: 4}),
  );
  const payment = await resident.api.payments.createPayment({
    purpose: 'appointment',
    refId: hold.id,
  });
  await chargePayment(payment, {outcome: 'failed'});
  await chargePayment(payment, {notices: 0});
  await stack.setFault('bank', 'down');
  await stack.advanceClock(15 * MINUTE);
  await waitForStatus(unpaidHold, 'expired');

  await stack.setFault('bank', 'ok');

  await waitForStatus(hold, 'booked');
});
