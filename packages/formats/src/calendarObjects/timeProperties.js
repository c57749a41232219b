import { DAY_MS, SECOND_MS } from '@daysheaf/config';
import {
  formatEventTime,
  formatRecurrenceId,
  getZoneConverter,
  parseBasicTime,
} from '@daysheaf/core';
import { tzlib_get_ical_block as getZoneBlock } from 'timezones-ical-library';
import { CONTROL_CHARACTERS } from '../icalendar/properties.js';
import { rejoinZoneId } from '../icalendar/readEntry.js';
import { UTC_ZONE } from '../icalendar/timeValues.js';
import { findIanaZone } from '../zoneNames.js';
import { formatLine, listValidProperties, setProperty } from './contentLines.js';
import { parseCalendars } from './readSourceEvents.js';

/** @typedef {import('../icalendar/readComponents.js').Component} Component */

/**
 * How a component writes its times.
 * @typedef {object} TimeFormat
 * @property {'date' | 'utc' | 'zoned' | 'floating'} kind
 * @property {object} converter Between its local times and instants. Dates count as UTC.
 * @property {string} [zoneId] The TZID parameter.
 */

const UTC_FORMAT = { kind: 'utc', converter: getZoneConverter(UTC_ZONE) };
const DATE_FORMAT = { ...UTC_FORMAT, kind: 'date' };
const UNTIL_PATTERN = /(?<=UNTIL=)\w+/;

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
 * @param {{allDay: boolean, timeZone: string | null}} times
 * @returns {TimeFormat}
 */
export function addTimeFormat(calendar, { allDay, timeZone }) {
  if (allDay) return DATE_FORMAT;
  const zoneId = findIanaZone(timeZone) ?? 'UTC';
  if (zoneId === 'UTC') return UTC_FORMAT;
  const isDefined = calendar.children.some(
    (child) => listValidProperties(child, 'TZID')[0]?.value === zoneId,
  );
  const [block] = isDefined ? [] : getZoneBlock(zoneId);
  if (block) {
    const bytes = new TextEncoder().encode(`BEGIN:VCALENDAR\n${block}\nEND:VCALENDAR`);
    const [definition] = parseCalendars(bytes)[0].children;
    // The library answers a link such as Europe/Oslo with the name of its target.
    setProperty(definition, ['tzid', {}, 'text', zoneId]);
    definition.lines.delete('X-LIC-LOCATION');
    calendar.children.unshift(definition);
  }
  return { kind: 'zoned', converter: getZoneConverter({ timeZone: zoneId }), zoneId };
}

/**
 * Replaces the properties of one name with one for each time.
 * @param {Component} component
 * @param {string} name In upper case.
 * @param {number[]} localTimesMs
 * @param {TimeFormat} format
 */
export function setTimeList(component, name, localTimesMs, { kind, zoneId }) {
  const lines = localTimesMs.map((localMs) =>
    formatLine([
      name.toLowerCase(),
      zoneId ? { tzid: zoneId } : {},
      kind === 'date' ? 'date' : 'date-time',
      formatEventTime(localMs, kind === 'date') + (kind === 'utc' ? 'Z' : ''),
    ]),
  );
  component.lines.set(name, lines);
}

/**
 * Sets DTSTART and DTEND.
 * @param {Component} component
 * @param {{start: string, end: string}} times Dates or UTC instants.
 * @param {TimeFormat} format
 */
export function setTimes(component, { start, end }, format) {
  for (const [name, time] of Object.entries({ DTSTART: start, DTEND: end })) {
    const epochMs = Date.parse(time);
    const localMs = format.converter.toLocalMs(epochMs);
    // An instant in the second pass of a repeated hour has no local form.
    const hasLocalForm = format.converter.toEpochMs(localMs) === epochMs;
    if (hasLocalForm) setTimeList(component, name, [localMs], format);
    else setTimeList(component, name, [epochMs], UTC_FORMAT);
  }
  component.lines.delete('DURATION');
  if (format.kind !== 'date') component.lines.delete('X-MICROSOFT-CDO-ALLDAYEVENT');
}

/**
 * @param {string} rule
 * @param {TimeFormat} format Of the series.
 * @returns {string} The rule with UNTIL as a local time.
 */
export function convertToLocalRule(rule, { converter }) {
  return rule.replace(UNTIL_PATTERN, (until) => {
    const timeMs = parseBasicTime(until) + (until.includes('T') ? 0 : DAY_MS - SECOND_MS);
    return formatRecurrenceId(until.endsWith('Z') ? converter.toLocalMs(timeMs) : timeMs, false);
  });
}

/**
 * Sets RRULE, with UNTIL in the form that RFC 5545 requires for `format`.
 * @param {Component} component
 * @param {string | null} localRule The digits of its UNTIL are a local time.
 * @param {TimeFormat} format
 */
export function setRule(component, localRule, { kind, converter }) {
  const rule = localRule?.replace(UNTIL_PATTERN, (until) => {
    const localMs = parseBasicTime(until);
    return kind === 'date' || kind === 'floating'
      ? formatRecurrenceId(localMs, kind === 'date')
      : `${formatRecurrenceId(converter.toEpochMs(localMs), false)}Z`;
  });
  component.lines.set('RRULE', rule ? [`RRULE:${rule.replace(CONTROL_CHARACTERS, '')}`] : []);
}
