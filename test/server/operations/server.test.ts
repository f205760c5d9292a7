import {randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:http';
import {Webhook} from 'standardwebhooks';
import {getPartnerKeys} from '../../../dev/fakeServer/environment';
import {listenOnLoopback} from '../../../dev/fakeServer/listen';
import {SAMPLE_HOSPITALS} from '../../../dev/hospitals/samples';
import {DAY, MINUTE, SECOND} from '../../../domain/time';
import {startTestStack, type TestStack} from '../../support/testStack';
import {waitUntil} from '../../support/waitUntil';

const POOL_SIZE = 3;
const [BANK_KEY] = getPartnerKeys('bank');
const NEW_BANK_KEY = `whsec_${randomBytes(32).toString('base64')}`;

/** Responses that the provident fund partner has not sent yet. */
const pendingResponses = [];
let slowPartner;
let stack: TestStack;

beforeAll(async () => {
  slowPartner = await listenOnLoopback(0, (_req, res) =>
    pendingResponses.push(res),
  );
  stack = await startTestStack({
    BANK_KEYS: `${NEW_BANK_KEY} ${BANK_KEY}`,
    DATABASE_POOL_SIZE: String(POOL_SIZE),
    PROVIDENT_FUND_URL: slowPartner.url,
  });
  await stack.resetToNextMorning();
});

afterAll(async () => {
  slowPartner.close();
  await stack.stop();
});

const signBody = (key, body, {id = randomUUID(), age = 0} = {}) => {
  const sentAt = new Date(Date.now() - age);
  const headers = {
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt / SECOND)),
    'webhook-signature': new Webhook(key).sign(id, sentAt, body),
  };
  return {method: 'POST', headers, body};
};

const postMessage = async (partnerId, signedRequest) =>
  (await fetch(`${stack.apiUrl}/partners/${partnerId}`, signedRequest)).status;

describe('partner messages', () => {
  let paymentId;
  const createNotice = state =>
    JSON.stringify({
      type: 'order.changed',
      data: {orderNo: paymentId, amountFen: 5000, state},
    });
  const queryPayment = () => stack.db('payments').where({id: paymentId});
  const getPaymentStatus = async () => (await queryPayment().first()).status;

  beforeEach(async () => {
    const resident = await stack.createResident();
    const hold = await stack.createHold(resident, await stack.createSlot());
    const payment = await resident.api.payments.createPayment({
      purpose: 'appointment',
      refId: hold.id,
    });
    paymentId = payment.id;
  });

  test.each([
    ['old', BANK_KEY],
    ['new', NEW_BANK_KEY],
  ])('the %s key is accepted during a rotation', async (_, key) => {
    await postMessage('bank', signBody(key, createNotice('closed')));

    expect(await getPaymentStatus()).toBe('closed');
  });

  test.each([
    ['the key of another partner', getPartnerKeys('water')[0], 0],
    ['a timestamp six minutes old', BANK_KEY, 6 * MINUTE],
    ['a timestamp six minutes ahead', BANK_KEY, -6 * MINUTE],
  ])('a message with %s changes nothing', async (_, key, age) => {
    const notice = signBody(key, createNotice('closed'), {age});

    expect(await postMessage('bank', notice)).toBe(401);
    expect(await getPaymentStatus()).toBe('created');
  });

  test('a body that was altered after signing is rejected', async () => {
    const notice = signBody(BANK_KEY, createNotice('failed'));

    expect(
      await postMessage('bank', {...notice, body: createNotice('closed')}),
    ).toBe(401);
  });

  test('a partner cannot send the message types of another', async () => {
    const notice = signBody(
      getPartnerKeys('identity')[0],
      createNotice('closed'),
    );

    expect(await postMessage('identity', notice)).toBe(404);
  });

  test('a replay is acknowledged without being applied again', async () => {
    const notice = signBody(BANK_KEY, createNotice('failed'));
    await postMessage('bank', notice);
    expect(await getPaymentStatus()).toBe('failed');
    await queryPayment().update({status: 'created'});

    expect(await postMessage('bank', notice)).toBe(200);
    expect(await getPaymentStatus()).toBe('created');
  });

  test('a new message under a reused id is applied', async () => {
    const id = randomUUID();
    await postMessage('bank', signBody(BANK_KEY, createNotice('open'), {id}));
    await postMessage('bank', signBody(BANK_KEY, createNotice('closed'), {id}));

    expect(await getPaymentStatus()).toBe('closed');
  });
});

