import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {SECOND} from '../../../domain/time';
import type {StoreState} from './store';

/** How far the server's clock is ahead of the phone's. */
export const clock = createSlice({
  name: 'clock',
  initialState: {offset: 0},
  reducers: {
    offsetMeasured: (state, {payload}: PayloadAction<number>) => {
      // Smaller differences are the network's, and would make countdowns jump.
      if (Math.abs(payload - state.offset) > 2 * SECOND) {
        state.offset = payload;
      }
    },
  },
});

export const {offsetMeasured} = clock.actions;

/** For event handlers. A component reads `useNow()`. */
export const selectNow = (state: StoreState): Date =>
  new Date(Date.now() + state.clock.offset);
