import {useHasConsent} from './useHasConsent';

/**
 * While this is false the app must not collect personal data or request a permission for it,
 * location included. Open the `PRIVACY_NOTICE` route to let the user agree.
 */
export const useHasAgreedToPrivacyNotice = (): boolean =>
  useHasConsent('privacy_notice');
