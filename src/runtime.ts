import {
  createNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import {createListenerMiddleware} from '@reduxjs/toolkit';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {persistStore} from 'redux-persist';
import {MINUTE} from '../domain/time';
import {createI18n} from './language/i18n';
import type {Api} from './network/api';
import {createOfflineCache} from './network/offlineCache';
import {createQueryClient} from './network/queryClient';
import {withSession} from './network/sessionApi';
import {redirectOnAuthError} from './routes/authRedirect';
import {registerPhotoCleanup} from './shared/redux/photoCleanup';
import {selectLanguage} from './shared/redux/preferences';
import {selectHasConsent} from './shared/redux/privacy';
import {
  residentDataCleared,
  selectIsSignInUnavailable,
} from './shared/redux/session';
import {createStore, type StoreState} from './shared/redux/store';
import type {Devices} from './shared/services/devices';

/** Creates and connects the objects that live as long as the app. */
export const createRuntime = (api: Api, devices: Devices) => {
  const listener = createListenerMiddleware<StoreState>();
  const store = createStore(devices.storage, listener.middleware);
  const i18n = createI18n(selectLanguage(store.getState()));
  const navigation = createNavigationContainerRef<ParamListBase>();
  const queryClient = createQueryClient(error =>
    redirectOnAuthError(navigation, error),
  );
  const offlineCache = createOfflineCache(queryClient, store, devices.storage);

  registerPhotoCleanup(listener, devices.photoPicker);

  listener.startListening({
    actionCreator: residentDataCleared,
    effect: offlineCache.clearAll,
  });

  listener.startListening({
    predicate: (_, state, previousState) =>
      selectHasConsent(previousState, 'health_data') &&
      !selectHasConsent(state, 'health_data'),
    effect: offlineCache.resetPersisted,
  });
  listener.startListening({
    predicate: (_, state, previousState) =>
      selectIsSignInUnavailable(state) &&
      !selectIsSignInUnavailable(previousState),
    effect: offlineCache.clearUnauthenticatedErrors,
  });

  listener.startListening({
    predicate: (_, state) => selectLanguage(state) !== i18n.language,
    effect: async () => {
      await i18n.changeLanguage(selectLanguage(store.getState()));
      // Server responses are localised too.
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
    persistOptions: offlineCache.persistOptions,
    clearExpiredCache: offlineCache.clearExpired,

    /** Forwards connectivity, focus and elapsed time to the caches. Returns the unsubscribe function. */
    subscribeToDeviceState() {
      const stopWatchingConnection = devices.watchConnection(isOnline => {
        onlineManager.setOnline(isOnline);
        if (!isOnline) {
          offlineCache.clearUnauthenticatedErrors();
        }
      });
      const focusSubscription = AppState.addEventListener('change', state => {
        // Timers do not run while the app is suspended.
        void offlineCache.clearExpired();
        focusManager.setFocused(state === 'active');
      });
      const expiryTimer = setInterval(offlineCache.clearExpired, MINUTE);
      return () => {
        stopWatchingConnection();
        focusSubscription.remove();
        clearInterval(expiryTimer);
      };
    },
  };
};
