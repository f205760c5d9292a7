import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {residentDataCleared} from './session';

interface NotificationsState {
  /** The last batch received. It prevents a second display when the acknowledgement request fails. */
  receivedIds: string[];
}

const initialState: NotificationsState = {receivedIds: []};

export const notifications = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationsReceived: (state, {payload}: PayloadAction<string[]>) => {
      state.receivedIds = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(residentDataCleared, () => initialState),
});

export const {notificationsReceived} = notifications.actions;
