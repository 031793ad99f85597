// The toast that is currently visible, or null.
import { createSlice, nanoid } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice.js';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    setToast: {
      prepare: (toast) => ({ payload: { ...toast, id: nanoid() } }),
      reducer: (state, action) => action.payload,
    },
    clearToast: () => null,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => null),
  selectors: {
    selectToast: (state) => state,
  },
});

export const { setToast, clearToast } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
