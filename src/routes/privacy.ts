import {defineRoute} from './route';

export const WELCOME = defineRoute('Welcome', 'guest');
export const PRIVACY_NOTICE = defineRoute('PrivacyNotice', 'guest');
export const PRIVACY = defineRoute('Privacy', 'visitor');
export const HEALTH_CONSENT = defineRoute('HealthConsent', 'visitor');
export const ACCESS_LOG = defineRoute('AccessLog', 'visitor');
export const DATA_EXPORT = defineRoute('DataExport', 'visitor');
export const DELETE_ACCOUNT = defineRoute('DeleteAccount', 'visitor');
export const ACCOUNT_DELETED = defineRoute('AccountDeleted', 'guest');
export const ABOUT = defineRoute('About', 'guest');
