import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {SESSION_LIFETIME} from '../../../domain/account/rules';
import type {NewSession, User} from '../../../domain/account/schemas';
import {getAccessLevel, type Access} from '../../../domain/endpoint';
import {selectNow} from './clock';
import type {StoreState} from './store';

export const signedIn = createAction<NewSession & {at: number}>('signedIn');

/** Whatever the phone keeps about a resident must go when this is dispatched. */
export const residentDataCleared = createAction('residentForgotten');

/** The token, which is never saved. */
export const session = createSlice({
  name: 'session',
  initialState: {} as {token?: string},
  reducers: {sessionEnded: () => ({})},
  extraReducers: cases =>
    cases
      .addCase(signedIn, (_, {payload}) => ({token: payload.token}))
      .addCase(residentDataCleared, () => ({})),
});

/** Who last signed in, saved so that their records still open offline. */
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

export const {sessionEnded} = session.actions;
export const {userRefreshed} = resident.actions;

/** The user, only while there is a session. */
export const selectUser = (state: StoreState): User | undefined =>
  state.session.token ? state.resident.user : undefined;

export const selectAccess = (state: StoreState): Access =>
  getAccessLevel(selectUser(state));

/** Saved records outlive a cold start, but not the session that fetched them. */
export const selectCanShowCache = (state: StoreState): boolean =>
  state.resident.user?.verification === 'verified' &&
  +selectNow(state) < state.resident.signedInAt + SESSION_LIFETIME;
