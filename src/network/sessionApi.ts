import {offsetMeasured} from '../shared/redux/clock';
import {selectLanguage} from '../shared/redux/preferences';
import {selectIsSignInUnavailable, sessionEnded} from '../shared/redux/session';
import type {Store} from '../shared/redux/store';
import {wrapApi, type Api} from './api';
import {ApiError, unavailable} from './apiError';

/** Sends the session's token and language with every call, and drops replies meant for another session. */
export const withSession = (api: Api, store: Store): Api =>
  wrapApi(api, (send, endpoint) => async (input, options) => {
    const {token} = store.getState().session;
    const getCurrentToken = () => store.getState().session.token;
    const reply = await send(input, {
      token,
      language: selectLanguage(store.getState()),
      onServerTime: time => store.dispatch(offsetMeasured(+time - Date.now())),
      ...options,
    }).catch((error: unknown) => {
      if (error instanceof ApiError && error.status === 401) {
        const isForPreviousSession =
          getCurrentToken() && getCurrentToken() !== token;
        // A 401 would replace the cached data with a sign-in that cannot succeed.
        const isReadDuringOutage =
          endpoint.method === 'get' &&
          selectIsSignInUnavailable(store.getState());
        if (isForPreviousSession || isReadDuringOutage) {
          throw unavailable();
        }
        store.dispatch(sessionEnded());
      }
      throw error;
    });
    if (endpoint.access !== 'guest' && getCurrentToken() !== token) {
      throw unavailable();
    }
    return reply;
  });
