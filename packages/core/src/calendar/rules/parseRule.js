import { parseBasicTime } from '../eventTimes.js';
import { MAX_PERIOD_MS, splitRule, WEEKDAY_CODES } from './ruleParts.js';

/**
 * A validated RRULE. Absent parts are undefined, and numeric lists are sorted and unique.
 * @typedef {object} Rule
 * @property {string} FREQ
 * @property {number} INTERVAL
 * @property {number} WKST 0 for Sunday to 6 for Saturday.
 * @property {number} [COUNT]
 * @property {string} [UNTIL]
 * @property {Record<number, number[]>} [BYDAY] Positions by weekday; 0 selects every week.
 * @property {number[]} [BYMONTH]
 * @property {number[]} [BYWEEKNO]
 * @property {number[]} [BYYEARDAY]
 * @property {number[]} [BYMONTHDAY]
 * @property {number[]} [BYHOUR]
 * @property {number[]} [BYMINUTE]
 * @property {number[]} [BYSECOND]
 * @property {number[]} [BYSETPOS]
 * @property {boolean} [clampsMonthDay] Whether a BYMONTHDAY that a month lacks selects its last
 *   day. It is no part of an RRULE.
 */

// Every parser in this file returns null for an invalid value.
function parseInteger(text, min, max) {
  const value = /^[+-]?\d+$/.test(text) ? Number(text) : NaN;
  return value >= min && value <= max ? value : null;
}

const parsePositiveInteger = (text) => parseInteger(text, 1, Number.MAX_SAFE_INTEGER);
const parsePosition = (text, max) => parseInteger(text, -max, max) || null;
const parseWeekday = (text) => (WEEKDAY_CODES.includes(text) ? WEEKDAY_CODES.indexOf(text) : null);

function parsePositionsByWeekday(text) {
  const positionsByWeekday = {};
  for (const item of new Set(text.split(','))) {
    const weekday = parseWeekday(item.slice(-2));
    const position = item.length > 2 ? parsePosition(item.slice(0, -2), 53) : 0;
    if (weekday === null || position === null) return null;
    (positionsByWeekday[weekday] ??= []).push(position);
  }
  return positionsByWeekday;
}

function createNumberListParser(parseItem, ...bounds) {
  return (text) => {
    const numbers = new Set(text.split(',').map((item) => parseItem(item, ...bounds)));
    return numbers.has(null) ? null : [...numbers].sort((left, right) => left - right);
  };
}

const PART_PARSERS = {
  FREQ: (text) => (Object.hasOwn(MAX_PERIOD_MS, text) ? text : null),
  INTERVAL: parsePositiveInteger,
  COUNT: parsePositiveInteger,
  UNTIL: (text) => (Number.isNaN(parseBasicTime(text)) ? null : text),
  WKST: parseWeekday,
  BYDAY: parsePositionsByWeekday,
  BYMONTH: createNumberListParser(parseInteger, 1, 12),
  BYWEEKNO: createNumberListParser(parsePosition, 53),
  BYYEARDAY: createNumberListParser(parsePosition, 366),
  BYMONTHDAY: createNumberListParser(parsePosition, 31),
  BYHOUR: createNumberListParser(parseInteger, 0, 23),
  BYMINUTE: createNumberListParser(parseInteger, 0, 59),
  BYSECOND: createNumberListParser(parseInteger, 0, 59),
  BYSETPOS: createNumberListParser(parsePosition, 366),
};

/**
 * Parses and validates a recurrence rule (RFC 5545, section 3.3.10).
 * @param {string} ruleText An RRULE value in upper case.
 * @returns {Rule}
 * @throws {RangeError} When FREQ is missing, or a part is unknown or invalid.
 */
export function parseRule(ruleText) {
  const rule = { INTERVAL: 1, WKST: 1 };
  for (const [name, text = ''] of Object.entries(splitRule(ruleText))) {
    rule[name] = Object.hasOwn(PART_PARSERS, name) ? PART_PARSERS[name](text) : null;
    if (rule[name] === null) throw new RangeError(`Rule part '${name}=${text}' is not valid`);
  }
  if (!rule.FREQ) throw new RangeError(`Rule '${ruleText}' has no FREQ`);
  return rule;
}
