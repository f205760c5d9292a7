import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../../../domain/language';
import type {StoreState} from './store';

interface Preferences {
  /** Follows the phone until one is chosen. */
  language?: Language;
  elder: boolean;
  textScale: number;
  amountsHidden: boolean;
  notificationsOn: boolean;
  notificationPermissionRequested: boolean;
}

const initialState: Preferences = {
  elder: false,
  textScale: 1,
  amountsHidden: false,
  notificationsOn: true,
  notificationPermissionRequested: false,
};

export const preferences = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      {payload}: PayloadAction<Partial<Preferences>>,
    ) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {preferencesChanged} = preferences.actions;

export const phoneLanguage: Language = Intl.DateTimeFormat()
  .resolvedOptions()
  .locale.startsWith('zh')
  ? 'zh'
  : 'en';

export const selectLanguage = (state: StoreState): Language =>
  state.preferences.language ?? phoneLanguage;
