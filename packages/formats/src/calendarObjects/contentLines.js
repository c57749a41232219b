import { formatUtcTime } from '@daysheaf/core';
import ICAL from 'ical.js';
import { CONTROL_CHARACTERS, parseLine } from '../icalendar/properties.js';

// Components hold their lines unparsed, so every line that an edit does not replace is written
// back as it was read.

/** @typedef {import('../icalendar/readComponents.js').Component} Component */

/**
 * Parses the properties of one name, omitting malformed ones.
 * @param {Component} component
 * @param {string} name In upper case.
 * @returns {import('../icalendar/properties.js').Property[]}
 */
export function listValidProperties(component, name) {
  return (component.lines.get(name) ?? []).map(parseLine).filter(Boolean);
}

/**
 * Formats a jCal property (RFC 7265) as one unfolded line, whatever its value contains.
 * @param {[string, object, string, unknown]} property
 * @returns {string}
 */
export function formatLine(property) {
  return ICAL.stringify
    .property(property, ICAL.design.icalendar, true)
    .replace(CONTROL_CHARACTERS, '');
}

/**
 * Replaces all properties of one name with one.
 * @param {Component} component
 * @param {[string, object, string, unknown]} property In jCal form.
 */
export function setProperty(component, property) {
  component.lines.set(property[0].toUpperCase(), [formatLine(property)]);
}

/**
 * @param {Component} component A VEVENT.
 * @param {number} nowMs
 */
export function setTimestamps(component, nowMs) {
  for (const name of ['dtstamp', 'last-modified']) {
    setProperty(component, [name, {}, 'date-time', formatUtcTime(nowMs)]);
  }
}

/**
 * @param {string} name In upper case.
 * @param {Array[]} properties In jCal form, with distinct names.
 * @returns {Component}
 */
export function createComponent(name, properties) {
  const component = { name, lines: new Map(), children: [] };
  for (const property of properties) setProperty(component, property);
  return component;
}

/** @returns {Component} An empty VCALENDAR. */
export function createCalendar() {
  return createComponent('VCALENDAR', [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Daysheaf//Calendar//EN'],
  ]);
}

/**
 * @param {Component} component
 * @returns {string} Folded lines that end in CRLF.
 */
export function formatComponent({ name, lines, children }) {
  const content = [...lines.values()].flat().map((line) => `${ICAL.helpers.foldline(line)}\r\n`);
  return `BEGIN:${name}\r\n${content.join('')}${children.map(formatComponent).join('')}END:${name}\r\n`;
}
