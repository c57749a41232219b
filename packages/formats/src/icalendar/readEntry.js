import { LIMITS } from '@daysheaf/config';
import { floorToDay } from '@daysheaf/core';
import { ItemError } from '../importErrors.js';
import { normaliseRule } from './normaliseRule.js';
import { listProperties, readText } from './properties.js';
import { readAlerts } from './readAlerts.js';
import { FLOATING_ZONE, parseDuration, parseTimeValue } from './timeValues.js';

/** @typedef {import('./timeValues.js').TimeValue} TimeValue */

/**
 * @typedef {object} Span
 * @property {TimeValue} start
 * @property {TimeValue} [end] Takes precedence over `duration`.
 * @property {ReturnType<typeof parseDuration>} [duration]
 */

/**
 * One VEVENT: a single event, a series, or one changed occurrence of a series. A cancelled entry
 * has only `uid`, `sequence`, `isCancelled`, `recurrenceId`, `includesFuture` and `title`.
 * @typedef {Span & {
 *   uid: string, sequence: number, isCancelled: boolean,
 *   recurrenceId?: TimeValue, includesFuture: boolean,
 *   title: string, location: string, notes: string, alerts: number[],
 *   rules: string[], extraDates: Span[], excludedDates: TimeValue[],
 * }} Entry
 */

// A record of `LIMITS.recordBytes` cannot hold a longer list of dates.
const MAX_TIME_LIST_LENGTH = LIMITS.recordBytes;
const UNQUOTED_ZONE_PATTERN = /^(.*):(\d{8}[\dTZ,]*)$/i;

/**
 * Repairs an unquoted TZID such as `(UTC+01:00) Berlin`, which the line parser splits at its colon.
 * @param {import('./properties.js').Property} property
 * @returns {{zoneId: string | undefined, value: string}}
 */
export function rejoinZoneId({ parameters: { tzid }, value }) {
  const match = tzid && value.includes(':') && UNQUOTED_ZONE_PATTERN.exec(value);
  return match ? { zoneId: `${tzid}:${match[1]}`, value: match[2] } : { zoneId: tzid, value };
}

function parseSpan(text, getZone) {
  const [startText, endText] = text.split('/');
  const start = parseTimeValue(startText, getZone);
  if (!endText) return { start };
  if (/^\+?P/i.test(endText)) return { start, duration: parseDuration(endText) };
  return { start, end: parseTimeValue(endText, getZone) };
}

function readSpans(component, name, resolveZone) {
  if (!component.lines.has(name)) return [];
  const properties = listProperties(component, name).map(rejoinZoneId);
  if (properties.reduce((length, { value }) => length + value.length, 0) > MAX_TIME_LIST_LENGTH) {
    throw new ItemError('It lists too many dates.');
  }
  return properties.flatMap(({ zoneId, value }) =>
    value
      .split(',')
      .filter(Boolean)
      .map((text) => parseSpan(text, () => resolveZone(zoneId))),
  );
}

// Outlook can write an all-day event as midnight to midnight in the organiser's zone.
function applyAllDayFlag(component, start) {
  const isAllDay =
    start.localMs === floorToDay(start.localMs) &&
    /^TRUE$/i.test(readText(component, 'X-MICROSOFT-CDO-ALLDAYEVENT'));
  return isAllDay ? { ...start, isDate: true, zone: FLOATING_ZONE } : start;
}

/**
 * Reads a VEVENT.
 * @param {import('./readComponents.js').Component} component
 * @param {{
 *   title: string,
 *   isCancellation: boolean,
 *   resolveZone: (zoneId?: string) => import('./timeValues.js').Zone,
 * }} context `isCancellation` is whether the calendar's METHOD is CANCEL.
 * @returns {Entry}
 * @throws {ItemError}
 */
export function readEntry(component, { title, isCancellation, resolveZone }) {
  function readTime(name) {
    const property = listProperties(component, name)[0];
    if (!property) return undefined;
    const { zoneId, value } = rejoinZoneId(property);
    return parseTimeValue(value, () => resolveZone(zoneId));
  }

  const range = listProperties(component, 'RECURRENCE-ID')[0]?.parameters.range;
  const entry = {
    uid: readText(component, 'UID'),
    sequence: Number(readText(component, 'SEQUENCE')) || 0,
    isCancelled: isCancellation || /^CANCELL?ED$/i.test(readText(component, 'STATUS')),
    recurrenceId: readTime('RECURRENCE-ID'),
    includesFuture: range?.toUpperCase() === 'THISANDFUTURE',
    title,
  };
  if (entry.isCancelled) return entry;

  const statedStart = readTime('DTSTART') ?? entry.recurrenceId;
  if (!statedStart) throw new ItemError('It has no start date.');
  if (readText(component, 'EXRULE')) {
    throw new ItemError('It leaves out dates by a rule (EXRULE), which is not supported.');
  }
  const start = applyAllDayFlag(component, statedStart);
  const end = readTime('DTEND');
  const durationText = end ? '' : readText(component, 'DURATION');
  const rules = listProperties(component, 'RRULE').map(({ value }) =>
    normaliseRule(value, start.isDate),
  );
  return Object.assign(entry, {
    location: readText(component, 'LOCATION'),
    notes: readText(component, 'DESCRIPTION'),
    alerts: readAlerts(component),
    start,
    end,
    duration: durationText ? parseDuration(durationText) : undefined,
    rules: [...new Set(rules)],
    extraDates: readSpans(component, 'RDATE', resolveZone),
    excludedDates: readSpans(component, 'EXDATE', resolveZone).map((span) => span.start),
  });
}
