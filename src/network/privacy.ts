import {useIsFocused} from '@react-navigation/native';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {Page} from '../../domain/endpoint';
import {getActiveConsentKinds} from '../../domain/privacy/rules';
import type {
  AccessKind,
  Consent,
  ConsentKind,
} from '../../domain/privacy/schemas';
import {useAppStore} from '../shared/redux/hooks';
import {selectUser, userRefreshed} from '../shared/redux/session';
import type {Store} from '../shared/redux/store';
import {getItems, useApi, usePaginatedQuery} from './hooks';

const CONSENTS_KEY = ['consents'];

/** Consent checks read the persisted user, so every consent response updates it. */
const updateUserConsents = (store: Store, {items}: Page<Consent>) => {
  const user = selectUser(store.getState());
  if (user) {
    store.dispatch(
      userRefreshed({...user, consents: getActiveConsentKinds(items)}),
    );
  }
};

export const useConsents = () => {
  const api = useApi();
  const store = useAppStore();
  return useQuery({
    queryKey: CONSENTS_KEY,
    queryFn: async ({signal}) => {
      const consents = await api.privacy.listConsents({});
      if (!signal.aborted) {
        updateUserConsents(store, consents);
      }
      return consents;
    },
    select: getItems,
  });
};

const useConsentMutation = (
  sendRequest: (input: {kind: ConsentKind}) => Promise<Page<Consent>>,
) => {
  const store = useAppStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (kind: ConsentKind) => sendRequest({kind}),
    onSuccess: async consents => {
      await queryClient.cancelQueries({queryKey: CONSENTS_KEY});
      queryClient.setQueryData(CONSENTS_KEY, consents);
      updateUserConsents(store, consents);
    },
  });
};

export const useGiveConsent = () =>
  useConsentMutation(useApi().privacy.giveConsent);

export const useWithdrawConsent = () =>
  useConsentMutation(useApi().privacy.withdrawConsent);

export const useAccessLog = (kind: AccessKind | undefined) => {
  const api = useApi();
  return usePaginatedQuery(['accessLog', kind], cursor =>
    api.privacy.listAccessLog({kind, cursor}),
  );
};

/** A mutation, because each export is logged and must not be refetched or cached. */
export const useExportData = () => {
  const api = useApi();
  return useMutation({mutationFn: () => api.privacy.exportData({}), gcTime: 0});
};

export const useDeletionBlockers = () => {
  const api = useApi();
  return useQuery({
    queryKey: ['deletionBlockers'],
    queryFn: () => api.privacy.listDeletionBlockers({}),
    select: getItems,
    gcTime: 0,
    // Refetches when the user returns from cancelling a booking or an application.
    enabled: useIsFocused(),
  });
};

export const useDeleteAccount = () => {
  const api = useApi();
  return useMutation({mutationFn: () => api.privacy.deleteAccount({})});
};
