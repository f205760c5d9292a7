import {useQueryClient} from '@tanstack/react-query';
import type {
  ApplicationDetail,
  Attachment,
} from '../../domain/matters/applicationSchemas';
import {ApiError} from './apiError';
import {useApi} from './hooks';

/** Applications hold ID numbers, so no query under either key may be persisted. */
export const APPLICATION_LISTS_KEY = ['applications'];
export const getApplicationKey = (id: string) => ['application', id];

export interface DraftReference {
  id: string;
  matterId: string;
}

/** For `.catch`, where a 404 means that the draft exists only on this phone. */
export const ignoreNotFound = (error: unknown): null => {
  if (error instanceof ApiError && error.status === 404) {
    return null;
  }
  throw error;
};

/** Keeps the cached application and the lists consistent with each mutation. */
export const useApplicationCache = () => {
  const api = useApi();
  const queryClient = useQueryClient();

  const getApplication = (id: string) =>
    queryClient.getQueryData<ApplicationDetail | null>(getApplicationKey(id));

  const invalidateLists = () => {
    void queryClient.invalidateQueries({queryKey: APPLICATION_LISTS_KEY});
  };

  const writeApplication = (application: ApplicationDetail) => {
    const queryKey = getApplicationKey(application.id);
    // A refetch that started before the mutation would overwrite its result.
    void queryClient.cancelQueries({queryKey});
    queryClient.setQueryData(queryKey, application);
  };

  const setApplication = (application: ApplicationDetail) => {
    writeApplication(application);
    invalidateLists();
  };

  return {
    getApplication,
    setApplication,
    invalidateLists,

    updateAttachments(
      id: string,
      update: (attachments: Attachment[]) => Attachment[],
    ) {
      const application = getApplication(id);
      if (application) {
        writeApplication({
          ...application,
          attachments: update(application.attachments),
        });
      }
    },

    async ensureDraftOnServer({id, matterId}: DraftReference) {
      if (!getApplication(id)) {
        setApplication(await api.matters.createDraft({id, matterId}));
      }
    },

    /** These errors can mean that the office or another phone changed the application. */
    refetchAfterConflict(error: unknown, {id}: {id: string}) {
      if (error instanceof ApiError && [400, 404, 409].includes(error.status)) {
        void queryClient.invalidateQueries({queryKey: getApplicationKey(id)});
      }
    },
  };
};
