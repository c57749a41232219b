import isEqual from 'fast-deep-equal';
import { setUserPreference } from '../../preferences/preferenceThunks.js';
import { listKeptMonths, listRangeMonths, selectTodayRange } from '../requestedMonths.js';
import {
  deviceCalendarRead,
  EMPTY_DEVICE_DATA,
  ENABLED_KEY,
  selectDeviceCalendarState,
} from './deviceCalendarState.js';

const keepIfEqual = (oldValue, value) => (isEqual(oldValue, value) ? oldValue : value);

async function readMonths(deviceCalendar, state, { isRefresh, extraMonths }) {
  const known = state.deviceCalendar;
  const todayMonths = listRangeMonths(selectTodayRange(state));
  const eventsByMonth = {};
  for (const month of new Set([...todayMonths, ...listKeptMonths(state), ...extraMonths])) {
    const events = known.eventsByMonth[month];
    eventsByMonth[month] =
      events && !isRefresh ? events : keepIfEqual(events, await deviceCalendar.listEvents(month));
  }
  return {
    calendars: keepIfEqual(known.calendars, await deviceCalendar.listCalendars()),
    eventsByMonth: keepIfEqual(known.eventsByMonth, eventsByMonth),
    failureReason: null,
  };
}

/**
 * Reads the permission and, if the user has opted in, the months in use.
 * @param {{isRefresh?: boolean, extraMonths?: string[]}} [options] Without `isRefresh`, months
 *   that are in memory are not read again.
 * @returns {Function} A thunk that never rejects.
 */
export function readDeviceCalendar({ isRefresh = true, extraMonths = [] } = {}) {
  return (dispatch, getState, { services: { deviceCalendar, logger }, runtime }) =>
    runtime.deviceCalendarMutex.runExclusive(async () => {
      const isEnabled = () => selectDeviceCalendarState(getState()).isEnabled;
      if (!isRefresh && !isEnabled()) return;
      try {
        const permission = await deviceCalendar.getPermission();
        const data =
          isEnabled() &&
          permission === 'granted' &&
          (await readMonths(deviceCalendar, getState(), { isRefresh, extraMonths }));
        // The user can have signed out or opted out during the read.
        dispatch(
          deviceCalendarRead({ permission, ...((isEnabled() && data) || EMPTY_DEVICE_DATA) }),
        );
      } catch (error) {
        logger.warn('deviceCalendar.readFailed', error);
        dispatch(deviceCalendarRead({ failureReason: error.reason ?? 'deviceCalendarFailed' }));
      }
    });
}

/**
 * Asks for the permission and shows the device's calendars. After a refusal they appear once the
 * user grants it in the system's settings.
 * @returns {Function} A thunk.
 */
export function enableDeviceCalendar() {
  return async (dispatch, getState, { services }) => {
    dispatch(deviceCalendarRead({ permission: await services.deviceCalendar.requestPermission() }));
    await dispatch(setUserPreference(ENABLED_KEY, true));
    await dispatch(readDeviceCalendar());
  };
}

/**
 * Stops showing the device's calendars, and drops their events from memory.
 * @returns {Function} A thunk.
 */
export function disableDeviceCalendar() {
  return (dispatch) => {
    dispatch(deviceCalendarRead(EMPTY_DEVICE_DATA));
    return dispatch(setUserPreference(ENABLED_KEY, undefined));
  };
}
