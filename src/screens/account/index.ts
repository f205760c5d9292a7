import {PROFILE, SIGN_IN, VERIFY_IDENTITY} from '../../routes/account';
import {defineScreen} from '../../routes/route';
import ProfileScreen from './ProfileScreen';
import SignInScreen from './SignInScreen';
import VerifyIdentityScreen from './VerifyIdentityScreen';

export const accountScreens = [
  defineScreen(SIGN_IN, SignInScreen),
  defineScreen(VERIFY_IDENTITY, VerifyIdentityScreen),
  defineScreen(PROFILE, ProfileScreen),
];
