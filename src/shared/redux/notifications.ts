import {createSlice} from '@reduxjs/toolkit';

export const notifications = createSlice({
  name: 'notifications',
  initialState: {},
  reducers: {},
});
