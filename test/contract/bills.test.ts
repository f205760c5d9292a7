import {
  createPaymentDriver,
  DUE_FEN,
  generateAccountNumber,
} from '../server/payments/paymentDriver';
import {matchApiError} from '../support/apiDriver';
import {describeBothApis} from '../support/backends';

describeBothApis(driver => {
  const {
    setBill,
    createPayer,
    createTopUpPayer,
    chargePayment,
    getCharge,
    getCredit,
  } = createPaymentDriver(driver);

  test('a number typed with spaces, hyphens and full-width digits matches the saved account', async () => {
    const payer = await createPayer({
      type: 'water',
      accountNo: '057188426610',
      label: 'Home',
    });

    await payer.api.bills.addAccount({
      type: 'water',
      accountNo: ' ０５７１-8842 6610',
    });

    expect(await payer.api.bills.listAccounts({})).toEqual({
      items: [payer.account],
    });
  });

  test('a number unknown to the utility is rejected', async () => {
    await expect(
      createPayer({type: 'gas', accountNo: generateAccountNumber()}),
    ).rejects.toMatchObject(matchApiError(422, 'unknown_account'));
  });

  test('a landline is rejected as a top-up number', async () => {
    await expect(
      createPayer({type: 'mobile', accountNo: '0571-88426610'}),
    ).rejects.toMatchObject({
      status: 400,
      reply: {fields: {accountNo: expect.stringContaining('landline')}},
    });
  });

  test('the amount due has a masked holder, a masked address and a period', async () => {
    const payer = await createPayer({type: 'cable', accountNo: '82716034'});

    expect(await payer.getDue()).toMatchObject({
      dueFen: 1990,
      holderMasked: '**芳',
      addressMasked: expect.stringMatching(/^\D+\*{4}$/),
      period: {from: expect.stringMatching(/-01$/)},
    });
  });

  test('another resident gets 404 for a saved account', async () => {
    const {id} = (await createPayer()).account;
    const {api} = await driver.createResident();

    const results = await Promise.allSettled([
      api.bills.getDue({id}),
      api.bills.renameAccount({id, label: 'Mine'}),
      api.bills.removeAccount({id}),
      api.payments.createPayment({purpose: 'bill', refId: id}),
    ]);

    expect(results.map(({reason}) => reason?.status)).toEqual([
      404, 404, 404, 404,
    ]);
  });

  test.each([0, -500])(
    'an account with %i fen due cannot be paid',
    async dueFen => {
      const payer = await createPayer(await setBill({dueFen}));

      expect(await payer.getDue()).toMatchObject({dueFen: 0});
      await expect(payer.createPayment()).rejects.toMatchObject(
        matchApiError(422, 'no_balance_due'),
      );
    },
  );

  test('a paid bill is credited and has nothing due', async () => {
    const payer = await createPayer();
    const payment = await payer.createPayment();

    await chargePayment(payment);

    await payer.waitForPayment(payment, {
      status: 'paid',
      credit: {status: 'credited'},
    });
    expect(await payer.getDue()).toMatchObject({
      dueFen: 0,
      creditPending: false,
      recentPayment: {id: payment.id},
    });
  });

  test('the next bill of an account can be paid', async () => {
    const payer = await createPayer();
    for (const dueFen of [DUE_FEN, 4200]) {
      await setBill({...payer.account, dueFen});
      const payment = await payer.createPayment(dueFen);
      await chargePayment(payment);

      await payer.waitForPayment(payment, {
        amountFen: dueFen,
        credit: {status: 'credited'},
      });
    }
  });

  test('paying again resumes the payment in progress', async () => {
    const payer = await createPayer();
    const payment = await payer.createPayment();

    expect(await payer.createPayment()).toEqual(payment);
  });

  test('a relative cannot pay while a payment is in progress', async () => {
    const payer = await createPayer();
    const relative = await createPayer(payer.account);
    await payer.createPayment();

    await expect(relative.createPayment()).rejects.toMatchObject(
      matchApiError(409, 'payment_in_progress'),
    );
  });

  test('a different top-up amount closes the payment in progress', async () => {
    const payer = await createTopUpPayer();
    const firstPayment = await payer.createPayment(3000);

    await payer.createPayment(10_000);

    expect(await payer.getPayment(firstPayment)).toMatchObject({
      status: 'closed',
    });
  });

  test('an amount that changed between query and payment is rejected', async () => {
    const payer = await createPayer();
    const {dueFen} = await payer.getDue();
    await setBill({...payer.account, dueFen: 2500});

    await expect(payer.createPayment(dueFen)).rejects.toMatchObject(
      matchApiError(409, 'amount_changed'),
    );
  });

  test('a payment that the utility rejects after the charge is refunded', async () => {
    const payer = await createPayer();
    const payment = await payer.createPayment();
    await driver.setFault('utilities', 'refuse');

    await chargePayment(payment);

    await payer.waitForPayment(payment, {
      status: 'refunded',
      credit: {status: 'rejected'},
    });
    expect(await getCharge(payment)).toEqual({
      chargedFen: DUE_FEN,
      refundedFen: DUE_FEN,
    });
    expect(await getCredit(payment)).toEqual({creditedFen: 0});
  });

  test('a payment for a bill that was settled elsewhere in the meantime is refunded', async () => {
    const payer = await createPayer();
    const payment = await payer.createPayment();
    await setBill({...payer.account, dueFen: 0});

    await chargePayment(payment);

    await payer.waitForPayment(payment, {status: 'refunded'});
  });

  test('removing an account closes its payment in progress', async () => {
    const payer = await createPayer();
    const payment = await payer.createPayment();

    await payer.api.bills.removeAccount({id: payer.account.id});

    expect(await payer.getPayment(payment)).toMatchObject({status: 'closed'});
  });
});
