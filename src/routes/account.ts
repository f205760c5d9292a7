import {defineRoute, type Route} from './route';

/** Where the user was going. Without it the screen returns to the one beneath. */
type OnTheWay = {next?: Route} | undefined;

export const SIGN_IN = defineRoute<OnTheWay>('SignIn', 'guest');
export const VERIFY_IDENTITY = defineRoute<OnTheWay>(
  'VerifyIdentity',
  'visitor',
);
export const PROFILE = defineRoute('Profile', 'guest');
