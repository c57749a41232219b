import { selectRecords } from '../records/recordSelectors.js';
import { deleteRecords, saveRecords } from '../records/recordThunks.js';
import { getReplica } from '../runtime.js';

/**
 * Imports an iCalendar file. A file that was imported before updates its events. Rejects with
 * `invalidFile`, and then stores nothing.
 * @param {{name: string, byteCount: number, readBytes: () => Promise<Uint8Array>}} file
 * @returns {Function} A thunk that resolves to the result of `parseCalendarFile` without `records`.
 */
export function importCalendarFile(file) {
  return async (dispatch, getState, { runtime }) => {
    const { assertImportSize, parseCalendarFile } = await import('@daysheaf/formats/icalendar');
    assertImportSize(file.byteCount);
    const [bytes] = await Promise.all([file.readBytes(), getReplica(runtime).loadAll()]);
    const { records, ...summary } = parseCalendarFile({
      bytes,
      fileName: file.name,
      existingCalendars: selectRecords(getState(), 'calendars'),
      existingEvents: selectRecords(getState(), 'events'),
    });

    // The events alone can reach the record limit of one save.
    for (const collection of ['calendars', 'events']) {
      await dispatch(saveRecords(records.filter((record) => record.collection === collection)));
    }
    await dispatch(
      deleteRecords(summary.cancelledEventIds.map((id) => ({ collection: 'events', id }))),
    );
    return summary;
  };
}
