import { saveRecords } from '../records/recordThunks.js';

/**
 * Stores the user's choices for a calendar whose record they cannot write.
 * @param {{calendarId: string, visible?: boolean, colour?: string | null}} request
 * @returns {Function} A thunk.
 */
export function saveCalendarSettings({ calendarId, ...fields }) {
  return saveRecords([{ collection: 'calendarSettings', id: calendarId, fields }]);
}

/**
 * @param {{colour: string}} calendar
 * @param {object} [settings] Its record in `calendarSettings`.
 * @returns {object} `calendar` with the user's visibility and colour.
 */
export function applyCalendarSettings(calendar, settings) {
  return {
    ...calendar,
    visible: settings?.visible ?? true,
    colour: settings?.colour ?? calendar.colour,
  };
}
