import {
  floorToDay,
  formatRecurrenceId,
  formatWallTime,
  getZoneConverter,
  parseBasicTime,
  readWallTime,
} from '@daysheaf/core';
import { findIanaZone } from '@daysheaf/formats/zoneNames';

const RULE_PREFIX = /^RRULE[^:]*:/i;
const DATE_LINE_PATTERN = /^(EXDATE|RDATE)([^:]*):([\dTZ,]+)$/i;

const findRuleLine = (lines) => lines?.find((line) => RULE_PREFIX.test(line));

/** Returns the RRULE value among the lines of a Google event's `recurrence`, or null. */
export function readRule(lines) {
  return findRuleLine(lines)?.replace(RULE_PREFIX, '').replace(/;$/, '').toUpperCase() ?? null;
}

function readRecurrenceId(value, parameters, times) {
  const start = readWallTime(times);
  const localMs = parseBasicTime(value);
  if (!value.includes('T')) {
    return formatWallTime({
      ...start,
      localMs: localMs + start.localMs - floorToDay(start.localMs),
    });
  }
  const zoneName = value.endsWith('Z') ? 'UTC' : /TZID="?([^;"]+)/i.exec(parameters)?.[1];
  const converter = getZoneConverter({ timeZone: findIanaZone(zoneName) }) ?? start.converter;
  return formatWallTime({ ...start, localMs, converter });
}

function moveDateLine(line, { oldTimes, times, mapRecurrenceId }) {
  const [, name, parameters, valueList] = DATE_LINE_PATTERN.exec(line);
  const values = valueList
    .split(',')
    .map((value) => mapRecurrenceId(readRecurrenceId(value, parameters, oldTimes)))
    .filter(Boolean)
    .map((id) => formatRecurrenceId(readWallTime(times, id).localMs, times.allDay));
  const parameter = times.allDay ? 'VALUE=DATE' : `TZID=${times.timeZone}`;
  return values.length > 0 ? `${name};${parameter}:${values.join()}` : [];
}

/**
 * Creates the `recurrence` of a written series. EXDATE and RDATE values follow their occurrences.
 * @param {string[]} oldLines
 * @param {{rule: string | null, oldTimes: object, times: object, mapRecurrenceId: Function}} series
 * @returns {string[] | null} Null for a single event.
 */
export function createRecurrenceLines(oldLines, series) {
  const oldRuleLine = findRuleLine(oldLines);
  const otherLines = oldLines.flatMap((line) => {
    if (DATE_LINE_PATTERN.test(line)) return moveDateLine(line, series);
    return series.rule && line !== oldRuleLine ? line : [];
  });
  if (series.rule) return [`RRULE:${series.rule}`, ...otherLines];
  return otherLines.length > 0 ? otherLines : null;
}
