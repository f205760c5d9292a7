import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {SESSION_LIFETIME} from '../../../domain/account/rules';
import type {NewSession, User} from '../../../domain/account/schemas';
import {getAccessLevel, type Access} from '../../../domain/endpoint';
import {selectNow} from './clock';
import type {StoreState} from './store';

export const signedIn = createAction<NewSession & {at: number}>('signedIn');

/** Every slice and cache that holds personal data resets on this action. */
export const residentDataCleared = createAction('residentDataCleared');

/** The session token, which is never persisted. */
export const session = createSlice({
  name: 'session',
  initialState: {} as {token?: string; isSignInUnavailable?: boolean},
  reducers: {
    sessionEnded: () => ({}),
    signInOutageChanged: (state, {payload}: PayloadAction<boolean>) => {
      state.isSignInUnavailable = payload;
    },
  },
  extraReducers: cases =>
    cases
      .addCase(signedIn, (_, {payload}) => ({token: payload.token}))
      .addCase(residentDataCleared, () => ({})),
});

/** The last user to sign in, persisted so that their cached records open offline. */
export const resident = createSlice({
  name: 'resident',
  initialState: {signedInAt: 0} as {user?: User; signedInAt: number},
  reducers: {
    userRefreshed: (state, {payload}: PayloadAction<User>) => {
      state.user = payload;
    },
  },
  extraReducers: cases =>
    cases
      .addCase(signedIn, (_, {payload}) => ({
        user: payload.user,
        signedInAt: payload.at,
      }))
      .addCase(residentDataCleared, () => ({signedInAt: 0})),
});

export const {sessionEnded, signInOutageChanged} = session.actions;
export const {userRefreshed} = resident.actions;

/** The user, only while there is a session. */
export const selectUser = (state: StoreState): User | undefined =>
  state.session.token ? state.resident.user : undefined;

export const selectAccess = (state: StoreState): Access =>
  getAccessLevel(selectUser(state));

/** The age is absolute, so a phone clock set far into the past cannot keep the cache indefinitely. */
export const selectIsCacheExpired = (state: StoreState): boolean =>
  state.resident.user !== undefined &&
  Math.abs(+selectNow(state) - state.resident.signedInAt) >= SESSION_LIFETIME;

/** Cached records survive a cold start, but not the lifetime of the session that fetched them. */
export const selectCanShowCache = (state: StoreState): boolean =>
  state.resident.user?.verification === 'verified' &&
  !selectIsCacheExpired(state);

export const selectIsSignInUnavailable = (state: StoreState): boolean =>
  Boolean(state.session.isSignInUnavailable);

/** Without a session, the cache opens only while signing in is impossible. */
export const selectCanBypassSignIn = (
  state: StoreState,
  isOnline: boolean,
): boolean =>
  (!isOnline || selectIsSignInUnavailable(state)) && selectCanShowCache(state);
