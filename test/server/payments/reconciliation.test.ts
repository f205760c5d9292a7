import {addDays, MINUTE} from '../../../domain/time';
import {paymentCommands} from '../../../server/payments/commands';
import {waitUntil} from '../../support/waitUntil';
import {dropReply, setUpServerWithProxy} from './partnerProxy';
import {
  createPaymentDriver,
  DUE_FEN,
  waitForJobFailure,
  waitForPaymentRow,
} from './paymentDriver';

const {stack, proxy} = setUpServerWithProxy('bank', {LOG_LEVEL: 'silent'});
const {createPayer, chargePayment, getCharge} = createPaymentDriver(stack);

let date;
let payer;
let payment;
let outputLines;

beforeEach(async () => {
  await stack.resetToNextMorning();
  date = await stack.getToday();
  payer = await createPayer();
  payment = await payer.createPayment();
  outputLines = [];
  jest
    .spyOn(console, 'log')
    .mockImplementation(text => outputLines.push(...text.split('\n')));
  jest.replaceProperty(process, 'env', {
    ...process.env,
    DATABASE_URL: stack.databaseUrl,
  });
});
afterEach(() => jest.restoreAllMocks());

const runCommand = (name, ...args) => paymentCommands[name].run(args);

const waitForReport = async () => {
  const report = await waitUntil(async () => {
    const row = await stack
      .db('reconciliations')
      .where({statement_date: date})
      .first();
    expect(row.completed_at).not.toBeNull();
    return row;
  });
  const discrepancies = await stack
    .db('reconciliation_discrepancies')
    .where({statement_date: date});
  return {...report, discrepancies};
};

const runDailyJob = async () => {
  await stack.setClock(addDays(date, 1), '03:00');
  return waitForReport();
};

const editStatement = edit =>
  proxy.intercept('statement.query', async (forward, request) => {
    const page = await forward();
    return request.date === date ? {entries: edit(page.entries)} : page;
  });

test('a day on which the ledger matches the statement has totals and no discrepancy', async () => {
  await payer.closePayment(payment);
  await chargePayment(payment, {late: true});
  await waitForPaymentRow(stack, payment, {status: 'refunded'});
  await chargePayment(await payer.createPayment());

  expect(await runDailyJob()).toMatchObject({
    charged_fen: 2 * DUE_FEN,
    refunded_fen: DUE_FEN,
    discrepancies: [],
  });
});

test('an unreported charge made after polling stopped is recorded and refunded', async () => {
  await stack.advanceClock(31 * MINUTE);
  await waitUntil(async () =>
    expect(
      await stack.db('pending_jobs').where({subject_id: payment.id}),
    ).toEqual([]),
  );
  await chargePayment(payment, {late: true, notices: 0});

  const {discrepancies} = await runDailyJob();

  expect(discrepancies).toMatchObject([
    {order_no: payment.id, kind: 'unrecorded_charge', is_repaired: true},
  ]);
  await waitForPaymentRow(stack, payment, {status: 'refunded'});
  expect(await getCharge(payment)).toMatchObject({refundedFen: DUE_FEN});
});

test('a refund whose replies are all lost is confirmed from the statement', async () => {
  proxy.intercept('order.refund', dropReply);
  await payer.closePayment(payment);
  await chargePayment(payment, {late: true});
  await waitForJobFailure(stack, 'refund', payment.id);

  const {discrepancies} = await runDailyJob();

  expect(discrepancies).toMatchObject([
    {kind: 'unrecorded_refund', is_repaired: true},
  ]);
  expect(await payer.getPayment(payment)).toMatchObject({status: 'refunded'});
});

test('a charge missing from the statement is reported and the payment is unchanged', async () => {
  await chargePayment(payment);
  editStatement(() => []);

  const {discrepancies} = await runDailyJob();

  expect(discrepancies).toMatchObject([
    {
      order_no: payment.id,
      kind: 'missing_charge',
      ledger_fen: DUE_FEN,
      is_repaired: false,
    },
  ]);
  expect(await payer.getPayment(payment)).toMatchObject({
    status: 'paid',
    refundPending: false,
  });
});

test('a charge repeated on a later page is reported as a duplicate', async () => {
  await chargePayment(payment);
  const entries = [
    {
      kind: 'charge',
      orderNo: payment.id,
      amountFen: DUE_FEN,
      postedAt: payment.createdAt,
    },
  ];
  proxy.intercept('statement.query', (forward, request) =>
    request.date === date
      ? {entries, nextCursor: request.cursor ? undefined : 'page-2'}
      : forward(),
  );

  const {discrepancies} = await runDailyJob();

  expect(discrepancies).toMatchObject([
    {kind: 'duplicate_charge', is_repaired: false},
  ]);
});

test('a day that was missed is reconciled later', async () => {
  await chargePayment(payment);
  await waitUntil(async () =>
    expect(await stack.db('reconciliations')).not.toEqual([]),
  );

  await stack.setClock(addDays(date, 4), '03:00');

  expect(await waitForReport()).toMatchObject({charged_fen: DUE_FEN});
});

test('a malformed statement is retried and not read as empty', async () => {
  await chargePayment(payment);
  proxy.intercept('statement.query', () => ({}));
  await stack.setClock(addDays(date, 1), '03:00');
  await waitForJobFailure(stack, 'reconcile_statement', date);

  proxy.restore('statement.query');
  await stack.advanceClock(MINUTE);

  expect(await waitForReport()).toMatchObject({
    charged_fen: DUE_FEN,
    discrepancies: [],
  });
});

describe('commands', () => {
  const addUnknownOrder = () =>
    editStatement(entries => [
      ...entries,
      {
        kind: 'charge',
        orderNo: `POS-${date}`,
        amountFen: 700,
        postedAt: payment.createdAt,
      },
    ]);

  test('show-reconciliation lists unresolved discrepancies and fails', async () => {
    addUnknownOrder();
    await runDailyJob();

    await expect(runCommand('show-reconciliation')).rejects.toThrow(date);
    expect(outputLines).toContain(
      `  UNRESOLVED unknown_order POS-${date}: the order is not in the ledger (bank ¥7.00, ledger ¥0.00)`,
    );
  });

  test('reconcile clears a discrepancy after the bank corrects its statement', async () => {
    await chargePayment(payment);
    addUnknownOrder();
    await runDailyJob();
    proxy.restore('statement.query');

    await runCommand('reconcile');

    expect(outputLines).toEqual([`${date}: charged ¥19.90, refunded ¥0.00`]);
  });

  test('a discrepancy resolved by an operator stays resolved after another run', async () => {
    await chargePayment(payment);
    editStatement(() => []);
    await runDailyJob();

    await runCommand('resolve-discrepancy', payment.id);
    await runCommand('reconcile', date);

    expect(outputLines.at(-1)).toMatch(
      `  repaired missing_charge ${payment.id}`,
    );
  });

  test('reconcile rejects a day whose statement is not final', async () => {
    await waitUntil(() =>
      expect(runCommand('reconcile', date)).rejects.toThrow('is not final'),
    );
  });

  test('reconcile rejects an impossible date', async () => {
    await expect(runCommand('reconcile', '2027-02-30')).rejects.toThrow(
      'YYYY-MM-DD',
    );
  });
});
