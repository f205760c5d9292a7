import {MAX_BILL_ACCOUNTS} from '../../../domain/bills/rules';
import {MINUTE} from '../../../domain/time';
import {matchApiError} from '../../support/apiDriver';
import {dropReply, setUpServerWithProxy} from '../payments/partnerProxy';
import {
  createPaymentDriver,
  DUE_FEN,
  generateAccountNumber,
  waitForJobFailure,
} from '../payments/paymentDriver';

const {stack, proxy} = setUpServerWithProxy('water');
const {
  setBill,
  createPayer,
  createTopUpPayer,
  chargePayment,
  getCharge,
  getCredit,
} = createPaymentDriver(stack);

const CREDITED = {status: 'paid', credit: {status: 'credited'}};

let payer;

beforeEach(async () => {
  payer = await createPayer();
});

const addWaterAccount = accountNo =>
  payer.api.bills.addAccount({type: 'water', accountNo});

const addMobileAccount = index =>
  payer.api.bills.addAccount({
    type: 'mobile',
    accountNo: String(13_700_000_000 + index),
  });

describe('races', () => {
  test('two relatives paying one account at once are charged once', async () => {
    const relative = await createPayer(payer.account);

    const results = await Promise.allSettled([
      payer.createPayment(),
      relative.createPayment(),
    ]);

    const outcomes = results.map(
      result => result.value?.status ?? result.reason.reply.code,
    );
    expect(outcomes.sort()).toEqual(['created', 'payment_in_progress']);
  });

  test('a relative can pay once the other payment has expired', async () => {
    const relative = await createPayer(payer.account);
    await payer.createPayment();
    await stack.advanceClock(15 * MINUTE);

    expect(await relative.createPayment()).toMatchObject({status: 'created'});
  });

  test('a bill that is paid but not yet credited cannot be paid again', async () => {
    const relative = await createPayer(payer.account);
    proxy.intercept('bill.credit', () => ({state: 'processing'}));
    await chargePayment(await payer.createPayment());

    expect(await relative.getDue()).toMatchObject({
      dueFen: DUE_FEN,
      creditPending: true,
    });
    await expect(relative.createPayment()).rejects.toMatchObject(
      matchApiError(409, 'already_paid'),
    );
  });

  test('a bill paid while a relative’s quote is in flight cannot be paid again', async () => {
    const relative = await createPayer(payer.account);
    const payment = await payer.createPayment();
    proxy.interceptOnce('bill.query', async forward => {
      const staleReply = await forward();
      await chargePayment(payment);
      await payer.waitForPayment(payment, CREDITED);
      return staleReply;
    });

    await expect(relative.createPayment()).rejects.toMatchObject(
      matchApiError(409, 'already_paid'),
    );
  });

  test('a failed top-up charged together with its replacement is credited once and refunded once', async () => {
    const topUpPayer = await createTopUpPayer();
    const failedTopUp = await topUpPayer.createPayment(5000);
    await chargePayment(failedTopUp, {outcome: 'failed'});
    const topUps = [failedTopUp, await topUpPayer.createPayment(5000)];

    await Promise.all(topUps.map(topUp => chargePayment(topUp, {late: true})));

    const payments = await Promise.all(topUps.map(topUpPayer.getPayment));
    expect(payments.filter(({credit}) => credit)).toHaveLength(1);
    await topUpPayer.waitForPayment(
      payments.find(({credit}) => !credit),
      {status: 'refunded'},
    );
  });

  test('a failed payment that is charged later closes its replacement', async () => {
    const failedPayment = await payer.createPayment();
    await chargePayment(failedPayment, {outcome: 'failed'});
    const replacement = await payer.createPayment();

    await chargePayment(failedPayment);

    expect(await payer.getPayment(replacement)).toMatchObject({
      status: 'closed',
    });
  });

  test('removing an account does not lose its pending credit', async () => {
    proxy.intercept('bill.credit', () => ({state: 'processing'}));
    const payment = await payer.createPayment();
    await chargePayment(payment);

    await payer.api.bills.removeAccount({id: payer.account.id});
    proxy.restore('bill.credit');
    await stack.advanceClock(MINUTE);

    await payer.waitForPayment(payment, CREDITED);
  });

  test('concurrent requests cannot exceed the account limit', async () => {
    for (let index = 1; index < MAX_BILL_ACCOUNTS - 1; index++) {
      await addMobileAccount(index);
    }

    const results = await Promise.allSettled(
      [101, 102, 103].map(addMobileAccount),
    );

    expect(results.flatMap(({reason}) => reason?.reply.code ?? [])).toEqual([
      'bill_account_limit',
      'bill_account_limit',
    ]);
  });
});

