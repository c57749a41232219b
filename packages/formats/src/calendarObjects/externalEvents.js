import { DAY_MS } from '@daysheaf/config';
import {
  findMeetingUrl,
  findOccurrence,
  formatEventTime,
  formatRecurrenceId,
  formatUtcTime,
  getOrCompute,
  getZoneConverter,
  parseBasicTime,
} from '@daysheaf/core';
import { listValidProperties } from './contentLines.js';
import { readAttendees } from './participants.js';

/** @typedef {import('./readSourceEvents.js').SourceEvent} SourceEvent */

/**
 * @typedef {object} Viewer
 * @property {string} timeZone The zone in which floating times are read.
 * @property {string[]} ownAddresses The user's calendar addresses, the preferred one first.
 */

const CONFERENCE_PROPERTIES = [
  'CONFERENCE',
  'X-GOOGLE-CONFERENCE',
  'X-MICROSOFT-SKYPETEAMSMEETINGURL',
];

const detailsByEntry = new WeakMap();

function readDetails({ component }, ownAddresses) {
  const listValues = (name) => listValidProperties(component, name).map(({ value }) => value);
  const conferenceUrl = CONFERENCE_PROPERTIES.flatMap(listValues).find((url) =>
    /^https:\/\/\S+$/i.test(url),
  );
  return {
    attendees: readAttendees(component, ownAddresses),
    meetingUrl: conferenceUrl ?? findMeetingUrl({ notes: listValues('URL').join(' ') }),
    isBusy: !/^TRANSPARENT$/i.test(listValues('TRANSP')[0]),
  };
}

const getSeriesConverter = (record, { timeZone }) =>
  getZoneConverter(record) ?? getZoneConverter({ timeZone });

function formatOriginalStart(record, localId, viewer) {
  const localMs = parseBasicTime(localId);
  return record.allDay
    ? formatEventTime(localMs, true)
    : formatUtcTime(getSeriesConverter(record, viewer).toEpochMs(localMs));
}

/**
 * @param {import('./readSourceEvents.js').SourceEntry} entry
 * @param {object} record Of the event that `entry` belongs to.
 * @returns {string | null} The IANA zone in which the editor shows the entry's times.
 */
export function getShownZone({ start: { zone } }, record) {
  return zone.timeZone === 'UTC' ? record.timeZone : (zone.timeZone ?? record.timeZone);
}

/**
 * @param {{id?: string}} entry Its id can be a date also in a timed series.
 * @param {{recurrenceId: string | null}} occurrence
 * @returns {boolean} Whether `entry` is the exception of exactly this occurrence.
 */
export const isExceptionOf = ({ id }, { recurrenceId }) =>
  Boolean(id && recurrenceId?.startsWith(id));

/**
 * @param {SourceEvent} source
 * @param {object} occurrence From core's expansion of `source.record`.
 * @returns {import('./readSourceEvents.js').SourceEntry} The entry that describes the occurrence.
 */
export function getEntry({ master, exceptions }, occurrence) {
  const findLast = (isMatch) => exceptions.findLast((item) => !item.isCancelled && isMatch(item));
  return (
    findLast((entry) => isExceptionOf(entry, occurrence)) ??
    findLast(({ id, includesFuture }) => includesFuture && id < occurrence.recurrenceId) ??
    master
  );
}

/**
 * @param {SourceEvent} source
 * @param {object} occurrence From core's expansion of `source.record`.
 * @param {Viewer} viewer
 * @returns {object} An `ExternalEvent` without `eventId`.
 */
export function createExternalEvent(source, occurrence, viewer) {
  const { record, isLocked } = source;
  const { recurrenceId, title, location, notes, allDay, start, end } = occurrence;
  const entry = getEntry(source, occurrence);
  const details = getOrCompute(detailsByEntry, entry, () =>
    readDetails(entry, viewer.ownAddresses),
  );
  const isInvitation = details.attendees.some(({ isOrganiser, isSelf }) => isOrganiser && !isSelf);
  return {
    recurrenceId: recurrenceId && formatOriginalStart(record, recurrenceId, viewer),
    instanceId: null,
    uid: entry.uid || null,
    title,
    location: location ?? '',
    notes: notes ?? '',
    allDay,
    start,
    end,
    timeZone: allDay ? null : getShownZone(entry, record),
    rule: record.recurrence?.rules[0] ?? null,
    alerts: entry.alerts,
    ...details,
    canEdit: !isLocked && !isInvitation,
  };
}

/**
 * @param {SourceEvent} source
 * @param {string | null} recurrenceId A date or a UTC instant. Null selects the first occurrence.
 * @param {Viewer} viewer
 * @returns {object | null} Core's occurrence.
 */
export function findSourceOccurrence({ record }, recurrenceId, viewer) {
  if (!recurrenceId) return findOccurrence(record, null, viewer.timeZone);
  const { getOffsetMs } = getSeriesConverter(record, viewer);
  const epochMs = Date.parse(recurrenceId);
  if (Number.isNaN(epochMs)) return null;
  // A start in a daylight-saving gap has the offset of the day before.
  const offsetsMs = record.allDay ? [0] : [getOffsetMs(epochMs), getOffsetMs(epochMs - DAY_MS)];
  const occurrences = offsetsMs
    .map((offsetMs) => formatRecurrenceId(epochMs + offsetMs, record.allDay))
    .filter((localId) => formatOriginalStart(record, localId, viewer) === recurrenceId)
    .map((localId) => findOccurrence(record, localId, viewer.timeZone));
  return occurrences.find(Boolean) ?? null;
}
