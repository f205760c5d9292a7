import {combineSlices, configureStore, type Middleware} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import type {KeyValueStorage} from '../services/devices';
import {clock} from './clock';
import {preferences} from './preferences';
import {resident, session} from './session';
import {drafts} from './drafts';
import {favouriteStops} from './favouriteStops';
import {notifications} from './notifications';
import {privacy} from './privacy';

const PERSISTED_SLICES = [
  resident,
  preferences,
  clock,
  drafts,
  favouriteStops,
  notifications,
  privacy,
] as const;

const reducer = combineSlices(session, ...PERSISTED_SLICES);

export type StoreState = ReturnType<typeof reducer>;

export const createStore = (storage: KeyValueStorage, listener: Middleware) =>
  configureStore({
    reducer: persistReducer<StoreState>(
      {
        key: 'linban',
        version: 1,
        storage,
        whitelist: PERSISTED_SLICES.map(slice => slice.name),
        // A field that an update adds keeps its default.
        stateReconciler: autoMergeLevel2,
        // After a timeout the defaults would be saved over what a slow phone had yet to read.
        timeout: 0,
      },
      reducer,
    ),
    middleware: defaults =>
      defaults({serializableCheck: false}).prepend(listener),
    devTools: false,
  });

export type Store = ReturnType<typeof createStore>;
