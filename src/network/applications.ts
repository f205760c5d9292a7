import {useMutation, useQuery} from '@tanstack/react-query';
import {MAX_PAGE_ROWS} from '../../domain/endpoint';
import type {
  ApplicationDetail,
  ApplicationStatus,
} from '../../domain/matters/applicationSchemas';
import type {Answers} from '../../domain/matters/formSchema';
import {EDITABLE_STATUSES, OPEN_STATUSES} from '../../domain/matters/timeline';
import {RESULT_POLL_INTERVAL} from '../../domain/payments/rules';
import {SECOND} from '../../domain/time';
import {localChangesCleared} from '../shared/redux/drafts';
import {useAppSelector, useAppStore} from '../shared/redux/hooks';
import {selectAccess} from '../shared/redux/session';
import {
  APPLICATION_LISTS_KEY,
  getApplicationKey,
  ignoreNotFound,
  useApplicationCache,
  type DraftReference,
} from './applicationCache';
import {
  getItems,
  useApi,
  useIdempotentMutation,
  usePaginatedQuery,
} from './hooks';

const STATUS_POLL_INTERVAL = 30 * SECOND;

const getRefetchInterval = ({status, feeStatus}: ApplicationDetail) =>
  feeStatus === 'refund_pending'
    ? RESULT_POLL_INTERVAL
    : OPEN_STATUSES.includes(status) && STATUS_POLL_INTERVAL;

export const useApplications = (status?: ApplicationStatus) => {
  const api = useApi();
  return usePaginatedQuery([...APPLICATION_LISTS_KEY, {status}], cursor =>
    api.matters.listApplications({status, cursor}),
  );
};

/** Drafts, supplement requests and unpaid fees. It never redirects to Sign-in. */
export const useApplicationsAwaitingResident = () => {
  const api = useApi();
  return useQuery({
    queryKey: [...APPLICATION_LISTS_KEY, 'awaitingResident'],
    queryFn: () =>
      api.matters.listApplications({
        awaiting: 'resident',
        limit: MAX_PAGE_ROWS,
      }),
    select: getItems,
    enabled: useAppSelector(selectAccess) === 'verified',
    meta: {background: true},
  });
};

/** `data` is null if the server has no such application. `isNew` skips the request that would find that out. */
export const useApplication = (id: string, {isNew = false} = {}) => {
  const api = useApi();
  const store = useAppStore();
  const cache = useApplicationCache();
  return useQuery<ApplicationDetail | null>({
    queryKey: getApplicationKey(id),
    queryFn: async () => {
      const application = await api.matters
        .getApplication({id})
        .catch(ignoreNotFound);
      const previous = cache.getApplication(id);
      if (
        application?.status !== previous?.status ||
        application?.feeStatus !== previous?.feeStatus
      ) {
        cache.invalidateLists();
      }
      // Another phone, or a request whose reply was lost, may have submitted it.
      if (application && !EDITABLE_STATUSES.includes(application.status)) {
        store.dispatch(localChangesCleared(id));
      }
      return application;
    },
    initialData: isNew ? null : undefined,
    refetchOnMount: !isNew,
    refetchInterval: ({state: {data, error}}) =>
      data && !error ? getRefetchInterval(data) : false,
  });
};

export const useSaveDraft = (
  {id, matterId}: DraftReference,
  {background = false} = {},
) => {
  const api = useApi();
  const cache = useApplicationCache();
  return useMutation({
    // Saves run in order, so an older one cannot overwrite a newer one.
    scope: {id: `save ${id}`},
    meta: {background},
    mutationFn: (formData: Answers) =>
      cache.getApplication(id)
        ? api.matters.updateDraft({id, formData})
        : api.matters.createDraft({id, matterId, formData}),
    onSuccess: application =>
      cache.setApplication({
        ...application,
        // An upload may have finished since the server built this reply.
        attachments: (cache.getApplication(id) ?? application).attachments,
      }),
    onError: error => cache.refetchAfterConflict(error, {id}),
  });
};

export const useDeleteDraft = (id: string) => {
  const api = useApi();
  const store = useAppStore();
  const cache = useApplicationCache();
  return useMutation({
    scope: {id: `save ${id}`},
    mutationFn: () => api.matters.deleteDraft({id}).catch(ignoreNotFound),
    onSuccess: () => {
      store.dispatch(localChangesCleared(id));
      cache.invalidateLists();
    },
    onError: error => cache.refetchAfterConflict(error, {id}),
  });
};

const useApplicationMutation = (
  name:
    | 'submitApplication'
    | 'supplementApplication'
    | 'withdrawApplication'
    | 'copyApplication',
) => {
  const store = useAppStore();
  const cache = useApplicationCache();
  return useIdempotentMutation(useApi().matters[name], {
    onSuccess: application => {
      cache.setApplication(application);
      store.dispatch(localChangesCleared(application.id));
    },
    onError: cache.refetchAfterConflict,
  });
};

export const useSubmitApplication = () =>
  useApplicationMutation('submitApplication');

export const useSupplementApplication = () =>
  useApplicationMutation('supplementApplication');

export const useWithdrawApplication = () =>
  useApplicationMutation('withdrawApplication');

export const useCopyApplication = () =>
  useApplicationMutation('copyApplication');
