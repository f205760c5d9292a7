import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {SignInRequest} from '../../domain/account/schemas';
import {SECOND} from '../../domain/time';
import {selectNow} from '../shared/redux/clock';
import {useStoreValue, useWholeStore} from '../shared/redux/hooks';
import {
  residentForgotten,
  selectAccess,
  selectUser,
  signedIn,
  userRefreshed,
} from '../shared/redux/session';
import {itemsOf, useApi, useChange} from './hooks';

export const useRequestCode = () => useChange(useApi().account.requestCode);

export const useSignIn = () => {
  const api = useApi();
  const store = useWholeStore();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: async (request: SignInRequest) => {
      const session = await api.account.signIn(request);
      const last = store.getState().resident.user;
      const isSomeoneElse = last !== undefined && last.id !== session.user.id;
      if (isSomeoneElse) {
        store.dispatch(residentForgotten());
      }
      store.dispatch(signedIn({...session, at: +selectNow(store.getState())}));
      void queries.invalidateQueries();
      return {isSomeoneElse};
    },
  });
};

/** Wipes the phone at once. Telling the server may fail, but the only copy of the token is gone. */
export const useSignOut = () => {
  const api = useApi();
  const store = useWholeStore();
  return () => {
    api.account.signOut({}).catch(() => {});
    store.dispatch(residentForgotten());
  };
};

/** Also brings the user up to date when the check has changed how they stand. */
export const useIdentityStatus = ({watch}: {watch: boolean}) => {
  const api = useApi();
  const store = useWholeStore();
  return useQuery({
    queryKey: ['identity'],
    queryFn: async () => {
      const identity = await api.account.checkStatus({});
      if (identity.status !== selectUser(store.getState())?.verification) {
        store.dispatch(userRefreshed(await api.account.me({})));
      }
      return identity;
    },
    gcTime: 0,
    refetchInterval: watch && 3 * SECOND,
  });
};

export const useOpenCheck = () => {
  const queries = useQueryClient();
  return useChange(useApi().account.openCheck, {
    onSuccess: async () => {
      await queries.cancelQueries({queryKey: ['identity']});
      queries.setQueryData(['identity'], {status: 'pending'});
    },
  });
};

export const useAccountMoves = () => {
  const api = useApi();
  return useQuery({
    queryKey: ['moves'],
    queryFn: () => api.account.moves({}),
    select: itemsOf,
    enabled: useStoreValue(selectAccess) === 'verified',
    meta: {background: true},
  });
};

export const useRefuseMove = () => {
  const queries = useQueryClient();
  return useChange(useApi().account.refuseMove, {
    onSuccess: () => queries.invalidateQueries({queryKey: ['moves']}),
  });
};
