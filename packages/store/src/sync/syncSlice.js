import { createSlice } from '@reduxjs/toolkit';

/** The outcome of this run's sync attempts and local writes. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: { isActive: true, failureReason: null, saveFailureReason: null },
  reducers: {
    syncActivityChanged(state, { payload: { isActive, failureReason } }) {
      state.isActive = isActive;
      state.failureReason = failureReason;
    },
    saveEnded(state, { payload: { failureReason } }) {
      state.saveFailureReason = failureReason;
    },
  },
});

export const { syncActivityChanged, saveEnded } = syncSlice.actions;
