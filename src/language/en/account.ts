export const account = {
  fullName: 'Full name',
  idNumber: 'ID number',
  standing: {
    guest: 'Sign in',
    none: 'Identity not verified',
    pending: 'Verification in progress',
    failed: 'Verification failed',
    verified: 'Identity verified',
  },
  nextStep: {
    guest: 'To book, apply, pay and see your records',
    none: 'Verify to book, apply, pay and see records',
    pending: 'See how it stands, or finish it',
    failed: 'See why, and try again',
  },
  wipeEffect:
    'Saved records, check-in codes, reminders and unsent forms are removed from this phone. Your bookings, applications and payments stay in your account.',
  signIn: {
    title: 'Sign in',
    intro: 'We’ll text you a code. A new number gets an account straight away.',
    phone: 'Mobile number',
    code: '6-digit code',
    sentTo: 'Sent to {{phone}}. It lasts 5 minutes.',
    removeSaved: 'Remove saved data',
    removeSavedQuestion: 'Remove saved data?',
  },
  verify: {
    title: 'Verify identity',
    intro: 'Enter these as they are on your ID card. You only do this once.',
    consent: 'I agree to a face check',
    consentDetail:
      'The identity provider gets my name and ID number, and compares my face with my ID photo. Linban never sees the image.',
    consentNeeded: 'Tick “I agree to a face check” to go on.',
    start: 'Start face check',
    faceCheck: 'Face check',
    done: 'You can now book doctors, apply for services, pay bills and see your records.',
    failed: 'Verification failed. {{reason}}',
    locked: 'Verification is locked',
    lockedHelp: 'It failed 3 times in a day. You can try again on {{time}}.',
    moving: 'Your account is moving to this number',
    movingHelp:
      'Your ID number already has an account. We’ve told its phone number. Unless that number refuses, the account moves here on {{time}}.',
    counter: 'Can’t use the face check?',
    counterHelp:
      'Take your ID card and this phone to {{counter}}, and the staff will finish the check for you. Questions: call {{hotline}}.',
  },
  move: {
    warning:
      'Your account will move to {{phone}} on {{time}}. If you didn’t ask for this, refuse it now.',
    refuse: 'It isn’t me. Refuse',
    refused: 'Refused. Your account stays on this number.',
  },
  profile: {
    title: 'Profile',
    appointments: 'My appointments',
    patients: 'Saved patients',
    language: 'Language',
    signOut: 'Sign out',
    signOutQuestion: 'Sign out?',
    stay: 'Stay signed in',
  },
};
