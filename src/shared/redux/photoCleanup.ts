import type {ListenerMiddlewareInstance} from '@reduxjs/toolkit';
import type {PhotoPicker} from '../services/photoPicker';
import {residentDataCleared} from './session';
import type {StoreState} from './store';

/** Deletes a photo's file once it is uploaded or removed, and every file with the resident's data. */
export const registerPhotoCleanup = (
  listener: ListenerMiddlewareInstance<StoreState>,
  photoPicker: PhotoPicker,
) => {
  listener.startListening({
    predicate: (_, state, previousState) =>
      state.drafts.pendingPhotos.length <
      previousState.drafts.pendingPhotos.length,
    effect: async (_, {getState, getOriginalState}) => {
      const remainingIds = getState().drafts.pendingPhotos.map(({id}) => id);
      await Promise.all(
        getOriginalState()
          .drafts.pendingPhotos.filter(({id}) => !remainingIds.includes(id))
          .map(({id}) => photoPicker.deletePhoto(id)),
      );
    },
  });

  listener.startListening({
    actionCreator: residentDataCleared,
    effect: () => photoPicker.deleteAllPhotos(),
  });
};
