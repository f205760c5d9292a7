export const payments = {
  title: 'Pay',
  pay: 'Pay {{amount}}',
  sheet: 'Payment sheet',
  timeLeft: '{{time}} left to pay',
  havePaid: 'I have paid',
  close: 'Stop payment',
  closeQuestion: 'Stop this payment?',
  closeEffect:
    'You won’t be charged. If the bank has already taken the money, the payment stands.',
  keepPaying: 'Keep paying',
  waiting: 'Checking with the bank',
  waitingHelp: 'This usually takes a few seconds.',
  backToSheet: 'I haven’t paid yet',
  processing: 'processing; check history',
  processingHelp:
    'The bank hasn’t answered yet. We’ll keep asking, so don’t pay again.',
  ended: {
    failed: 'The payment didn’t go through',
    closed: 'This payment has closed',
  },
  notCharged: 'You haven’t been charged.',
  again: 'Pay again',
  refund: {
    pending: 'Your refund of {{amount}} is on its way.',
    refunded: '{{amount}} has been refunded.',
  },
};
