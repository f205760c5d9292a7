import {useAppSelector} from '../redux/hooks';

/**
 * While this is false the app must not collect personal data or request a permission for it,
 * location included. Open the `PRIVACY_NOTICE` route to let the user agree.
 */
export const useHasAgreedToPrivacyNotice = (): boolean =>
  useAppSelector(state => state.privacy.noticeAnswer === 'agreed');
