import { createSlice } from '@reduxjs/toolkit';

/** The time and zone against which screens render. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: null,
  reducers: { clockTicked: (state, { payload }) => payload },
});

export const { clockTicked } = clockSlice.actions;

/**
 * @param {{clock: object}} services
 * @returns {{nowMs: number, timeZone: string}}
 */
export function readClock({ clock }) {
  return { nowMs: clock.now(), timeZone: clock.getTimeZone() };
}

/**
 * @param {object} state
 * @returns {{nowMs: number, timeZone: string}} Changes at each minute boundary and on foreground.
 */
export function selectClock(state) {
  return state.clock;
}
