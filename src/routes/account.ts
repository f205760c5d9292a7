import {defineRoute, type Route} from './route';

/** The route to open afterwards. Without it the screen returns to the previous one. */
type NextRouteParams = {next?: Route} | undefined;

export const SIGN_IN = defineRoute<NextRouteParams>('SignIn', 'guest', {
  consent: 'privacy_notice',
});
export const VERIFY_IDENTITY = defineRoute<NextRouteParams>(
  'VerifyIdentity',
  'visitor',
);
export const PROFILE = defineRoute('Profile', 'guest');
