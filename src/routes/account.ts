import {route, type Route} from './route';

/** Where the user was going. Without it the screen returns to the one beneath. */
type OnTheWay = {next?: Route} | undefined;

export const SIGN_IN = route<OnTheWay>('SignIn', 'guest');
export const VERIFY_IDENTITY = route<OnTheWay>('VerifyIdentity', 'visitor');
export const PROFILE = route('Profile', 'guest');
