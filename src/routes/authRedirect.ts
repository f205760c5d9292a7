import type {
  NavigationContainerRef,
  ParamListBase,
} from '@react-navigation/native';
import {ApiError} from '../network/apiError';
import {SIGN_IN, VERIFY_IDENTITY} from './account';
import type {Route} from './route';

const REDIRECTS: Record<number, Route> = {401: SIGN_IN, 403: VERIFY_IDENTITY};

/** Opens Sign-in or Verify over the refused screen, which keeps its input for the return. */
export const redirectOnAuthError = (
  navigation: NavigationContainerRef<ParamListBase>,
  error: unknown,
) => {
  const detour = error instanceof ApiError && REDIRECTS[error.status];
  if (
    detour &&
    navigation.isReady() &&
    navigation.getCurrentRoute()?.name !== detour.name
  ) {
    navigation.navigate(detour.name);
  }
};
