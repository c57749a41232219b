import ICAL from 'ical.js';
import { ItemError, quoteText } from '../importErrors.js';

/**
 * @typedef {object} Property
 * @property {Record<string, string>} parameters By lower-case name, without VALUE.
 * @property {string} value As written in the file.
 */

// Without value types, ical.js leaves values as written. Files often omit or misstate VALUE, so
// the type of a value is taken from its form.
const UNTYPED_DESIGN = { value: {}, param: {}, property: {} };

function parseProperty(line) {
  try {
    const [, parameters, , value] = ICAL.parse.property(line, UNTYPED_DESIGN);
    return { parameters, value: value.trim() };
  } catch {
    throw new ItemError(`The line ${quoteText(line)} cannot be read.`);
  }
}

/**
 * Parses the properties of one name, omitting those with an empty value.
 * @param {import('./readComponents.js').Component} component
 * @param {string} name In upper case.
 * @returns {Property[]}
 * @throws {ItemError}
 */
export function listProperties(component, name) {
  const lines = component.lines.get(name) ?? [];
  return lines.map(parseProperty).filter(({ value }) => value !== '');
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
  return ICAL.design.icalendar.value.text.fromICAL(property.value).trim();
}
