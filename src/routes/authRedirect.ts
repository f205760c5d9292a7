import type {
  NavigationContainerRef,
  ParamListBase,
} from '@react-navigation/native';
import {ApiError} from '../network/apiError';
import {SIGN_IN, VERIFY_IDENTITY} from './account';
import type {Route} from './route';

const REDIRECTS: Record<number, Route> = {401: SIGN_IN, 403: VERIFY_IDENTITY};

/** Opens Sign-in or Verify on top of the current screen, which stays mounted and keeps its input. */
export const redirectOnAuthError = (
  navigation: NavigationContainerRef<ParamListBase>,
  error: unknown,
) => {
  const redirectRoute = error instanceof ApiError && REDIRECTS[error.status];
  if (
    redirectRoute &&
    navigation.isReady() &&
    navigation.getCurrentRoute()?.name !== redirectRoute.name
  ) {
    navigation.navigate(redirectRoute.name);
  }
};
