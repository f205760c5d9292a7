import {randomBytes, randomUUID} from 'node:crypto';
import {MINUTE} from '../../../domain/time';
import {fromBank} from '../../../server/upstream/bank';
import {matchApiError} from '../../support/apiDriver';
import {dropReply, setUpServerWithProxy} from './partnerProxy';
import {
  createPaymentDriver,
  DUE_FEN,
  waitForJobFailure,
  waitForPaymentRow,
} from './paymentDriver';

const {stack, proxy} = setUpServerWithProxy('bank');
const {
  setBill,
  createPayer,
  createTopUpPayer,
  chargePayment,
  getCharge,
  getCredit,
} = createPaymentDriver(stack);

let payer;
let payment;

beforeEach(async () => {
  payer = await createPayer();
  payment = await payer.createPayment();
});

const sendPaidNotice = (overrides = {}, keys?) =>
  stack.createPartnerClient('bank', fromBank, keys).orderChanged({
    orderNo: payment.id,
    amountFen: payment.amountFen,
    state: 'paid',
    paidAt: payment.createdAt,
    ...overrides,
  });

const matchNoticeStatus = status => ({
  cause: {message: expect.stringContaining(String(status))},
});

describe('notices', () => {
  test('repeated and concurrent notices credit the bill once', async () => {
    await Promise.all(
      [1, 2, 3].map(() => chargePayment(payment, {notices: 3})),
    );

    await payer.waitForPayment(payment, {
      status: 'paid',
      credit: {status: 'credited'},
    });
    expect(await getCharge(payment)).toEqual({
      chargedFen: DUE_FEN,
      refundedFen: 0,
    });
    expect(await payer.getDue()).toMatchObject({dueFen: 0, prepaidFen: 0});
  });

  test('a failed notice after the paid notice changes nothing', async () => {
    await chargePayment(payment);
    await chargePayment(payment, {outcome: 'failed'});

    expect(await payer.getPayment(payment)).toMatchObject({
      status: 'paid',
      refundPending: false,
    });
  });

  test('a paid notice after a failed notice is accepted', async () => {
    await chargePayment(payment, {outcome: 'failed'});
    await chargePayment(payment);

    expect(await payer.getPayment(payment)).toMatchObject({
      status: 'paid',
      refundPending: false,
    });
  });

  test('reading a payment queries the bank when no notice arrived', async () => {
    await chargePayment(payment, {notices: 0});

    expect(await payer.getPayment(payment)).toMatchObject({status: 'paid'});
  });

  test('background polling records a charge when no notice arrived', async () => {
    await chargePayment(payment, {notices: 0});
    await stack.advanceClock(MINUTE);

    await waitForPaymentRow(stack, payment, {status: 'paid'});
  });

  test('a notice with a wrong signature is rejected', async () => {
    const wrongKey = `whsec_${randomBytes(32).toString('base64')}`;

    await expect(sendPaidNotice({}, [wrongKey])).rejects.toMatchObject(
      matchNoticeStatus(401),
    );
    expect(await payer.getPayment(payment)).toMatchObject({status: 'created'});
  });

  test('a notice with a wrong amount is rejected', async () => {
    await expect(
      sendPaidNotice({amountFen: DUE_FEN - 1}),
    ).rejects.toMatchObject(matchNoticeStatus(422));
    expect(await payer.getPayment(payment)).toMatchObject({status: 'created'});
  });

  test('a notice for an unknown order is rejected', async () => {
    await expect(sendPaidNotice({orderNo: randomUUID()})).rejects.toMatchObject(
      matchNoticeStatus(404),
    );
  });
});

describe('order queries', () => {
  test('the status stays created while the bank is down', async () => {
    await stack.setFault('bank', 'down');

    expect(await payer.getPayment(payment)).toMatchObject({status: 'created'});
  });

  test('a reply with a wrong amount is ignored', async () => {
    proxy.intercept('order.query', async forward => ({
      ...(await forward()),
      amountFen: 1,
    }));
    await chargePayment(payment, {notices: 0});

    expect(await payer.getPayment(payment)).toMatchObject({status: 'created'});
  });

  test('a reply about another order does not return that order’s payment', async () => {
    const otherPayment = await (await createPayer()).createPayment();
    proxy.intercept('order.query', async forward => ({
      ...(await forward()),
      orderNo: otherPayment.id,
    }));
    await chargePayment(payment, {notices: 0});

    expect(await payer.getPayment(payment)).toMatchObject({
      id: payment.id,
      status: 'created',
    });
  });
});

