import {RESULT_TIMEOUT} from '../../domain/payments/rules';
import {createPaymentDriver} from '../server/payments/paymentDriver';
import {createApplicant, PAID_MATTER_ID} from '../support/applications';
import {expect} from '../support/browser';
import {test} from './fixtures';

const LABELS = {
  en: {home: 'Home', mother: 'Mum’s flat'},
  zh: {home: '我家', mother: '妈妈家'},
};

test('paying a first bill', async ({app, page, stack, captureScreen}) => {
  const {t, language} = app;
  const {accountNo} = await createPaymentDriver(stack).setBill({dueFen: 8640});
  await app.openSignedIn(await stack.createResident());
  await app.tapRow(t('home.tiles.bills'));
  await app.expectText(t('bills.accounts.emptyHelp'));
  await captureScreen('bills-hub-empty');
  await page.context().setOffline(true);
  await app.tapRow(t('payments.history.title'));
  await app.expectText(t('common.offlineEmpty'));
  await captureScreen('payments-history-offline');
  await page.context().setOffline(false);
  await app.expectText(t('payments.history.empty'));
  await captureScreen('payments-history-empty');
  await app.tapControl(t('common.back'));
  await app.tapRow(t('bills.accounts.title'));
  await captureScreen('bills-accounts-empty');
  await app.tapControl(t('bills.accounts.add'));
  await captureScreen('bills-accounts-add');
  await app.tapRow(t('bills.type.water'));
  await app.getField(t('bills.accountNumber')).fill('0571 0000');
  await app.getField(t('bills.label')).fill(LABELS[language].home);
  await app.tapControl(t('bills.checkBill'));
  await page.getByRole('alert').waitFor();
  await captureScreen('bills-unknown-account');
  await stack.setFault('utilities', 'down');
  await app.getField(t('bills.accountNumber')).fill(accountNo);
  await app.tapControl(t('bills.checkBill'));
  await expect(app.getText(t('common.unavailable'))).toBeInViewport();
  await captureScreen('bills-unavailable');
  await stack.setFault('utilities', 'ok');
  await app.tapControl(t('common.retry'));
  await app.expectText(t('bills.amountDue'));
  await captureScreen('bills-amount-due');
  await app.tapControl(/¥/);
  await app.webView.getByRole('link').waitFor();
  await captureScreen('payments-sheet');
  await app.payAtBank();
  await app.expectText(t('payments.receipt.credit.credited'));
  await captureScreen('payments-receipt');
});

test('saved accounts and history', async ({
  app,
  page,
  stack,
  captureScreen,
}) => {
  const {t, language} = app;
  const {home, mother} = LABELS[language];
  const {setBill, createPayer, chargePayment} = createPaymentDriver(stack);
  const payer = await createPayer({...(await setBill()), label: mother});
  await payer.api.bills.addAccount({
    ...(await setBill({dueFen: 8640})),
    label: home,
  });
  await payer.api.bills.addAccount(
    await setBill({type: 'gas', dueFen: 13_215}),
  );
  const latePayment = await payer.createPayment();
  await payer.closePayment(latePayment);
  await chargePayment(latePayment, {late: true});
  await chargePayment(await payer.createPayment());
  await stack.createPaidBooking(payer, await stack.createSlot());

  await page.clock.install();
  await app.openSignedIn(payer);
  await app.tapRow(t('home.tiles.bills'));
  await app.expectText('¥132.15');
  await captureScreen('bills-hub');
  await app.tapRow(mother);
  await app.expectText(t('bills.holder'));
  await captureScreen('bills-no-balance');
  await app.tapControl(t('common.back'));
  await app.tapRow(t('bills.accounts.title'));
  await captureScreen('bills-accounts');
  await app.tapControl(t('bills.accounts.renameNamed', {name: mother}));
  await captureScreen('bills-accounts-rename');
  await app.tapControl(t('common.close'));
  await app.tapControl(t('common.back'));
  await app.tapRow(t('bills.type.mobile'));
  await app.tapControl(t('bills.checkNumber'));
  await app.tapControl('¥50.00', 'radio');
  await captureScreen('bills-top-up');
  await app.tapControl(/¥/);
  await app.tapControl(t('payments.havePaid'));
  await app.expectText(t('payments.waiting'));
  await page.clock.fastForward(RESULT_TIMEOUT);
  await app.expectText(t('payments.processing'));
  await captureScreen('payments-processing');
  await app.tapControl(t('payments.history.title'));
  await app.expectText(t('payments.status.refunded'));
  await captureScreen('payments-history');
  await app.tapRow(t('payments.status.created'));
  await app.expectText(t('payments.receipt.unconfirmed'));
  await captureScreen('payments-receipt-in-progress');
  await app.tapControl(t('common.back'));
  await app.tapRow(t('payments.history.anyStatus'));
  await captureScreen('payments-history-filter');
  await app.tapControl(t('payments.status.refunded'), 'radio');
  await app.getText('¥50.00').waitFor({state: 'hidden'});
  await app.tapRow(mother);
  await app.expectText(t('payments.receipt.refundedAt'));
  await captureScreen('payments-receipt-refunded');
});

test('paying a matter’s fee', async ({app, stack, captureScreen}) => {
  const applicant = await createApplicant(stack);
  await applicant.createApplication('submitted', PAID_MATTER_ID);
  await app.openSignedIn(applicant);
  await app.tapRow('¥40.00');
  await app.tapControl(app.t('payments.pay', {amount: '¥40.00'}));
  await app.webView.getByRole('link').waitFor();
  await captureScreen('payments-matter-fee');
  await expect(app.webView.getByRole('link')).toBeInViewport({ratio: 1});
});
