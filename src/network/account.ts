import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {SignInRequest} from '../../domain/account/schemas';
import {SECOND} from '../../domain/time';
import {selectNow} from '../shared/redux/clock';
import {useAppSelector, useAppStore} from '../shared/redux/hooks';
import {
  residentDataCleared,
  selectAccess,
  selectUser,
  signedIn,
  userRefreshed,
} from '../shared/redux/session';
import {getItems, useApi, useIdempotentMutation} from './hooks';

export const useRequestCode = () =>
  useIdempotentMutation(useApi().account.requestCode);

export const useSignIn = () => {
  const api = useApi();
  const store = useAppStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (request: SignInRequest) => {
      const session = await api.account.signIn(request);
      const last = store.getState().resident.user;
      const isSomeoneElse = last !== undefined && last.id !== session.user.id;
      if (isSomeoneElse) {
        store.dispatch(residentDataCleared());
      }
      store.dispatch(signedIn({...session, at: +selectNow(store.getState())}));
      void queryClient.invalidateQueries();
      return {isSomeoneElse};
    },
  });
};

/** Wipes the phone at once. Telling the server may fail, but the only copy of the token is gone. */
export const useSignOut = () => {
  const api = useApi();
  const store = useAppStore();
  return () => {
    api.account.signOut({}).catch(() => {});
    store.dispatch(residentDataCleared());
  };
};

/** Also brings the user up to date when the check has changed how they stand. */
export const useIdentityStatus = ({watch}: {watch: boolean}) => {
  const api = useApi();
  const store = useAppStore();
  return useQuery({
    queryKey: ['identity'],
    queryFn: async () => {
      const identity = await api.account.getIdentityStatus({});
      if (identity.status !== selectUser(store.getState())?.verification) {
        store.dispatch(userRefreshed(await api.account.getCurrentUser({})));
      }
      return identity;
    },
    gcTime: 0,
    refetchInterval: watch && 3 * SECOND,
  });
};

export const useOpenCheck = () => {
  const queryClient = useQueryClient();
  return useIdempotentMutation(useApi().account.openCheck, {
    onSuccess: async () => {
      await queryClient.cancelQueries({queryKey: ['identity']});
      queryClient.setQueryData(['identity'], {status: 'pending'});
    },
  });
};

export const useAccountMoves = () => {
  const api = useApi();
  return useQuery({
    queryKey: ['moves'],
    queryFn: () => api.account.listAccountMoves({}),
    select: getItems,
    enabled: useAppSelector(selectAccess) === 'verified',
    meta: {background: true},
  });
};

export const useRefuseMove = () => {
  const queryClient = useQueryClient();
  return useIdempotentMutation(useApi().account.refuseMove, {
    onSuccess: () => queryClient.invalidateQueries({queryKey: ['moves']}),
  });
};
