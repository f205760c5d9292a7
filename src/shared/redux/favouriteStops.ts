import {createSlice} from '@reduxjs/toolkit';

export const favouriteStops = createSlice({
  name: 'favouriteStops',
  initialState: {},
  reducers: {},
});
