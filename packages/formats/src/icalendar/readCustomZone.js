import { formatEventTime, parseRule } from '@daysheaf/core';
import { ItemError, quoteText } from '../importErrors.js';
import { normaliseRule } from './normaliseRule.js';
import { listProperties, readText } from './properties.js';
import { parseTimeValue } from './timeValues.js';

const OFFSET_PATTERN = /^([+-]?)([01]\d|2[0-3]):?([0-5]\d)([0-5]\d)?$/;
const MAX_OBSERVANCE_COUNT = 1_000;
const MAX_RULE_COUNT = 24;
const TIME_PART_NAMES = ['BYHOUR', 'BYMINUTE', 'BYSECOND'];

function readOffsetMinutes(component, propertyName) {
  const text = readText(component, propertyName);
  const [, sign, hours, minutes, seconds = 0] = OFFSET_PATTERN.exec(text) ?? [];
  if (!hours) throw new ItemError(`Its time zone has the invalid offset ${quoteText(text)}.`);
  const magnitude = hours * 60 + Number(minutes) + seconds / 60;
  return sign === '-' ? 0 - magnitude : magnitude;
}

function readObservances(component) {
  const offsetFromMinutes = readOffsetMinutes(component, 'TZOFFSETFROM');
  const offsetToMinutes = readOffsetMinutes(component, 'TZOFFSETTO');
  const createObservance = (startText, rule) => ({
    start: formatEventTime(parseTimeValue(startText).localMs, false),
    rule: rule ? normaliseRule(rule.value, false) : null,
    offsetFromMinutes,
    offsetToMinutes,
  });
  const laterOnsets = listProperties(component, 'RDATE').flatMap(({ value }) => value.split(','));
  return [
    createObservance(readText(component, 'DTSTART'), listProperties(component, 'RRULE')[0]),
    ...laterOnsets.map((startText) => createObservance(startText, null)),
  ];
}

// Each look-up in a new year expands these rules, so their cost must not depend on their age.
function isYearlyTransition({ rule }) {
  const parts = parseRule(rule);
  return (
    parts.FREQ === 'YEARLY' &&
    !parts.COUNT &&
    !TIME_PART_NAMES.some((name) => parts[name]?.length > 1)
  );
}

/**
 * Converts a VTIMEZONE to the `customZone` field of an event.
 * @param {import('./readComponents.js').Component} component
 * @returns {{name: string, observances: object[]} | null} Null when it defines no offset.
 * @throws {ItemError}
 */
export function readCustomZone(component) {
  const name = readText(component, 'TZID');
  const observances = component.children
    .filter((child) => child.name === 'STANDARD' || child.name === 'DAYLIGHT')
    .flatMap(readObservances);
  const repeatingObservances = observances.filter(({ rule }) => rule);
  if (
    observances.length > MAX_OBSERVANCE_COUNT ||
    repeatingObservances.length > MAX_RULE_COUNT ||
    !repeatingObservances.every(isYearlyTransition)
  ) {
    throw new ItemError(`Its time zone ${quoteText(name)} has unsupported clock-change rules.`);
  }
  return observances.length > 0 ? { name, observances } : null;
}
