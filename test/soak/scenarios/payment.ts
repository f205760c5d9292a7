const CHECKOUT_ERRORS = {
  appointment: ['hold_ended'],
  bill: ['payment_in_progress', 'already_paid', 'no_balance_due'],
  matter_fee: ['no_fee_due'],
};

const payOnce = ({chargeOrder}, payment) => chargeOrder(payment, 'paid');

const abandonPayment = async () => {};

const declineCard = async ({api, chargeOrder}, payment) => {
  await chargeOrder(payment, 'failed');
  await api.getPayment({id: payment.id});
};

const payWithSecondCard = async (payer, payment) => {
  await declineCard(payer, payment);
  await payOnce(payer, payment);
};

/** Pays both a declined order and its replacement. One of the two charges must be refunded. */
const payTwice = async (payer, payment) => {
  await declineCard(payer, payment);
  const replacement = await payer.createPayment();
  await Promise.all([
    payOnce(payer, payment),
    replacement && payOnce(payer, replacement),
  ]);
};

const payWhileClosing = (payer, payment) =>
  Promise.all([
    payer.api.closePayment({id: payment.id}),
    payer.random.sleepUpTo(100).then(() => payOnce(payer, payment)),
  ]);

const payAfterClosing = async ({api, chargeOrder}, payment) => {
  await api.closePayment({id: payment.id});
  await chargeOrder(payment, 'paid', {late: true});
};

const PAYER_BEHAVIOURS = [
  [60, payOnce],
  [10, payWithSecondCard],
  [12, payTwice],
  [6, payWhileClosing],
  [4, payAfterClosing],
  [4, declineCard],
  [4, abandonPayment],
];

/** Opens a payment for `request` and follows one payer behaviour. */
export const runPayment = async ({random, partners}, resident, request) => {
  const api = resident.api.payments;
  const payer = {
    api,
    random,
    createPayment: () =>
      api.createPayment(request, {
        expectedErrors: CHECKOUT_ERRORS[request.purpose],
      }),
    chargeOrder: ({id}, outcome, options?) =>
      partners.chargeOrder({
        paymentId: id,
        outcome,
        notices: random.pick([1, 1, 1, 2]),
        ...options,
      }),
  };

  const payment = await payer.createPayment();
  if (!payment) {
    return;
  }
  await random.pickWeighted(PAYER_BEHAVIOURS)(payer, payment);
  // A read makes the server query the bank. Without it, only a notice or a job finds the charge.
  if (random.chance(0.7)) {
    await api.getPayment({id: payment.id});
  }
};
