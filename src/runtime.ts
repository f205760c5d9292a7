import {
  createNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import {createListenerMiddleware} from '@reduxjs/toolkit';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {persistStore} from 'redux-persist';
import {createI18n} from './language/i18n';
import type {Api} from './network/api';
import {createQueryClient, createPersistOptions} from './network/queryClient';
import {withSession} from './network/sessionApi';
import {redirectOnAuthError} from './routes/authRedirect';
import {selectLanguage} from './shared/redux/preferences';
import {residentDataCleared, selectCanShowCache} from './shared/redux/session';
import {createStore, type StoreState} from './shared/redux/store';
import type {Devices} from './shared/services/devices';

/** The long-lived objects behind one running app, wired to each other. */
export const createRuntime = (api: Api, devices: Devices) => {
  const listener = createListenerMiddleware<StoreState>();
  const store = createStore(devices.storage, listener.middleware);
  const i18n = createI18n(selectLanguage(store.getState()));
  const navigation = createNavigationContainerRef<ParamListBase>();
  const queryClient = createQueryClient(error =>
    redirectOnAuthError(navigation, error),
  );
  const persistOptions = createPersistOptions(devices.storage);

  listener.startListening({
    actionCreator: residentDataCleared,
    effect: async () => {
      queryClient.clear();
      await persistOptions.persister.removeClient();
    },
  });

  listener.startListening({
    predicate: (_, state) => selectLanguage(state) !== i18n.language,
    effect: async () => {
      await i18n.changeLanguage(selectLanguage(store.getState()));
      // The server words its answers too.
      await queryClient.invalidateQueries();
    },
  });

  return {
    api: withSession(api, store),
    store,
    persistor: persistStore(store),
    i18n,
    navigation,
    queryClient,
    persistOptions,

    async clearExpiredCache() {
      if (!selectCanShowCache(store.getState())) {
        await persistOptions.persister.removeClient();
      }
    },

    /** Tells React Query when the phone is online and the app in front. */
    subscribeToDeviceState() {
      const stopWatching = devices.watchConnection(online =>
        onlineManager.setOnline(online),
      );
      const focus = AppState.addEventListener('change', state =>
        focusManager.setFocused(state === 'active'),
      );
      return () => {
        stopWatching();
        focus.remove();
      };
    },
  };
};
