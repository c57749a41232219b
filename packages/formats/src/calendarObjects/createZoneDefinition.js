import { DAY_MS, SECOND_MS } from '@daysheaf/config';
import {
  formatEventTime,
  getOrCompute,
  getZoneConverter,
  MAX_EVENT_TIME_MS,
  MIN_EVENT_TIME_MS,
} from '@daysheaf/core';
import { tzlib_get_ical_block as getZoneBlock } from 'timezones-ical-library';
import { readCustomZone } from '../icalendar/readCustomZone.js';
import { createComponent, formatLine } from './contentLines.js';
import { parseCalendars } from './readSourceEvents.js';

const YEAR_MS = 366 * DAY_MS;
// A definition stays in its resource when the event is moved or becomes a series.
const PAST_YEAR_COUNT = 2;
const FUTURE_YEAR_COUNT = 30;
// No offset in the zone data lasts less than this.
const SCAN_STEP_MS = 6 * DAY_MS;

// The first item only states the offset at `fromMs`.
function* listTransitions({ getOffsetMs }, { fromMs, toMs }) {
  let offsetMs = getOffsetMs(fromMs);
  const transitions = [{ epochMs: fromMs, offsetsMs: [offsetMs, offsetMs] }];
  for (let epochMs = fromMs; epochMs < toMs; epochMs += SCAN_STEP_MS) {
    yield;
    if (getOffsetMs(epochMs) === offsetMs) continue;
    for (let beforeMs = epochMs - SCAN_STEP_MS; epochMs - beforeMs > SECOND_MS;) {
      const middleMs = Math.round((beforeMs + epochMs) / 2 / SECOND_MS) * SECOND_MS;
      if (getOffsetMs(middleMs) === offsetMs) beforeMs = middleMs;
      else epochMs = middleMs;
    }
    transitions.push({ epochMs, offsetsMs: [offsetMs, getOffsetMs(epochMs)] });
    offsetMs = getOffsetMs(epochMs);
  }
  return transitions;
}

/**
 * @param {string} onset A local time.
 * @param {number[]} offsetsMs The offsets before and after it.
 * @returns {import('../icalendar/readComponents.js').Component} A part of a VTIMEZONE.
 */
export function createObservance(onset, [offsetFromMs, offsetToMs]) {
  return createComponent(offsetToMs > offsetFromMs ? 'DAYLIGHT' : 'STANDARD', [
    ['dtstart', {}, 'date-time', onset],
    ['tzoffsetfrom', {}, 'utc-offset', formatOffset(offsetFromMs)],
    ['tzoffsetto', {}, 'utc-offset', formatOffset(offsetToMs)],
  ]);
}

function formatOffset(offsetMs) {
  const time = formatEventTime(Math.abs(offsetMs), false).split('T')[1];
  return (offsetMs < 0 ? '-' : '+') + time.replace(/:00$/, '');
}

// ical.js ignores DTSTART beside RDATE, so RDATE repeats it.
function createObservances(transitions) {
  const observances = new Map();
  for (const { epochMs, offsetsMs } of transitions) {
    const onset = formatEventTime(epochMs + offsetsMs[0], false);
    const { lines } = getOrCompute(observances, offsetsMs.join(), () =>
      createObservance(onset, offsetsMs),
    );
    getOrCompute(lines, 'RDATE', () => []).push(formatLine(['rdate', {}, 'date-time', onset]));
  }
  return [...observances.values()];
}

function readLibraryObservances(zoneId) {
  const [block] = getZoneBlock(zoneId);
  const bytes = new TextEncoder().encode(`BEGIN:VCALENDAR\n${block}\nEND:VCALENDAR`);
  return block ? parseCalendars(bytes)[0].children[0].children : [];
}

/**
 * Creates a VTIMEZONE that agrees with this runtime's zone data in the years around an event. It
 * has the library's yearly rules, which never end, where they agree, and else lists each transition.
 * @param {string} zoneId An IANA name.
 * @param {string} start The event's start, which begins with its date.
 * @param {string} [lastStart] The latest start, when the definition serves several events.
 * @returns {import('../steps.js').Steps<import('../icalendar/readComponents.js').Component>}
 */
export function* createZoneDefinition(zoneId, start, lastStart = start) {
  const [firstDayMs, lastDayMs] = [start, lastStart].map((time) => Date.parse(time.split('T')[0]));
  const range = {
    fromMs: Math.max(firstDayMs - PAST_YEAR_COUNT * YEAR_MS, MIN_EVENT_TIME_MS + DAY_MS),
    toMs: Math.min(lastDayMs + FUTURE_YEAR_COUNT * YEAR_MS, MAX_EVENT_TIME_MS - DAY_MS),
  };
  const definition = createComponent('VTIMEZONE', [['tzid', {}, 'text', zoneId]]);
  definition.children = readLibraryObservances(zoneId);
  const libraryConverter = getZoneConverter({ customZone: readCustomZone(definition) });
  const libraryTransitions = libraryConverter && (yield* listTransitions(libraryConverter, range));
  const transitions = yield* listTransitions(getZoneConverter({ timeZone: zoneId }), range);
  return JSON.stringify(libraryTransitions) === JSON.stringify(transitions)
    ? definition
    : { ...definition, children: createObservances(transitions) };
}
