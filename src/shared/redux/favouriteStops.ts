import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {StopIdentity} from '../../../domain/buses/schemas';
import type {StoreState} from './store';

/** Guests have favourites too, so they belong to the phone and survive a sign-out. */
export const favouriteStops = createSlice({
  name: 'favouriteStops',
  initialState: {stops: [] as StopIdentity[]},
  reducers: {
    favouriteStopToggled: (state, {payload}: PayloadAction<StopIdentity>) => {
      const {id, name, towards} = payload;
      const index = state.stops.findIndex(stop => stop.id === id);
      if (index >= 0) {
        state.stops.splice(index, 1);
      } else {
        state.stops.push({id, name, towards});
      }
    },
  },
});

export const {favouriteStopToggled} = favouriteStops.actions;

/** Oldest first. */
export const selectFavouriteStops = (state: StoreState): StopIdentity[] =>
  state.favouriteStops.stops;

export const selectIsFavouriteStop = (state: StoreState, id: string): boolean =>
  selectFavouriteStops(state).some(stop => stop.id === id);
