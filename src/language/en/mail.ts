export const mail = {
  status: {
    on: 'Receipts are emailed to you',
    off: 'Get receipts by email',
    unavailable: 'Email receipts aren’t offered here',
  },
  statusHelp: {
    on: 'We send one after each payment.',
    off: 'We’ll send one after each payment, and nothing else. Nobody can sign in with your email address.',
    unavailable: 'Your receipts are in Payment history.',
  },
  add: 'Add an email address',
  change: 'Change',
  removeQuestion: 'Remove this address?',
  removeEffect: 'We’ll stop emailing receipts. They stay in Payment history.',
  confirmTitle: 'Confirm your email',
  intro: 'We’ll email you a code to check that the address is yours.',
  address: 'Email address',
  codeSent: 'Code sent. It lasts 5 minutes. Check your junk folder too.',
  confirm: 'Confirm',
};
