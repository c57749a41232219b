import { createSlice } from '@reduxjs/toolkit';
import { userDataCleared } from '../session/sessionSlice.js';

/** Values that stay on the device, by owner (`device` or `user`) and key. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { device: {}, user: {} },
  reducers: {
    preferencesChanged(state, { payload: { owner, entries } }) {
      for (const [key, value] of entries) {
        if (value === undefined) delete state[owner][key];
        else state[owner][key] = value;
      }
    },
  },
  extraReducers(builder) {
    builder.addCase(userDataCleared, (state) => {
      state.user = {};
    });
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

/**
 * @param {object} state
 * @param {string} key
 * @returns {unknown} The value given to `setDevicePreference`, or undefined.
 */
export function selectDevicePreference(state, key) {
  return state.preferences.device[key];
}

/**
 * @param {object} state
 * @param {string} key
 * @returns {unknown} The value given to `setUserPreference`, or undefined.
 */
export function selectUserPreference(state, key) {
  return state.preferences.user[key];
}
