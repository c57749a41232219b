import { DAY_MS } from '@daysheaf/config';
import {
  convertLocalPeriod,
  formatEventTime,
  getZoneConverter,
  MAX_EVENT_TIME_MS,
  MIN_EVENT_TIME_MS,
} from '@daysheaf/core';
import { ItemError } from '../importErrors.js';

function assertStorable(timeMs) {
  if (!(timeMs >= MIN_EVENT_TIME_MS && timeMs <= MAX_EVENT_TIME_MS)) {
    throw new ItemError('Its dates are outside the years 0 to 9999.');
  }
}

function getLocalPeriod({ start, end, duration }) {
  const durationMs = duration ? duration.nominalMs + duration.exactMs : 0;
  return { startMs: start.localMs, endMs: end?.localMs ?? start.localMs + durationMs };
}

function getEpochPeriod({ start, end, duration }, converter) {
  const startMs = converter.toEpochMs(start.localMs);
  if (!end) {
    const { nominalMs = 0, exactMs = 0 } = duration ?? {};
    return { startMs, endMs: converter.toEpochMs(start.localMs + nominalMs) + exactMs };
  }
  const endConverter = getZoneConverter(end.zone) ?? converter;
  if (endConverter === converter) return convertLocalPeriod(start.localMs, end.localMs, converter);
  return { startMs, endMs: endConverter.toEpochMs(end.localMs) };
}

/**
 * Converts a start and an end or duration to stored times: dates, floating times or UTC instants.
 * @param {import('./readEntry.js').Span} span
 * @param {() => void} onNegativeLength Called when the end precedes the start and is ignored.
 * @returns {{start: string, end: string, allDay: boolean}}
 * @throws {ItemError}
 */
export function formatSpan(span, onNegativeLength) {
  const allDay = span.start.isDate;
  const converter = getZoneConverter(span.start.zone);
  const localPeriod = getLocalPeriod(span);
  assertStorable(localPeriod.endMs);
  const { startMs, endMs } = converter ? getEpochPeriod(span, converter) : localPeriod;
  if (endMs < startMs) onNegativeLength();

  const lengthMs = Math.max(0, endMs - startMs);
  const storedLengthMs = allDay ? Math.max(1, Math.ceil(lengthMs / DAY_MS)) * DAY_MS : lengthMs;
  const [start, end] = [startMs, startMs + storedLengthMs].map((timeMs) => {
    assertStorable(timeMs);
    return `${formatEventTime(timeMs, allDay)}${converter ? 'Z' : ''}`;
  });
  return { start, end, allDay };
}
