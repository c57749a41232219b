import { createAction, createSelector } from '@reduxjs/toolkit';
import { selectUserPreference } from '../../preferences/preferencesSlice.js';

/** The user preference that says whether the device's calendars are shown. */
export const ENABLED_KEY = 'isDeviceCalendarEnabled';
/** The user preference with `{visible?, colour?}` by calendar id. */
export const SETTINGS_KEY = 'deviceCalendarSettings';
/** Makes the device's calendar ids unique among all sources. */
export const CALENDAR_ID_PREFIX = 'device-';

/** What has been read from the device. It is never stored or synced. */
export const EMPTY_DEVICE_DATA = { calendars: [], eventsByMonth: {}, failureReason: null };

/** Replaces parts of the state. */
export const deviceCalendarRead = createAction('deviceCalendar/read');

/**
 * @param {object} state `permission` is null until it has been read.
 * @param {object} action
 * @returns {object}
 */
export function reduceDeviceCalendar(state = { permission: null, ...EMPTY_DEVICE_DATA }, action) {
  return deviceCalendarRead.match(action) ? { ...state, ...action.payload } : state;
}

/** @type {(state: object) => {permission: string, isEnabled: boolean}} */
export const selectDeviceCalendarState = createSelector(
  [(state) => state.deviceCalendar.permission, (state) => selectUserPreference(state, ENABLED_KEY)],
  (permission, isEnabled = false) => ({ permission: permission ?? 'unavailable', isEnabled }),
);
