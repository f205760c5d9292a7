import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Application} from '../../../domain/matters/applicationSchemas';
import type {Answers} from '../../../domain/matters/formSchema';
import {residentDataCleared} from './session';
import type {StoreState} from './store';

/** Enough to list and reopen a draft that may not exist on the server yet. */
export type DraftHeader = Pick<
  Application,
  'id' | 'matterId' | 'matterName' | 'category'
>;

/** A photo that is stored on the phone and not yet uploaded. */
export interface PendingPhoto {
  id: string;
  applicationId: string;
  matterId: string;
  materialId: string;
  materialName: string;
}

interface DraftsState {
  /** Most recently opened first. */
  headers: DraftHeader[];
  /** By draft id: the redacted answers that changed since the last save to the server. */
  unsavedAnswers: Record<string, Answers>;
  pendingPhotos: PendingPhoto[];
}

const initialState: DraftsState = {
  headers: [],
  unsavedAnswers: {},
  pendingPhotos: [],
};

const getChangedDrafts = ({
  headers,
  unsavedAnswers,
  pendingPhotos,
}: DraftsState) =>
  headers.filter(
    ({id}) =>
      unsavedAnswers[id] ||
      pendingPhotos.some(photo => photo.applicationId === id),
  );

export const drafts = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftOpened: (state, {payload: header}: PayloadAction<DraftHeader>) => {
      state.headers = [
        header,
        ...getChangedDrafts(state).filter(({id}) => id !== header.id),
      ];
    },
    answersChanged: (
      state,
      {
        payload: {draftId, answers},
      }: PayloadAction<{draftId: string; answers: Answers}>,
    ) => {
      state.unsavedAnswers[draftId] = {
        ...state.unsavedAnswers[draftId],
        ...answers,
      };
    },
    draftSaved: (state, {payload: draftId}: PayloadAction<string>) => {
      delete state.unsavedAnswers[draftId];
    },
    photosAdded: (state, {payload}: PayloadAction<PendingPhoto[]>) => {
      state.pendingPhotos.push(...payload);
    },
    photoRemoved: (state, {payload: photoId}: PayloadAction<string>) => {
      state.pendingPhotos = state.pendingPhotos.filter(
        ({id}) => id !== photoId,
      );
    },
    localChangesCleared: (state, {payload: id}: PayloadAction<string>) => {
      delete state.unsavedAnswers[id];
      state.headers = state.headers.filter(header => header.id !== id);
      state.pendingPhotos = state.pendingPhotos.filter(
        photo => photo.applicationId !== id,
      );
    },
  },
  extraReducers: cases =>
    cases.addCase(residentDataCleared, () => initialState),
});

export const {
  draftOpened,
  answersChanged,
  draftSaved,
  photosAdded,
  photoRemoved,
  localChangesCleared,
} = drafts.actions;

/** Drafts with input that only this phone has. Returns a new array, so compare with `shallowEqual`. */
export const selectLocalDrafts = (state: StoreState) =>
  getChangedDrafts(state.drafts);

/** Returns a new array, so compare with `shallowEqual`. */
export const selectPendingPhotos = (state: StoreState, applicationId: string) =>
  state.drafts.pendingPhotos.filter(
    photo => photo.applicationId === applicationId,
  );