describe('closing', () => {
  test('a closed payment cannot be charged', async () => {
    expect(await payer.closePayment(payment)).toMatchObject({status: 'closed'});

    expect(await chargePayment(payment)).toMatchObject({chargedFen: 0});
  });

  test('closing an order that is already paid keeps the payment', async () => {
    await chargePayment(payment, {notices: 0});

    expect(await payer.closePayment(payment)).toMatchObject({
      status: 'paid',
      refundPending: false,
    });
  });

  test('closing fails while the bank is down', async () => {
    await stack.setFault('bank', 'down');

    await expect(payer.closePayment(payment)).rejects.toMatchObject({
      status: 503,
    });
    expect(await payer.getPayment(payment)).toMatchObject({status: 'created'});
  });

  test('an abandoned payment closes after 15 minutes', async () => {
    await stack.advanceClock(15 * MINUTE);

    await waitForPaymentRow(stack, payment, {status: 'closed'});
  });

  test('a charge made in time is accepted although it is found after expiry', async () => {
    await chargePayment(payment, {notices: 0});
    await stack.advanceClock(16 * MINUTE);

    expect(await payer.getPayment(payment)).toMatchObject({
      status: 'paid',
      refundPending: false,
    });
  });
});

describe('refunds', () => {
  const chargeAfterClosing = async (options = {}) => {
    await payer.closePayment(payment);
    await chargePayment(payment, {late: true, ...options});
  };

  test('a charge on a closed order is refunded and not credited', async () => {
    await chargeAfterClosing({notices: 3});

    await waitForPaymentRow(stack, payment, {status: 'refunded'});
    expect(await getCharge(payment)).toEqual({
      chargedFen: DUE_FEN,
      refundedFen: DUE_FEN,
    });
    expect(await getCredit(payment)).toEqual({creditedFen: 0});
  });

  test('a charge on a closed order is refunded when no notice arrived', async () => {
    await chargeAfterClosing({notices: 0});
    await stack.advanceClock(MINUTE);

    await waitForPaymentRow(stack, payment, {status: 'refunded'});
  });

  test('a charge for a cancelled hold is refunded', async () => {
    const hold = await stack.createHold(payer, await stack.createSlot());
    const visitFee = await payer.api.payments.createPayment({
      purpose: 'appointment',
      refId: hold.id,
    });
    await payer.api.hospitals.cancelAppointment({id: hold.id});
    await chargePayment(visitFee, {late: true});

    await waitForPaymentRow(stack, visitFee, {status: 'refunded'});
  });

  test('a paid notice after the refund changes nothing', async () => {
    await chargeAfterClosing();
    await waitForPaymentRow(stack, payment, {status: 'refunded'});

    await sendPaidNotice();

    expect(await payer.getPayment(payment)).toMatchObject({
      status: 'refunded',
      refundPending: false,
    });
  });

  test.each(['processing', 'refused'])(
    'the payment stays paid with refundPending while the refund is %s',
    async state => {
      proxy.intercept('order.refund', () => ({state}));
      await chargeAfterClosing();
      await waitForJobFailure(stack, 'refund', payment.id);

      expect(await payer.getPayment(payment)).toMatchObject({
        status: 'paid',
        refundPending: true,
      });
    },
  );

  test('a refund whose reply was lost is retried under the same refund number', async () => {
    proxy.intercept('order.refund', dropReply);
    await chargeAfterClosing();
    await waitForJobFailure(stack, 'refund', payment.id);
    proxy.restore('order.refund');
    await stack.advanceClock(MINUTE);

    await waitForPaymentRow(stack, payment, {status: 'refunded'});
    const refundNumbers = proxy
      .getMessages('order.refund')
      .filter(({orderNo}) => orderNo === payment.id)
      .map(({refundNo}) => refundNo);
    expect(refundNumbers.length).toBeGreaterThan(1);
    expect(new Set(refundNumbers).size).toBe(1);
    expect(await getCharge(payment)).toMatchObject({refundedFen: DUE_FEN});
  });
});

