import { getZoneConverter } from '@daysheaf/core';
import ICAL from 'ical.js';
import { listValidProperties } from '../../calendarObjects/contentLines.js';
import { readText } from '../../icalendar/properties.js';
import { readTimeProperty } from '../../icalendar/readEntry.js';
import { readOptional } from '../../importErrors.js';

/** @typedef {import('../../icalendar/readComponents.js').Component} Component */

/**
 * @param {import('../../icalendar/timeValues.js').TimeValue} time
 * @param {string} timeZone The user's, in which dates and floating times are read.
 * @returns {number}
 */
export function getEpochMs({ localMs, zone }, timeZone) {
  return (getZoneConverter(zone) ?? getZoneConverter({ timeZone })).toEpochMs(localMs);
}

/**
 * @param {import('../../icalendar/readCalendarEntries.js').OtherItem} item
 * @param {string} name
 * @param {string} timeZone The user's.
 * @returns {number | undefined} Epoch milliseconds, unless the property is absent or damaged.
 */
export function readTimestamp({ component, resolveZone }, name, timeZone) {
  const time = readOptional(() => readTimeProperty(component, name, resolveZone));
  return time && getEpochMs(time, timeZone);
}

/** @type {(component: Component) => boolean} */
export const isCancelled = (component) => /^CANCELL?ED$/i.test(readText(component, 'STATUS'));

/** @type {(component: Component) => string[]} */
export function listCategories(component) {
  return listValidProperties(component, 'CATEGORIES')
    .flatMap(({ value }) => value.split(/(?<!\\),/))
    .map((text) => ICAL.design.icalendar.value.text.fromICAL(text).trim())
    .filter(Boolean);
}

/**
 * Lists the properties that neither a task nor a note has a field for.
 * @param {Component} component
 * @param {(explanation: string) => void} omit Told of attachments that are inside the file.
 * @returns {string[]} Lines of text.
 */
export function listExtraLines(component, omit) {
  const attachments = listValidProperties(component, 'ATTACH');
  const links = attachments.filter(({ parameters }) => !parameters.encoding);
  if (links.length < attachments.length) omit('Its attached files were left out.');
  const formatPerson = ({ parameters, value }) => parameters.cn ?? value.replace(/^mailto:/i, '');
  return [
    ['Location', readText(component, 'LOCATION')],
    ['Link', readText(component, 'URL')],
    ['Comment', readText(component, 'COMMENT')],
    ['People', listValidProperties(component, 'ATTENDEE').map(formatPerson).join(', ')],
    ...links.map(({ value }) => ['Attachment', value]),
  ].flatMap(([label, value]) => (value ? `${label}: ${value}` : []));
}
