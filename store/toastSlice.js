// The toast that is currently visible, or null.
import { createSlice, nanoid } from '@reduxjs/toolkit';

import { sessionEnded } from './slices/sessionSlice.js';

const toastSlice = createSlice({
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
});

export const toastReducer = toastSlice.reducer;
export const { setToast, clearToast } = toastSlice.actions;

export function selectToast(state) {
  return state.toast;
}