describe('creating', () => {
  test('a repeated idempotency key returns the first payment after it is paid', async () => {
    const topUpPayer = await createTopUpPayer();
    const options = {idempotencyKey: randomUUID()};
    const topUp = await topUpPayer.createPayment(5000, options);
    await chargePayment(topUp);

    expect(await topUpPayer.createPayment(5000, options)).toEqual(topUp);
  });

  test('an idempotency key can be reused after a bank outage', async () => {
    const topUpPayer = await createTopUpPayer();
    const options = {idempotencyKey: randomUUID()};
    proxy.interceptOnce('order.open', dropReply);
    await expect(topUpPayer.createPayment(5000, options)).rejects.toMatchObject(
      {status: 503},
    );

    const topUp = await topUpPayer.createPayment(5000, options);

    expect((await topUpPayer.api.payments.listPayments({})).items).toEqual([
      topUp,
    ]);
  });

  test('concurrent requests without a key create one payment', async () => {
    const topUpPayer = await createTopUpPayer();

    const topUps = await Promise.all(
      Array.from({length: 8}, () => topUpPayer.createPayment(5000)),
    );

    expect(new Set(topUps.map(({id}) => id)).size).toBe(1);
  });

  test('paying again after an unreported charge returns the paid payment', async () => {
    await chargePayment(payment, {notices: 0});

    expect(await payer.createPayment()).toMatchObject({
      id: payment.id,
      status: 'paid',
    });
  });

  test('the client’s amount is ignored for a visit fee', async () => {
    const hold = await stack.createHold(payer, await stack.createSlot());

    const visitFee = await payer.api.payments.createPayment({
      purpose: 'appointment',
      refId: hold.id,
      amountFen: 1,
    });

    expect(visitFee.amountFen).toBe(5000);
  });

  test.each(['getPayment', 'closePayment'])(
    '%s returns 404 to another resident',
    async method => {
      const otherResident = await stack.createResident();

      await expect(
        otherResident.api.payments[method]({id: payment.id}),
      ).rejects.toMatchObject(matchApiError(404, 'not_found'));
    },
  );
});

describe('sheet', () => {
  const fetchSheet = async url => (await fetch(url)).text();

  test('shows the amount without a session', async () => {
    expect(await fetchSheet(payment.sheetUrl)).toContain('¥19.90');
  });

  test('contains no session token in its URL or body', async () => {
    expect(
      payment.sheetUrl + (await fetchSheet(payment.sheetUrl)),
    ).not.toContain(payer.token);
  });

  test('does not send its URL to the bank as a referrer', async () => {
    const {headers} = await fetch(payment.sheetUrl);

    expect(headers.get('referrer-policy')).toBe('no-referrer');
  });

  test('returns 404 for the key of another payment', async () => {
    const otherPayment = await (await createPayer()).createPayment();

    const {status} = await fetch(
      otherPayment.sheetUrl.replace(otherPayment.id, payment.id),
    );

    expect(status).toBe(404);
  });

  test('expires with the payment even if the bank is down', async () => {
    await stack.setFault('bank', 'down');
    await stack.advanceClock(15 * MINUTE);

    expect((await fetch(payment.sheetUrl)).status).toBe(404);
    expect(await payer.getPayment(payment)).not.toHaveProperty('sheetUrl');
  });

  test('has no link to the bank once the payment is paid', async () => {
    await chargePayment(payment);

    expect(await fetchSheet(payment.sheetUrl)).not.toContain('href');
  });

  test('escapes markup in an account label', async () => {
    const labelPayer = await createPayer({
      ...(await setBill()),
      label: '<b id="x">{{amount}}',
    });

    const html = await fetchSheet((await labelPayer.createPayment()).sheetUrl);

    expect(html).toContain('&lt;b id&#x3D;&quot;x&quot;&gt;{{amount}}');
  });
});

describe('history', () => {
  const listIds = async request =>
    (await payer.api.payments.listPayments(request)).items.map(({id}) => id);

  test('pages newest first', async () => {
    const {paymentId} = await stack.createPaidBooking(
      payer,
      await stack.createSlot(),
    );

    const firstPage = await payer.api.payments.listPayments({limit: 1});
    const lastPage = await payer.api.payments.listPayments({
      limit: 1,
      cursor: firstPage.nextCursor,
    });

    expect(firstPage.items).toMatchObject([{id: paymentId}]);
    expect(lastPage).toEqual({items: [payment]});
  });

  test('filters by purpose and status', async () => {
    const {paymentId} = await stack.createPaidBooking(
      payer,
      await stack.createSlot(),
    );

    expect(await listIds({purpose: 'bill'})).toEqual([payment.id]);
    expect(await listIds({status: 'paid'})).toEqual([paymentId]);
    expect(await listIds({purpose: 'bill', status: 'paid'})).toEqual([]);
  });
});
