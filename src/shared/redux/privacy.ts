import {createSlice} from '@reduxjs/toolkit';

export const privacy = createSlice({
  name: 'privacy',
  initialState: {},
  reducers: {},
});
