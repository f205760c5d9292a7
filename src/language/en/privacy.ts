export const privacy = {
  title: 'Privacy',
  agree: 'Agree',
  agreeAndContinue: 'Agree and continue',
  notNow: 'Not now',
  yourConsents: 'Your consents',
  yourData: 'Your data',
  notGiven: 'Not given. We ask when it’s needed.',
  givenOn: 'Given {{date}}',
  withdrawnOn: 'Withdrawn {{date}}',
  give: 'Give',
  giveNamed: 'Give consent: {{title}}',
  withdraw: 'Withdraw',
  withdrawNamed: 'Withdraw consent: {{title}}',
  withdrawQuestion: 'Withdraw this consent?',
  consents: {
    face_check: {
      title: 'Face check',
      withdrawEffect:
        'Any unfinished check is cancelled, and our records of your checks are erased. If you’re already verified, you stay verified.',
    },
    health_data: {
      title: 'Health data',
      withdrawEffect:
        'You leave any waitlist, and can’t book doctors or see your medical insurance until you agree again. Your bookings stay, and you can still cancel them.',
    },
    child_data: {
      title: 'A child’s data',
      withdrawEffect:
        'Children under 14 are removed from your saved patients. Their bookings stay.',
    },
  },
  health: {
    question: 'May we use your health data?',
    booking:
      'When you book, we keep the visit’s details and send the patient’s name and ID number to that hospital.',
    insurance:
      'When you look up medical insurance, we fetch your balance and spending. Our server keeps no copy.',
    withdrawal:
      'We only ask once. You can change your mind in Profile, under Privacy.',
  },
  welcome: {
    title: 'Welcome to Linban',
    intro: 'You can browse services and buses without giving us anything.',
    browse: 'Just browse',
  },
  beforeSignIn: {
    title: 'Before you sign in',
    intro: 'An account needs your agreement to our privacy notice.',
  },
  summary: {
    identity:
      'We use your mobile number to sign you in, and your name and ID number to verify you.',
    sharing:
      'Your details go only to the office, hospital or company that you’re dealing with. No adverts, no tracking.',
    permissions:
      'Location, camera and photos are used only when you allow them.',
    rights: 'You can see, export or delete your data at any time.',
    readNotice: 'Read the privacy notice',
  },
  notice: {
    title: 'Privacy notice',
    caption: 'What we collect, and why',
    collection: {
      title: 'What we collect',
      text: 'To sign you in: your mobile number. Your network address is used, in scrambled form, to limit abuse.\nTo verify you: your name and ID number.\nTo do what you ask: your application answers and photos, patients, bookings, vehicles, bill accounts and payments, and your email address if you want receipts.',
    },
    sensitiveData: {
      title: 'What we ask about separately',
      text: 'A face check, your health data, and the data of a child under 14 each need their own consent.\nThe identity provider runs the face check. Linban never sees the image.',
    },
    recipients: {
      title: 'Who receives it',
      text: 'Only those needed for what you ask: the identity provider, the government office, the hospital, the holder of your records, the utility and the bank. An SMS or mail provider carries our messages to you.\nLinban has no advertising or analytics, and never sells your data.',
    },
    permissions: {
      title: 'Your phone’s permissions',
      text: 'Location finds nearby bus stops. We never store your position. The map comes from your phone’s own map service.\nThe camera and photos add materials to an application. Location data is removed from each photo.\nNotifications tell you when something changes.\nIf you refuse one, the rest of the app still works.',
    },
    retention: {
      title: 'How long we keep it',
      text: 'Until you delete your account. ID numbers, application answers and photos are stored encrypted.\nOur server keeps no copy of your insurance, provident fund or traffic records. This phone keeps the last result for up to 7 days, or until you sign out.\nAfter deletion, the amounts and dates of payments stay in our accounts, with nothing that names you.',
    },
    rights: {
      title: 'Your rights',
      text: 'In Profile, under Privacy, you can see when your data was used, withdraw a consent, export your data and delete your account.',
    },
    contact: {
      title: 'Who is responsible',
      text: 'Linban is run by {{operator}}. To correct your data, ask a question or complain, call {{hotline}} or visit {{counter}}.',
    },
    withdraw: 'Withdraw my agreement',
    withdrawQuestion: 'Withdraw your agreement?',
    withdrawEffect:
      'You’ll be signed out, and can only browse services and buses until you agree again.',
  },
  accessLog: {
    title: 'Access log',
    caption: 'When your data was read or sent',
    filter: 'Show',
    kinds: {sign_in: 'Sign-ins', record_read: 'Read', data_sent: 'Sent'},
    empty: 'Nothing here yet',
    emptyHelp:
      'Each sign-in is listed here, and each time your records are read or your data is sent to an office or hospital.',
  },
  export: {
    title: 'Export my data',
    caption: 'Get a copy of all your data',
    intro:
      'It covers your account, applications, bookings, payments and everything you’ve saved. It’s plain text (JSON) that you can keep or give to another service.',
    start: 'Prepare my copy',
    ready: 'Your copy is ready',
    readyHelp:
      'It holds personal details, so send it only to yourself or someone you trust.',
    share: 'Save or share',
    sharePart: 'Save or share part {{number}} of {{total}}',
    shareFailed: 'Sharing didn’t open. Please try again.',
    sections: {
      applications: 'Applications',
      appointments: 'Appointments',
      payments: 'Payments',
      patients: 'Patients',
      billAccounts: 'Bill accounts',
      vehicles: 'Vehicles',
      notifications: 'Notifications',
      consents: 'Consents',
      accessLog: 'Access log entries',
    },
  },
  deletion: {
    title: 'Delete account',
    caption: 'Erase your data from Linban',
    heading: 'This can’t be undone',
    erased:
      'Your name, ID number, phone number, applications, photos, bookings and everything you’ve saved are erased.',
    ledger:
      'The amounts and dates of past payments stay in our accounts, without your name.',
    unaffected:
      'Your insurance, provident fund and anything an office has granted you aren’t affected.',
    exportFirst: 'Export my data first',
    start: 'Delete my account',
    question: 'Delete your account?',
    confirmText:
      'Your data and receipts are erased now and can’t be brought back. Nothing is charged or refunded.',
    keep: 'Keep account',
    confirm: 'Yes, delete',
    blocked: 'Your account can’t be deleted yet',
    blockedHelp:
      'Finish or cancel what is still open, so that you lose no money or booking.',
    done: 'Your account is deleted',
    doneHelp:
      'Your data is erased from Linban and from this phone. You can still browse services and buses.',
  },
  about: {
    tagline: 'Public services for {{region}}, done next door',
    version: 'Version {{version}}',
    operator: 'Operator',
    filingNumber: 'Filing number',
    hotlines: 'Hotlines',
    serviceHotline: 'Service hotline',
    insurerHotline: 'Medical insurance hotline',
  },
};
