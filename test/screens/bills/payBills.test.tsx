import {screen} from '@testing-library/react-native';
import {SECOND} from '../../../domain/time';
import {createPaymentDriver} from '../../server/payments/paymentDriver';
import {
  advanceTimers,
  renderApp,
  tapControl,
  typeText,
} from '../../support/renderApp';

let app;
let driver;
let payer;
let pollTimes;

const recordPolls = api => ({
  ...api,
  payments: {
    ...api.payments,
    getPayment: (...args) => {
      pollTimes.push(Date.now());
      return api.payments.getPayment(...args);
    },
  },
});

beforeEach(async () => {
  pollTimes = [];
  app = await renderApp({decorateApi: recordPolls});
  driver = createPaymentDriver(app);
  payer = await driver.createPayer({
    type: 'water',
    accountNo: '057188426610',
    label: 'Flat',
  });
  await app.signInFromHome(payer.phone);
  await tapControl(/Pay Bills/);
  await tapControl(/Flat · Water/);
});

const listPayments = async () =>
  (await payer.api.payments.listPayments({})).items;

const openSheet = async () => {
  await tapControl('Pay ¥86.40');
  await screen.findByText('Bank of Qinghe');
};

const payBill = async () => {
  await openSheet();
  await tapControl('Pay ¥86.40');
  await screen.findByText('Receipt');
};

describe('unknown result', () => {
  beforeEach(async () => {
    await openSheet();
    await tapControl('Leave without an answer');
  });

  test('polls every 3 s and stops after 60 s', async () => {
    const startedAt = pollTimes.at(-1);

    for (let elapsed = 0; elapsed < 90 * SECOND; elapsed += SECOND) {
      await advanceTimers(SECOND);
    }

    const offsets = pollTimes
      .map(time => Math.round((time - startedAt) / SECOND))
      .filter(offset => offset > 0);
    expect(offsets).toEqual(
      Array.from({length: 20}, (_, index) => 3 * (index + 1)),
    );
  });

  test('shows "processing; check history" after 60 s, which leads to the history', async () => {
    await advanceTimers(59 * SECOND);
    expect(screen.queryByText('processing; check history')).toBeNull();
    await advanceTimers(SECOND);
    expect(screen.getByText('processing; check history')).toBeOnTheScreen();

    await tapControl('Payment history');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  test('shows the receipt when the charge arrives during polling', async () => {
    await driver.chargePayment((await listPayments())[0]);
    await advanceTimers(3 * SECOND);

    expect(await screen.findByText('Receipt')).toBeOnTheScreen();
  });
});

test('a declined card can be retried', async () => {
  await openSheet();
  await tapControl('Decline the card');
  await tapControl('Pay again');
  await screen.findByText('Bank of Qinghe');
  await tapControl('Pay ¥86.40');

  await screen.findByText('Receipt');
  expect((await listPayments()).map(({status}) => status)).toEqual([
    'paid',
    'failed',
  ]);
});

test('an abandoned payment can be stopped from its receipt', async () => {
  await openSheet();
  await tapControl('Back');
  await tapControl('View payment');
  await tapControl('Stop payment');
  await screen.findByText('Stop this payment?');
  await tapControl('Stop payment');

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

test('the receipt distinguishes paid from credited', async () => {
  await openSheet();
  await app.setFault('utilities', 'down');
  await tapControl('Pay ¥86.40');
  expect(await screen.findByText(/waiting for the provider/)).toBeOnTheScreen();

  await app.setFault('utilities', 'ok');
  await advanceTimers(6 * SECOND);

  expect(
    await screen.findByText('The provider has credited the account.'),
  ).toBeOnTheScreen();
});

test('the receipt is shared as text with the holder and number masked', async () => {
  await payBill();

  await tapControl('Share');

  expect(app.phone.sharedTexts).toEqual([
    expect.stringContaining(
      'Linban receipt\nWater bill\nFlat · *静 · ****6610\nAmount: ¥86.40\nStatus: Paid\n',
    ),
  ]);
});

test('an outage keeps the typed number, and Retry shows the bill', async () => {
  await app.setFault('utilities', 'down');
  await typeText('Account number', '0571 8842 0935');
  await tapControl('Check bill');
  await screen.findByText('Service temporarily unavailable');
  expect(screen.getByLabelText('Account number')).toHaveDisplayValue(
    '0571 8842 0935',
  );

  await app.setFault('utilities', 'ok');
  await tapControl('Retry');

  expect(await screen.findByText('**芳')).toBeOnTheScreen();
});

test('editing the number removes the previous account’s Pay button', async () => {
  await screen.findByRole('button', {name: 'Pay ¥86.40'});

  await typeText('Account number', '0571 8842 661');

  expect(screen.queryByRole('button', {name: /^Pay/})).toBeNull();
});

test('a renamed account shows its new label', async () => {
  await tapControl('Back');
  await tapControl(/Bill accounts/);
  await tapControl('Rename Flat');
  await typeText('Label (optional)', 'Mum');
  await tapControl('Save');

  expect(await screen.findByText('Mum · Water')).toBeOnTheScreen();
});

test('removing the last account prompts to add one', async () => {
  await tapControl('Back');
  await tapControl(/Bill accounts/);
  await tapControl('Remove Flat');
  await tapControl('Remove');

  expect(await screen.findByText('No bill accounts yet')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Add an account'}),
  ).toBeOnTheScreen();
});
