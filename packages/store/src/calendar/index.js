export * from './calendarSelectors.js';
export {
  createEvent,
  deleteEvent,
  loadCalendarRange,
  refreshCalendars,
  setCalendarSettings,
  updateEvent,
} from './calendarThunks.js';
export { loadHolidayCountries } from './holidays/holidayCache.js';
export { DEFAULT_CALENDAR, FIRST_OWN_CALENDAR } from './own/ownSelectors.js';
export { selectSyncingAccountIds } from './provider/accountSync.js';
export { replyToEvent } from './provider/providerEdits.js';
export { selectTodayRange } from './requestedMonths.js';
export { selectDeviceCalendarState } from './device/deviceCalendarState.js';
export { disableDeviceCalendar, enableDeviceCalendar } from './device/readDeviceCalendar.js';
