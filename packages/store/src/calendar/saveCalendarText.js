import { selectRecords } from '../records/recordSelectors.js';
import { deleteRecords, saveRecords } from '../records/recordThunks.js';
import { getReplica } from '../runtime.js';

/**
 * Saves, updates or cancels the events of a short iCalendar text, such as an invitation, without a
 * preview. Rejects with `invalidFile`, and then stores nothing.
 * @param {{text: string, calendarName: string}} source `calendarName` applies if `text` states none.
 * @returns {Function} A thunk.
 */
export function saveCalendarText({ text, calendarName }) {
  return async (dispatch, getState, { runtime }) => {
    const [{ parseCalendarFile }] = await Promise.all([
      import('@daysheaf/formats/files'),
      getReplica(runtime).loadAll(),
    ]);
    const { records, deletions } = parseCalendarFile({
      bytes: new TextEncoder().encode(text),
      fileName: `${calendarName}.ics`,
      existingCalendars: selectRecords(getState(), 'calendars'),
      existingEvents: selectRecords(getState(), 'events'),
    });
    await dispatch(saveRecords(records));
    await dispatch(deleteRecords(deletions));
  };
}
