import ICAL from 'ical.js';
import { ItemError, quoteText } from '../importErrors.js';

/**
 * @typedef {object} Property
 * @property {Record<string, string>} parameters By lower-case name, without VALUE.
 * @property {string} value As written in the file.
 */

// Files often omit or misstate VALUE, so a value's type is taken from its form, not from ical.js.
const UNTYPED_DESIGN = { value: {}, param: {}, property: {} };
/** The characters that RFC 5545 forbids in a content line. */
// eslint-disable-next-line no-control-regex
export const CONTROL_CHARACTERS = /[\x00-\x08\x0a-\x1f\x7f]/g;
// Matches the name and parameters. It is bounded, since ical.js is quadratic in their number.
const HEADER_PATTERN = /^[^":]{1,1000}(?:"[^"]*"[^":]{0,1000}){0,20}:/;

/**
 * @param {string} line An unfolded content line.
 * @returns {Property | null} Null when it is malformed.
 */
export function parseLine(line) {
  try {
    const [header] = HEADER_PATTERN.exec(line);
    const parameters = header.includes('=') ? ICAL.parse.property(header, UNTYPED_DESIGN)[1] : {};
    return { parameters, value: line.slice(header.length).trim() };
  } catch {
    return null;
  }
}

/**
 * @param {string} line An unfolded content line.
 * @returns {Property}
 * @throws {ItemError} When it is malformed.
 */
export function parseProperty(line) {
  const property = parseLine(line);
  if (!property) throw new ItemError(`The line ${quoteText(line)} cannot be read.`);
  return property;
}

/**
 * Parses the properties of one name, omitting those with an empty value.
 * @param {import('./readComponents.js').Component} component
 * @param {string} name In upper case.
 * @returns {Property[]}
 * @throws {ItemError}
 */
export function listProperties(component, name) {
  const lines = component.lines.get(name);
  return lines ? lines.map(parseProperty).filter(({ value }) => value !== '') : [];
}

/**
 * Reads the first value of a text property.
 * @param {import('./readComponents.js').Component} component
 * @param {string} name In upper case.
 * @returns {string} Empty when the property is absent.
 * @throws {ItemError}
 */
export function readText(component, name) {
  const [property] = listProperties(component, name);
  if (!property) return '';
  const { encoding = '8BIT' } = property.parameters;
  if (!/^[78]BIT$/i.test(encoding)) {
    throw new ItemError(
      `Its text is encoded as ${quoteText(encoding)}. Export it as iCalendar 2.0 (.ics).`,
    );
  }
  return ICAL.design.icalendar.value.text
    .fromICAL(property.value.replace(CONTROL_CHARACTERS, ''))
    .trim();
}
