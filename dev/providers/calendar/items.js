import { DAY_MS } from '@daysheaf/config';
import { RRuleTemporal } from 'rrule-temporal';
import { moveTimes, toDateTime } from './times.js';

/**
 * @typedef {object} Item A single event, a series master, or one instance of a series.
 * @property {object} event The stored event, from `addEvent`.
 * @property {number | null} originalStartMs Null unless the item is an instance.
 * @property {import('./times.js').Times} times
 * @property {object} properties In the provider's format. An instance inherits those that it has
 *   not overridden.
 * @property {boolean} isCancelled
 * @property {number} version
 */

/** @returns {Item} */
export function getItem(event, originalStartMs = null) {
  const exception = event.exceptions[originalStartMs] ?? { version: 0 };
  return {
    event,
    originalStartMs,
    times: exception.times ?? moveTimes(event.times, originalStartMs ?? event.times.startMs),
    properties: { ...event.properties, ...exception.properties },
    isCancelled: Boolean(event.isCancelled || exception.isCancelled),
    version: event.version + exception.version,
  };
}

/**
 * @param {{events: object[]}} calendar
 * @param {{id: string, times: object, properties: object, recurrence: string[] | null}} fields
 *   `recurrence` holds RRULE, RDATE and EXDATE lines.
 * @returns {Item}
 */
export function addEvent(calendar, fields) {
  calendar.events.push({ ...fields, version: 1, exceptions: {} });
  return getItem(calendar.events.at(-1));
}

/** Changes the event or one instance, and returns its new `Item`. `properties` are merged by key. */
export function updateItem({ event, originalStartMs }, { properties, ...changes } = {}) {
  const target =
    originalStartMs === null ? event : (event.exceptions[originalStartMs] ??= { version: 0 });
  Object.assign(target, changes, {
    properties: { ...target.properties, ...properties },
    version: target.version + 1,
  });
  return getItem(event, originalStartMs);
}

/** Compiles the recurrence of a series. Throws if it is invalid. */
export function compileRecurrence({ times, recurrence }, { includeDtstart = true } = {}) {
  const localStart = toDateTime(times.startMs, times.timeZone).toFormat("yyyyMMdd'T'HHmmss");
  const rruleString = [`DTSTART;TZID=${times.timeZone}:${localStart}`, ...recurrence].join('\n');
  return new RRuleTemporal({ rruleString, includeDtstart });
}

export function isValidRecurrence(series) {
  try {
    compileRecurrence(series);
    return series.recurrence.every((line) => /^(RRULE|RDATE|EXDATE)[:;]/.test(line));
  } catch {
    return false;
  }
}

const listStarts = (event, fromMs, toMs) =>
  compileRecurrence(event)
    .between(new Date(fromMs), new Date(toMs), true)
    .map(({ epochMilliseconds }) => epochMilliseconds);

/** Returns the instance that the recurrence generates at `originalStartMs`, or undefined. */
export function findInstance(event, originalStartMs) {
  if (!event.recurrence || Number.isNaN(originalStartMs)) return undefined;
  const [startMs] = listStarts(event, originalStartMs, originalStartMs);
  return startMs === undefined ? undefined : getItem(event, startMs);
}

/** Lists the edited and cancelled instances that the recurrence still generates. */
export const listExceptions = (event) =>
  Object.keys(event.exceptions).flatMap((key) => findInstance(event, Number(key)) ?? []);

function listCandidates(event, { fromMs, toMs }) {
  if (!event.recurrence) return [getItem(event)];
  // The length of an all-day instance varies with daylight saving time.
  const maxDurationMs = event.times.endMs - event.times.startMs + DAY_MS;
  return listStarts(event, fromMs - maxDurationMs, toMs)
    .filter((startMs) => !event.exceptions[startMs])
    .map((startMs) => getItem(event, startMs))
    .concat(listExceptions(event));
}

/** Lists the single events and instances that overlap `range` by start, cancelled ones included. */
export const expandEvents = (events, range) =>
  events
    .flatMap((event) => listCandidates(event, range))
    .filter(({ times }) => times.startMs < range.toMs && times.endMs > range.fromMs)
    .sort((first, second) => first.times.startMs - second.times.startMs);

export const isActive = ({ isCancelled }) => !isCancelled;
