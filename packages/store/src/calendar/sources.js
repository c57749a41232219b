import { deviceSource } from './device/deviceSource.js';
import { holidaySource } from './holidays/holidaySource.js';
import { ownSource } from './own/ownSource.js';
import { providerSource } from './provider/providerSource.js';

/**
 * One kind of calendar. The members that are not selectors create thunks, and take the argument of
 * the matching export of `calendarThunks.js`.
 * @typedef {object} CalendarSource
 * @property {(state: object) => object[]} selectCalendars
 * @property {(state: object) => Function} selectReader Its occurrences are sorted.
 * @property {(state: object) => Function} selectDetailsReader
 * @property {(state: object, range: object) => object[]} [selectProblems]
 * @property {Function} [start]
 * @property {Function} [loadRange]
 * @property {Function} [refresh]
 * @property {Function} setSettings
 * @property {Function} [createEvent]
 * @property {Function} [updateEvent]
 * @property {Function} [deleteEvent]
 */

/** @type {Record<string, CalendarSource>} By the `source` of their calendars, in display order. */
export const SOURCES = {
  own: ownSource,
  provider: providerSource,
  device: deviceSource,
  holiday: holidaySource,
};
