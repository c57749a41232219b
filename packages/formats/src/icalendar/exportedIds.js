import { recordIdSchema } from '@daysheaf/core';

// An exported file names the records that it came from, so that importing it updates them.

/** The property of a VCALENDAR that holds the id of the exported calendar. */
export const CALENDAR_ID_PROPERTY = 'X-DAYSHEAF-CALENDAR-ID';

const UID_SUFFIX = '@daysheaf';

/**
 * @param {string} eventId
 * @returns {string} The UID of an event that has none of its own.
 */
export const formatExportedUid = (eventId) => eventId + UID_SUFFIX;

/**
 * @param {string} uid
 * @returns {string | null} The record id in a result of `formatExportedUid`, else null.
 */
export function parseExportedUid(uid) {
  const eventId = uid.endsWith(UID_SUFFIX) && uid.slice(0, -UID_SUFFIX.length);
  return eventId && isRecordId(eventId) ? eventId : null;
}

/**
 * @param {string} text
 * @returns {boolean}
 */
export const isRecordId = (text) => recordIdSchema['~standard'].validate(text).issues === undefined;
