import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ConsentKind} from '../../../domain/privacy/schemas';
import type {StoreState} from './store';

type NoticeAnswer = 'agreed' | 'declined';

/** The answer belongs to the installation, so signing out keeps it. It is undefined on first run. */
export const privacy = createSlice({
  name: 'privacy',
  initialState: {} as {noticeAnswer?: NoticeAnswer},
  reducers: {
    noticeAnswered: (_, {payload}: PayloadAction<NoticeAnswer>) => ({
      noticeAnswer: payload,
    }),
  },
});

export const {noticeAnswered} = privacy.actions;

/** Reads persisted state only, so it also works offline and without a session. */
export const selectHasConsent = (
  state: StoreState,
  kind: ConsentKind,
): boolean =>
  kind === 'privacy_notice'
    ? state.privacy.noticeAnswer === 'agreed'
    : Boolean(state.resident.user?.consents.includes(kind));
