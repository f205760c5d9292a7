import {useMutation, useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import type {ReusableMaterial} from '../../domain/matters/applicationSchemas';
import {photoRemoved, type PendingPhoto} from '../shared/redux/drafts';
import {useAppSelector, useAppStore} from '../shared/redux/hooks';
import {selectAccess} from '../shared/redux/session';
import {useDevices} from '../shared/services/devices';
import {useOnline} from '../shared/utils/useOnline';
import {
  ignoreNotFound,
  useApplicationCache,
  type DraftReference,
} from './applicationCache';
import {useApi} from './hooks';

export const useAttachmentPreview = (
  applicationId: string,
  attachmentId: string,
  size: 'thumbnail' | 'full',
) => {
  const api = useApi();
  return useQuery({
    queryKey: ['attachment', attachmentId, size],
    queryFn: () =>
      api.matters.getAttachmentPreview({id: applicationId, attachmentId, size}),
    staleTime: Infinity,
  });
};

export const usePendingPhotoPreview = (photoId: string) => {
  const {photoPicker} = useDevices();
  return useQuery({
    queryKey: ['pendingPhoto', photoId],
    queryFn: () => photoPicker.loadPhoto(photoId),
    staleTime: Infinity,
    gcTime: 0,
    networkMode: 'always',
  });
};

/** Uploads `photo` on mount, and again after reconnecting or signing in, until it succeeds. */
export const usePhotoUpload = (photo: PendingPhoto) => {
  const {applicationId: id, matterId, materialName} = photo;
  const api = useApi();
  const store = useAppStore();
  const cache = useApplicationCache();
  const {photoPicker} = useDevices();
  const isOnline = useOnline();
  const access = useAppSelector(selectAccess);
  const [progress, setProgress] = useState(0);

  const isRemoved = () =>
    !store.getState().drafts.pendingPhotos.includes(photo);

  const {mutate: upload, error} = useMutation({
    // Parallel uploads would share a slow connection and all reach the request timeout.
    scope: {id: 'photo upload'},
    mutationFn: async () => {
      if (isRemoved()) {
        return;
      }
      setProgress(0);
      await cache.ensureDraftOnServer({id, matterId});
      const {file} = await photoPicker.loadPhoto(photo.id);
      const attachment = await api.matters.uploadAttachment(
        {id, materialName},
        {file, idempotencyKey: photo.id, onProgress: setProgress},
      );
      if (isRemoved()) {
        await api.matters.deleteAttachment({id, attachmentId: attachment.id});
        return;
      }
      cache.updateAttachments(id, attachments => [
        ...attachments.filter(other => other.id !== attachment.id),
        attachment,
      ]);
      store.dispatch(photoRemoved(photo.id));
    },
    onError: uploadError => cache.refetchAfterConflict(uploadError, {id}),
  });

  useEffect(() => {
    if (isOnline) {
      upload();
    }
  }, [upload, isOnline, access]);

  return {progress, error, retry: () => upload()};
};

export const useDeleteAttachment = (id: string) => {
  const api = useApi();
  const cache = useApplicationCache();
  return useMutation({
    mutationFn: (attachmentId: string) =>
      api.matters.deleteAttachment({id, attachmentId}).catch(ignoreNotFound),
    onSuccess: (_, attachmentId) =>
      cache.updateAttachments(id, attachments =>
        attachments.filter(attachment => attachment.id !== attachmentId),
      ),
  });
};

export const useReuseMaterial = (draft: DraftReference) => {
  const api = useApi();
  const cache = useApplicationCache();
  return useMutation({
    scope: {id: 'photo upload'},
    mutationFn: async ({materialId, sourceApplicationId}: ReusableMaterial) => {
      await cache.ensureDraftOnServer(draft);
      return api.matters.reuseMaterial({
        id: draft.id,
        materialId,
        sourceApplicationId,
      });
    },
    onSuccess: cache.setApplication,
  });
};
