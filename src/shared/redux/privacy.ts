import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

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
