import { DAY_MS } from '@daysheaf/config';
import { eventFieldSchemas, parseRule, readWallTime } from '@daysheaf/core';
import * as v from 'valibot';
import { computeDigest } from '../database/computeDigest.js';

const OFFSET_SAMPLE_DAYS = [0, 91, 182, 273];

// A source can rename a zone, and reorder a rule or omit its defaults.
function normaliseField(name, value) {
  if (name === 'times') {
    const { converter } = readWallTime(value);
    const getOffsetMs = (day) => converter?.getOffsetMs(Date.parse(value.start) + day * DAY_MS);
    return [value.start, value.end, OFFSET_SAMPLE_DAYS.map(getOffsetMs)];
  }
  const isRule = name === 'rule' && value && v.is(eventFieldSchemas.rule, value);
  return isRule ? Object.entries(parseRule(value)).sort() : value;
}

/**
 * @param {object} [fields] Event fields.
 * @returns {Record<string, string>} A digest of each, which is equal for equivalent values.
 */
export function computeFieldDigests(fields) {
  return Object.fromEntries(
    Object.entries(fields ?? {}).map(([name, value]) => [
      name,
      computeDigest(JSON.stringify(normaliseField(name, value))),
    ]),
  );
}
