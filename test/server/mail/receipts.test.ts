import {MINUTE} from '../../../domain/time';
import {confirmEmail, generateEmailAddress} from '../../support/accountSteps';
import {setUpServer} from '../../support/backends';
import {findTablesContaining} from '../../support/databaseSearch';
import {waitUntil} from '../../support/waitUntil';

const stack = setUpServer();

const createSubscriber = async () => {
  const resident = await stack.createResident();
  return {...resident, address: await confirmEmail(stack, resident)};
};

const payForBooking = async resident =>
  stack.createPaidBooking(resident, await stack.createSlot());

const queryReceiptJobs = () =>
  stack.db('pending_jobs').where({kind: 'mail_receipt'});

/** Waits for the receipt jobs, then returns the mail that followed the confirmation code. */
const getReceipts = async ({address}) => {
  await waitUntil(async () => expect(await queryReceiptJobs()).toEqual([]));
  return (await stack.getMessages(address)).slice(0, -1);
};

test('a payment sends one receipt with its amount and receipt number', async () => {
  const subscriber = await createSubscriber();

  const {paymentId} = await payForBooking(subscriber);

  const {receiptNo} = await subscriber.api.payments.getPayment({id: paymentId});
  expect(await getReceipts(subscriber)).toEqual([
    expect.stringMatching(`金额：¥50.00[^]*收据编号：${receiptNo}`),
  ]);
});

test('an appointment receipt names no department, doctor or patient', async () => {
  const subscriber = await createSubscriber();

  await payForBooking(subscriber);

  const [receipt] = await getReceipts(subscriber);
  expect(receipt).toContain('项目：预约挂号\n');
  expect(receipt).not.toContain('王秀英');
});

test('a receipt is sent after a mail outage ends', async () => {
  const subscriber = await createSubscriber();
  await stack.setFault('sms', 'down');
  await payForBooking(subscriber);
  await waitUntil(async () =>
    expect((await queryReceiptJobs().first()).failures).toBeGreaterThan(0),
  );

  await stack.setFault('sms', 'ok');
  await stack.advanceClock(MINUTE);

  expect(await getReceipts(subscriber)).toHaveLength(1);
});

test('a removed address gets no receipt', async () => {
  const subscriber = await createSubscriber();
  await subscriber.api.mail.removeEmail({});

  await payForBooking(subscriber);

  expect(await getReceipts(subscriber)).toEqual([]);
});

test('an unconfirmed address gets no receipt', async () => {
  const resident = await stack.createResident();
  const address = generateEmailAddress();
  await resident.api.mail.requestEmailCode({address});

  await payForBooking(resident);

  expect(await getReceipts({address})).toEqual([]);
});

test('one account can request 20 codes a day', async () => {
  const {api} = await stack.createResident();
  const requestCode = () =>
    api.mail.requestEmailCode({address: generateEmailAddress()});
  await Promise.all(Array.from({length: 20}, requestCode));

  await expect(requestCode()).rejects.toMatchObject({status: 429});
});

test('the address is not readable in the database', async () => {
  const {address} = await createSubscriber();

  expect(await findTablesContaining(stack, new RegExp(address))).toEqual([]);
});
