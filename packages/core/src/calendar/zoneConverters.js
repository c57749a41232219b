import { DAY_MS, MINUTE_MS } from '@daysheaf/config';
import { IANAZone } from 'luxon';
import { compileRule } from './rules/compileRule.js';
import { parseEventTime } from './eventTimes.js';
import { getOrCompute } from '../getOrCompute.js';

/**
 * @typedef {object} ZoneConverter
 * @property {(epochMs: number) => number} getOffsetMs
 * @property {(epochMs: number) => number} toLocalMs
 * @property {(localMs: number) => number} toEpochMs A repeated local time is its first instant,
 *   and a skipped one takes the offset from before the gap (RFC 5545, section 3.3.5).
 */

const YEAR_MS = 366 * DAY_MS;
const OBSERVANCE_STEP_COUNT = 50_000;

function createConverter(getOffsetMs) {
  return {
    getOffsetMs,
    toLocalMs: (epochMs) => epochMs + getOffsetMs(epochMs),
    toEpochMs(localMs) {
      const offsetBeforeMs = getOffsetMs(localMs - DAY_MS);
      const offsetAfterMs = getOffsetMs(localMs + DAY_MS);
      if (offsetBeforeMs === offsetAfterMs) return localMs - offsetBeforeMs;
      const isInEffect = (offsetMs) => getOffsetMs(localMs - offsetMs) === offsetMs;
      const isAfterTransition = !isInEffect(offsetBeforeMs) && isInEffect(offsetAfterMs);
      return localMs - (isAfterTransition ? offsetAfterMs : offsetBeforeMs);
    },
  };
}

const convertMinutesToMs = (minutes) => Math.round(minutes * MINUTE_MS);
const createFixedConverter = (minutes) => createConverter(() => convertMinutesToMs(minutes));

// Each luxon look-up formats a date through Intl, so offsets are cached at UTC midnights and
// looked up exactly only on a day that has a transition.
function createIanaConverter(timeZone) {
  const zone = IANAZone.create(timeZone);
  if (!zone.isValid) throw new RangeError(`timeZone '${timeZone}' is not a known IANA zone`);
  const offsetsByDayIndex = new Map();
  const lookUpOffsetMs = (epochMs) => convertMinutesToMs(zone.offset(epochMs));
  const lookUpMidnightOffsetMs = (dayIndex) => lookUpOffsetMs(dayIndex * DAY_MS);
  return createConverter((epochMs) => {
    const dayIndex = Math.floor(epochMs / DAY_MS);
    const offsetMs = getOrCompute(offsetsByDayIndex, dayIndex, lookUpMidnightOffsetMs);
    const nextOffsetMs = getOrCompute(offsetsByDayIndex, dayIndex + 1, lookUpMidnightOffsetMs);
    return offsetMs === nextOffsetMs ? offsetMs : lookUpOffsetMs(epochMs);
  });
}

// Lists an observance's first onset and at least those of its last three years before `endMs`.
function listTransitions({ start, rule, offsetFromMinutes, offsetToMinutes }, endMs) {
  const converter = createFixedConverter(offsetFromMinutes);
  const localOnsets = [parseEventTime(start)];
  if (rule) {
    const { untilMs, visitStarts } = compileRule(rule, localOnsets[0], converter);
    const lastMs = Math.min(untilMs, endMs + DAY_MS);
    const firstMs = rule.includes('COUNT=') ? -Infinity : lastMs - 3 * YEAR_MS;
    const budget = { stepCount: OBSERVANCE_STEP_COUNT };
    const isComplete = visitStarts(firstMs, lastMs, budget, (localMs) => localOnsets.push(localMs));
    if (!isComplete) throw new RangeError(`Observance rule '${rule}' exceeds the expansion limit`);
  }
  return localOnsets.map((localMs) => ({
    epochMs: converter.toEpochMs(localMs),
    offsetFromMinutes,
    offsetToMinutes,
  }));
}

function createCustomConverter(observances) {
  const transitionsByYear = new Map();
  const computeTransitions = (yearIndex) =>
    observances
      .flatMap((observance) => listTransitions(observance, (yearIndex + 1) * YEAR_MS))
      .sort((left, right) => left.epochMs - right.epochMs);
  return createConverter((epochMs) => {
    const yearIndex = Math.floor(epochMs / YEAR_MS);
    const transitions = getOrCompute(transitionsByYear, yearIndex, computeTransitions);
    const latest = transitions.findLast((transition) => transition.epochMs <= epochMs);
    return convertMinutesToMs(latest ? latest.offsetToMinutes : transitions[0].offsetFromMinutes);
  });
}

const ianaConverters = new Map([['UTC', createFixedConverter(0)]]);
const convertersByDefinition = new Map();
const convertersByCustomZone = new WeakMap();

// Each record has its own copy of a zone, and equal copies share one converter.
function getSharedConverter({ observances }) {
  return getOrCompute(convertersByDefinition, JSON.stringify(observances), () =>
    createCustomConverter(observances),
  );
}

/**
 * Returns the cached converter between local times and instants of a zone.
 * @param {{timeZone?: string | null, customZone?: object | null}} zoneFields For example, an event.
 * @returns {ZoneConverter | null} Null for floating time.
 * @throws {RangeError} When this runtime does not know `timeZone`.
 */
export function getZoneConverter({ timeZone, customZone }) {
  if (timeZone) return getOrCompute(ianaConverters, timeZone, createIanaConverter);
  return customZone ? getOrCompute(convertersByCustomZone, customZone, getSharedConverter) : null;
}
