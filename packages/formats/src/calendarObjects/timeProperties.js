import {
  formatEventTime,
  formatLocalTime,
  formatRecurrenceId,
  getZoneConverter,
  parseBasicTime,
} from '@daysheaf/core';
import { CONTROL_CHARACTERS } from '../icalendar/properties.js';
import { rejoinZoneId } from '../icalendar/readEntry.js';
import { UTC_ZONE } from '../icalendar/timeValues.js';
import { runSteps } from '../steps.js';
import { findIanaZone } from '../zoneNames.js';
import { formatLine, listValidProperties, setProperty } from './contentLines.js';
import { createZoneDefinition } from './createZoneDefinition.js';

/** @typedef {import('../icalendar/readComponents.js').Component} Component */

/**
 * How a component writes its times.
 * @typedef {object} TimeFormat
 * @property {'date' | 'utc' | 'zoned' | 'floating'} kind
 * @property {object} [converter] Between its local times and instants. Dates count as UTC. Without
 *   it, instants are written in UTC.
 * @property {string} [zoneId] The TZID parameter.
 */

/** @type {TimeFormat} */
export const UTC_FORMAT = { kind: 'utc', converter: getZoneConverter(UTC_ZONE) };
/** @type {TimeFormat} */
export const DATE_FORMAT = { ...UTC_FORMAT, kind: 'date' };

/**
 * @param {import('./readSourceEvents.js').SourceEntry} entry
 * @param {string} viewerZone Gives floating times their instants.
 * @returns {TimeFormat}
 */
export function readTimeFormat({ component, start }, viewerZone) {
  if (start.isDate) return DATE_FORMAT;
  if (start.zone === UTC_ZONE) return UTC_FORMAT;
  const [{ zoneId }] = ['DTSTART', 'RECURRENCE-ID']
    .flatMap((name) => listValidProperties(component, name))
    .map(rejoinZoneId);
  const converter = getZoneConverter(start.zone) ?? getZoneConverter({ timeZone: viewerZone });
  return { kind: zoneId ? 'zoned' : 'floating', converter, zoneId };
}

/**
 * Returns the format of new times, and adds their VTIMEZONE to `calendar` if it is missing.
 * @param {Component} calendar
 * @param {{allDay: boolean, start: string, timeZone: string | null}} times
 * @returns {TimeFormat}
 */
export function addTimeFormat(calendar, { allDay, start, timeZone }) {
  if (allDay) return DATE_FORMAT;
  const zoneId = findIanaZone(timeZone) ?? 'UTC';
  if (zoneId === 'UTC') return UTC_FORMAT;
  const isDefined = calendar.children.some(
    (child) => listValidProperties(child, 'TZID')[0]?.value === zoneId,
  );
  if (!isDefined) calendar.children.unshift(runSteps(createZoneDefinition(zoneId, start)));
  return { kind: 'zoned', converter: getZoneConverter({ timeZone: zoneId }), zoneId };
}

// `time` is a stored time: a date, a UTC instant, or a local time in the zone of `format`.
function createTimeProperty(name, time, { kind, converter, zoneId }) {
  if (!time.includes('T')) return [name, {}, 'date', time];
  const isConverted = converter && time.endsWith('Z');
  const localTime = isConverted ? formatLocalTime(Date.parse(time), converter) : time;
  const value = kind === 'utc' ? `${localTime}Z` : localTime;
  return [name, zoneId && !value.endsWith('Z') ? { tzid: zoneId } : {}, 'date-time', value];
}

const createIdProperty = (name, id, format) =>
  createTimeProperty(name, formatEventTime(parseBasicTime(id), !id.includes('T')), format);

/**
 * Sets DTSTART and DTEND.
 * @param {Component} component
 * @param {{start: string, end: string, allDay: boolean}} times Stored times.
 * @param {TimeFormat} format
 */
export function setTimes(component, { start, end, allDay }, format) {
  setProperty(component, createTimeProperty('dtstart', start, format));
  setProperty(component, createTimeProperty('dtend', end, format));
  component.lines.delete('DURATION');
  if (!allDay) component.lines.delete('X-MICROSOFT-CDO-ALLDAYEVENT');
}

/**
 * @param {Component} component
 * @param {{id: string, includesFuture: boolean}} override
 * @param {TimeFormat} format Of the series.
 */
export function setRecurrenceId(component, { id, includesFuture }, format) {
  const property = createIdProperty('recurrence-id', id, format);
  if (includesFuture) property[1].range = 'THISANDFUTURE';
  setProperty(component, property);
}

/** The list of an event record that each property holds. */
export const DATE_LIST_NAMES = { EXDATE: 'excludedDates', RDATE: 'extraDates' };

/**
 * @param {'EXDATE' | 'RDATE'} name
 * @param {{id: string, end?: string | null}} item Of an event record's list.
 * @param {TimeFormat} format Of the series.
 * @returns {string}
 */
export function formatDateLine(name, { id, end }, format) {
  const property = createIdProperty(name.toLowerCase(), id, format);
  const [jcalName, parameters, type, start] = property;
  if (!end || type === 'date') return formatLine(property);
  const period = [start, createTimeProperty(jcalName, end, format).at(-1)];
  return formatLine([jcalName, parameters, 'period', period]);
}

/**
 * Sets RRULE. RFC 5545 requires a floating UNTIL in a floating series.
 * @param {Component} component
 * @param {string[]} rules
 * @param {TimeFormat} format Of the series.
 */
export function setRules(component, rules, { kind, converter }) {
  const convertUntil = (until) =>
    kind === 'floating' && converter
      ? formatRecurrenceId(converter.toLocalMs(parseBasicTime(until)), false)
      : until;
  const lines = rules.map(
    (rule) => `RRULE:${rule.replace(/\d+T\d+Z/, convertUntil).replace(CONTROL_CHARACTERS, '')}`,
  );
  component.lines.set('RRULE', lines);
}