describe('credits', () => {
  test('a credit whose reply was lost is retried, credited once and not refunded', async () => {
    proxy.intercept('bill.credit', dropReply);
    const payment = await payer.createPayment();
    await chargePayment(payment);
    await waitForJobFailure(stack, 'credit_bill', payment.id);

    proxy.restore('bill.credit');
    await stack.advanceClock(MINUTE);

    await payer.waitForPayment(payment, CREDITED);
    expect(await payer.getDue()).toMatchObject({dueFen: 0, prepaidFen: 0});
    expect(await getCharge(payment)).toMatchObject({refundedFen: 0});
  });

  test('a payment is paid with a pending credit while the utility is down', async () => {
    const payment = await payer.createPayment();
    await stack.setFault('utilities', 'down');
    await chargePayment(payment);
    await waitForJobFailure(stack, 'credit_bill', payment.id);

    expect(await payer.getPayment(payment)).toMatchObject({
      status: 'paid',
      refundPending: false,
      credit: {status: 'pending'},
    });
    expect(await getCredit(payment)).toEqual({creditedFen: 0});
  });

  test('a rejected credit notifies the payer of the rejection and the refund', async () => {
    const payment = await payer.createPayment();
    await stack.setFault('utilities', 'refuse');
    await chargePayment(payment);
    await payer.waitForPayment(payment, {status: 'refunded'});

    const kinds = await stack
      .db('notifications')
      .whereRaw("subject ->> 'id' = ?", [payment.id])
      .pluck('kind');

    expect(kinds.sort()).toEqual(['bill_rejected', 'refunded']);
  });
});

describe('bill queries', () => {
  test.each([
    ['no body', () => undefined],
    ['an empty object', () => ({})],
    ['no amount', reply => ({...reply, amountDue: undefined})],
    ['an empty amount', reply => ({...reply, amountDue: ''})],
    ['a fraction of a fen', reply => ({...reply, amountDue: '19.905'})],
    ['another account', reply => ({...reply, accountNo: '1'})],
  ])('a reply with %s returns 503', async (_, editReply) => {
    proxy.intercept('bill.query', async forward => editReply(await forward()));

    const {status} = await fetch(
      `${stack.apiUrl}/bill-accounts/${payer.account.id}/due`,
      {
        headers: {authorization: `Bearer ${payer.token}`},
      },
    );

    expect(status).toBe(503);
  });

  test('a relative’s payment is not disclosed', async () => {
    const relative = await createPayer(payer.account);
    await payer.createPayment();

    expect(await relative.getDue()).not.toHaveProperty('recentPayment');
  });

  test('a query is written to the access log', async () => {
    await payer.getDue();

    const descriptions = await stack
      .db('access_log')
      .where({user_id: payer.account.userId, kind: 'record_read'})
      .pluck('description');
    expect(descriptions).toEqual([{en: 'Water bill', zh: '水费'}]);
  });
});

describe('rate limits', () => {
  const failLookups = async (count, expectedStatus) => {
    for (let index = 0; index < count; index++) {
      await expect(
        addWaterAccount(generateAccountNumber()),
      ).rejects.toMatchObject({status: expectedStatus});
    }
  };

  test('10 unknown numbers block the next new number', async () => {
    await failLookups(10, 422);

    await expect(
      addWaterAccount((await setBill()).accountNo),
    ).rejects.toMatchObject({status: 429});
  });

  test('a saved account can be paid while lookups are blocked', async () => {
    await failLookups(10, 422);

    expect(await payer.createPayment()).toMatchObject({status: 'created'});
  });

  test('lookups during an outage do not count', async () => {
    await stack.setFault('utilities', 'down');
    await failLookups(11, 503);
    await stack.setFault('utilities', 'ok');

    expect(await addMobileAccount(1)).toMatchObject({type: 'mobile'});
  });

  test('removing accounts does not allow more than 30 new numbers a day', async () => {
    for (let index = 1; index < 30; index++) {
      const {id} = await addMobileAccount(index);
      await payer.api.bills.removeAccount({id});
    }

    await expect(addMobileAccount(30)).rejects.toMatchObject({status: 429});
  });
});

describe('personal data', () => {
  const requestAsPayer = (method, path) =>
    fetch(`${stack.apiUrl}${path}`, {
      method,
      headers: {
        authorization: `Bearer ${payer.token}`,
        'accept-language': 'en',
      },
    });

  test('no table holds the account number in plain text', async () => {
    await chargePayment(await payer.createPayment());

    const rows = await Promise.all(
      ['bill_accounts', 'bill_payments', 'payments'].map(table =>
        stack.db(table),
      ),
    );

    expect(JSON.stringify(rows)).not.toContain(payer.account.accountNo);
  });

  test('the export contains the saved accounts', async () => {
    const response = await requestAsPayer('GET', '/me/export');

    expect(await response.text()).toContain(payer.account.accountNo);
  });

  test('a pending credit blocks account deletion', async () => {
    proxy.intercept('bill.credit', () => ({state: 'processing'}));
    await chargePayment(await payer.createPayment());

    const response = await requestAsPayer('DELETE', '/me');

    expect((await response.json()).reason).toContain(
      'hasn’t been credited yet',
    );
  });

  test('account deletion removes the bill rows and keeps an anonymous payment', async () => {
    const payment = await payer.createPayment();
    await chargePayment(payment);
    await payer.waitForPayment(payment, CREDITED);

    await requestAsPayer('DELETE', '/me');

    const filter = {user_id: payer.account.userId};
    expect(await stack.db('bill_accounts').where(filter)).toEqual([]);
    expect(await stack.db('bill_payments').where(filter)).toEqual([]);
    expect(await stack.db('payments').where({id: payment.id})).toMatchObject([
      {user_id: null, detail: null, subject_key: '', amount_fen: DUE_FEN},
    ]);
  });
});
