import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {IdentityStatus, SignInRequest} from '../../domain/account/schemas';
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
import type {Api} from './api';
import {getClientError} from './apiError';
import {getItems, useApi, useIdempotentMutation} from './hooks';
import {useSignInOutageReporting} from './signInOutage';

export const useRequestCode = () =>
  useIdempotentMutation(
    useApi().account.requestCode,
    useSignInOutageReporting(),
  );

export const useSignIn = () => {
  const api = useApi();
  const store = useAppStore();
  const queryClient = useQueryClient();
  return useMutation({
    ...useSignInOutageReporting(),
    mutationFn: async (request: SignInRequest) => {
      const session = await api.account.signIn(request);
      const previousUser = store.getState().resident.user;
      const isDifferentUser =
        previousUser !== undefined && previousUser.id !== session.user.id;
      if (isDifferentUser) {
        store.dispatch(residentDataCleared());
      }
      store.dispatch(signedIn({...session, at: +selectNow(store.getState())}));
      void queryClient.invalidateQueries();
      return {isDifferentUser};
    },
  });
};

/** Clears local data immediately. The request may fail, but the only copy of the token is gone. */
export const useSignOut = () => {
  const api = useApi();
  const store = useAppStore();
  return () => {
    api.account.signOut({}).catch(() => {});
    store.dispatch(residentDataCleared());
  };
};

const IDENTITY_KEY = ['identity'];
const OPEN_CHECK_POLL_INTERVAL = 3 * SECOND;
/** The service counter can complete a check at any time, and locks and moves end by themselves. */
const IDLE_POLL_INTERVAL = 15 * SECOND;

type LockableIdentityStatus = IdentityStatus & {unlockAt?: string};

/** Converts a 423 response into a status, so that the lock stays visible between polls. */
const fetchIdentityStatus = (api: Api): Promise<LockableIdentityStatus> =>
  api.account.getIdentityStatus({}).catch((error: unknown) => {
    const unlockAt = getClientError(error)?.unlockAt;
    if (!unlockAt) {
      throw error;
    }
    return {status: 'failed', unlockAt};
  });

const getPollInterval = (identity: IdentityStatus | undefined) => {
  if (identity?.status === 'verified') {
    return false;
  }
  return identity?.status === 'pending' && !identity.movesAt
    ? OPEN_CHECK_POLL_INTERVAL
    : IDLE_POLL_INTERVAL;
};

/** Also refreshes the stored user when the verification state has changed. */
export const useIdentityStatus = () => {
  const api = useApi();
  const store = useAppStore();
  return useQuery({
    queryKey: IDENTITY_KEY,
    queryFn: async () => {
      const identity = await fetchIdentityStatus(api);
      if (identity.status !== selectUser(store.getState())?.verification) {
        store.dispatch(userRefreshed(await api.account.getCurrentUser({})));
      }
      return identity;
    },
    enabled: useAppSelector(selectAccess) !== 'guest',
    gcTime: 0,
    refetchInterval: ({state}) => getPollInterval(state.data),
  });
};

export const useOpenCheck = () => {
  const queryClient = useQueryClient();
  return useIdempotentMutation(useApi().account.openCheck, {
    onSuccess: async () => {
      await queryClient.cancelQueries({queryKey: IDENTITY_KEY});
      queryClient.setQueryData(IDENTITY_KEY, {status: 'pending'});
    },
    // A 409 or 423 response means that the cached status is out of date.
    onError: () => {
      void queryClient.invalidateQueries({queryKey: IDENTITY_KEY});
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
