import {PROFILE, SIGN_IN, VERIFY_IDENTITY} from '../../routes/account';
import {screen} from '../../routes/route';
import ProfileScreen from './ProfileScreen';
import SignInScreen from './SignInScreen';
import VerifyIdentityScreen from './VerifyIdentityScreen';

export const accountScreens = [
  screen(SIGN_IN, SignInScreen),
  screen(VERIFY_IDENTITY, VerifyIdentityScreen),
  screen(PROFILE, ProfileScreen),
];