describe('partner request bodies', () => {
  test.each([
    ['no signature headers', () => ({})],
    ['a stale timestamp', () => signBody(BANK_KEY, '', {age: DAY}).headers],
  ])(
    'a caller with %s gets 401 before sending its body',
    async (_, createHeaders) => {
      const upload = request(`${stack.apiUrl}/partners/bank`, {
        method: 'POST',
        headers: {...createHeaders(), 'Content-Length': 19_000_000},
      });
      upload.flushHeaders();

      const [response] = await once(upload, 'response');
      upload.destroy();

      expect(response.statusCode).toBe(401);
    },
  );

  test('a signed body that is not JSON gets 400', async () => {
    expect(await postMessage('bank', signBody(BANK_KEY, '{"type":'))).toBe(400);
  });

  test('a body over 20 MB gets 413', async () => {
    const body = Buffer.alloc(20 * 1024 * 1024 + 1);

    expect(await postMessage('bank', {...signBody(BANK_KEY, ''), body})).toBe(
      413,
    );
  });
});

test('a hospital that publishes the slot code of another hospital does not change that slot', async () => {
  const slot = await stack.createSlot({remaining: 5});
  const selectSlot = () => stack.db('slots').where({id: slot.id}).first();
  const slotRow = await selectSlot();
  const otherHospital = SAMPLE_HOSPITALS.find(({id}) => id !== slot.hospitalId);
  const [department] = otherHospital.departments;
  const change = {
    code: slotRow.code,
    departmentCode: department.code,
    doctorCode: department.doctors[0].code,
    date: slot.date,
    period: slot.period,
    from: '08:00',
    to: '12:00',
    fee: '1.00',
    capacity: 0,
  };
  const body = JSON.stringify({
    type: 'slots.change',
    data: {revision: slotRow.revision + 1, slots: [change]},
  });

  const status = await postMessage(
    otherHospital.id,
    signBody(getPartnerKeys(otherHospital.id)[0], body),
  );

  expect(status).toBe(200);
  expect(await selectSlot()).toEqual(slotRow);
});

test('a booking completes while more requests than the pool has connections wait for a slow partner', async () => {
  const slot = await stack.createSlot();
  const residents = await Promise.all(
    Array.from({length: 2 * POOL_SIZE}, () => stack.createResident()),
  );
  const slowRequests = residents.map(({token}) =>
    fetch(`${stack.apiUrl}/records/provident-fund`, {
      headers: {Authorization: `Bearer ${token}`},
    }),
  );
  await waitUntil(() => expect(pendingResponses.length).toBe(residents.length));

  await stack.createHold(residents[0], slot);

  expect(pendingResponses.some(response => response.closed)).toBe(false);
  pendingResponses.forEach(response => response.writeHead(503).end());
  await Promise.all(slowRequests);
});

test('the log has route patterns and no personal data', async () => {
  const visitor = await stack.createVisitor();
  const resident = await stack.createResident({fullName: '欧阳静怡'});
  const booking = await stack.createPaidBooking(
    resident,
    await stack.createSlot(),
  );
  await fetch(`${stack.apiUrl}/buses/stops?lat=30.27415&lng=120.15515`);
  await fetch(`${stack.apiUrl}/unknown/${resident.idNumber}`);
  const personalValues = [
    visitor.phone,
    visitor.token,
    resident.idNumber,
    '欧阳静怡',
    booking.id,
    '30.27415',
  ];

  const log = stack.logLines.join('');

  expect(log).toContain('"route":"/appointments/:id"');
  expect(personalValues.filter(value => log.includes(value))).toEqual([]);
});

test('expired codes, sessions, rate limits and idempotency keys are purged', async () => {
  await stack.createVisitor();
  await stack.createSlot();
  const keyIds = await stack.db('idempotency_keys').pluck('request_id');
  const countRows = () =>
    Promise.all(
      [
        stack.db('one_time_codes'),
        stack.db('sessions'),
        stack.db('rate_limits'),
        stack.db('idempotency_keys').whereIn('request_id', keyIds),
      ].map(async query => (await query).length),
    );
  expect(await countRows()).not.toContain(0);

  await stack.advanceClock(8 * DAY);

  await waitUntil(async () => expect(await countRows()).toEqual([0, 0, 0, 0]));
});
