import { LIMITS } from '@daysheaf/config';
import { floorToDay } from '@daysheaf/core';
import { ItemError } from '../importErrors.js';
import { normaliseRule } from './normaliseRule.js';
import { listProperties, parseProperty, readText } from './properties.js';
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
 * `isComplete` is false for an exception that can omit what it shares with its series.
 * @typedef {Span & {
 *   uid: string, sequence: number, isCancelled: boolean,
 *   recurrenceId?: TimeValue, includesFuture: boolean,
 *   isComplete: boolean, title: string, location: string, notes: string, alerts: number[],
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

/**
 * Reads every value of RDATE or EXDATE.
 * @param {import('./readComponents.js').Component} component
 * @param {string} name
 * @param {(zoneId?: string) => import('./timeValues.js').Zone} resolveZone
 * @returns {import('../steps.js').Steps<Span[]>}
 * @throws {ItemError}
 */
export function* readSpans(component, name, resolveZone) {
  const spans = [];
  let length = 0;
  for (const line of component.lines.get(name) ?? []) {
    const { zoneId, value } = rejoinZoneId(parseProperty(line));
    length += value.length;
    if (length > MAX_TIME_LIST_LENGTH) throw new ItemError('It lists too many dates.');
    for (const text of value.split(',').filter(Boolean)) {
      spans.push(parseSpan(text, () => resolveZone(zoneId)));
      yield;
    }
  }
  return spans;
}

// Outlook can write an all-day event as midnight to midnight in the organiser's zone.
function applyAllDayFlag(component, start) {
  const isAllDay =
    start.localMs === floorToDay(start.localMs) &&
    /^TRUE$/i.test(readText(component, 'X-MICROSOFT-CDO-ALLDAYEVENT'));
  return isAllDay ? { ...start, isDate: true, zone: FLOATING_ZONE } : start;
}

/**
 * Reads the first value of a date or time property.
 * @param {import('./readComponents.js').Component} component
 * @param {string} name In upper case.
 * @param {(zoneId?: string) => import('./timeValues.js').Zone} resolveZone
 * @returns {TimeValue | undefined}
 * @throws {ItemError}
 */
export function readTimeProperty(component, name, resolveZone) {
  const property = listProperties(component, name)[0];
  if (!property) return undefined;
  const { zoneId, value } = rejoinZoneId(property);
  return parseTimeValue(value, () => resolveZone(zoneId));
}

/**
 * Reads a VEVENT.
 * @param {import('./readComponents.js').Component} component
 * @param {{
 *   title: string,
 *   isCancellation: boolean,
 *   isOwnExport: boolean,
 *   resolveZone: (zoneId?: string) => import('./timeValues.js').Zone,
 * }} context `isCancellation` is whether the calendar's METHOD is CANCEL.
 * @returns {import('../steps.js').Steps<Entry>}
 * @throws {ItemError}
 */
export function* readEntry(component, { title, isCancellation, isOwnExport, resolveZone }) {
  const readTime = (name) => readTimeProperty(component, name, resolveZone);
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
    isComplete: isOwnExport || title !== '',
    location: readText(component, 'LOCATION'),
    notes: readText(component, 'DESCRIPTION'),
    alerts: readAlerts(component),
    start,
    end,
    duration: durationText ? parseDuration(durationText) : undefined,
    rules: [...new Set(rules)],
    extraDates: yield* readSpans(component, 'RDATE', resolveZone),
    excludedDates: (yield* readSpans(component, 'EXDATE', resolveZone)).map((span) => span.start),
  });
}
