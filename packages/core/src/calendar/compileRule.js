import { DAY_MS, LIMITS } from '@daysheaf/config';
import { RRuleTemporal } from 'rrule-temporal';
import { floorToDay, formatRecurrenceId, MAX_EVENT_TIME_MS, parseBasicTime } from './eventTimes.js';
import { joinRule, MAX_PERIOD_MS, splitRule, WEEKDAY_CODES } from './ruleParts.js';

const MAX_PREFILTER_WINDOW_MS = 50 * DAY_MS;
const WORK_LIMITS = {
  maxIterations: 2 * LIMITS.seriesOccurrenceCount,
  maxCandidateEvaluations: 10 * LIMITS.seriesOccurrenceCount,
};

function getLocalUntilMs(until, converter) {
  if (until === undefined) return MAX_EVENT_TIME_MS;
  const untilMs = parseBasicTime(until);
  if (Number.isNaN(untilMs)) throw new RangeError(`UNTIL '${until}' is not a date or date-time`);
  if (!until.includes('T')) return untilMs + DAY_MS - 1;
  return until.endsWith('Z') && converter ? converter.toLocalMs(untilMs) : untilMs;
}

// Returns a test that the day of every occurrence passes, or null when the rule has no simple one.
function createDayPrefilter({ FREQ, INTERVAL, COUNT, WKST, ...filters }, startMs) {
  const start = new Date(startMs);
  const filterNames = Object.keys(filters).join();
  if (filterNames === 'BYDAY') {
    return (day) => filters.BYDAY.includes(WEEKDAY_CODES[day.getUTCDay()]);
  }
  if (filterNames !== '') return null;
  const isSameDayOfMonth = (day) => day.getUTCDate() === start.getUTCDate();
  const prefilters = {
    WEEKLY: (day) => day.getUTCDay() === start.getUTCDay(),
    MONTHLY: isSameDayOfMonth,
    YEARLY: (day) => isSameDayOfMonth(day) && day.getUTCMonth() === start.getUTCMonth(),
  };
  return prefilters[FREQ] ?? null;
}

function hasCandidateDay(prefilter, firstMs, lastMs) {
  if (!prefilter || lastMs - firstMs > MAX_PREFILTER_WINDOW_MS) return true;
  for (let dayMs = floorToDay(firstMs); dayMs <= lastMs; dayMs += DAY_MS) {
    if (prefilter(new Date(dayMs))) return true;
  }
  return false;
}

// Returns null when the query exceeds `WORK_LIMITS`, which the library reports by throwing.
function queryStarts(engine, firstMs, lastMs) {
  try {
    const starts = engine.between(new Date(firstMs), new Date(lastMs), true);
    return starts.map((start) => start.epochMilliseconds);
  } catch {
    return null;
  }
}

/**
 * Prepares a recurrence rule for expansion in local time. The library is given local times as if
 * they were UTC, because in a real zone it omits a time that daylight saving skips.
 * @param {string} rule An RRULE value.
 * @param {number} startMs The series' start in local milliseconds.
 * @param {import('./zoneConverters.js').ZoneConverter | null} converter Reads a UTC UNTIL.
 * @returns {{
 *   untilMs: number,
 *   assertValid: () => void,
 *   listStarts: (fromMs: number, toMs: number) => {starts: number[], isComplete: boolean},
 * }} Times are local milliseconds and both bounds are inclusive. Both functions can throw for a
 *   malformed rule.
 */
export function compileRule(rule, startMs, converter) {
  const { UNTIL, ...parts } = splitRule(rule);
  const untilMs = getLocalUntilMs(UNTIL, converter);
  const prefilter = createDayPrefilter(parts, startMs);
  let engine;

  // Construction costs more than a short query, so it waits for a window that can match.
  function getEngine() {
    engine ??= new RRuleTemporal({
      rruleString: `DTSTART:${formatRecurrenceId(startMs, false)}Z\nRRULE:${joinRule(parts)}`,
      ...WORK_LIMITS,
    });
    return engine;
  }

  function listStarts(fromMs, toMs) {
    const firstMs = Math.max(fromMs, startMs);
    const lastMs = Math.min(toMs, untilMs);
    if (firstMs > lastMs || !hasCandidateDay(prefilter, firstMs, lastMs)) {
      return { starts: [], isComplete: true };
    }
    const limit = LIMITS.seriesOccurrenceCount;
    const allStarts = queryStarts(getEngine(), firstMs, lastMs);
    if (allStarts) {
      return { starts: allStarts.slice(0, limit), isComplete: allStarts.length <= limit };
    }
    const cutoffMs = firstMs + limit * MAX_PERIOD_MS[parts.FREQ] * (parts.INTERVAL ?? 1);
    const firstStarts = cutoffMs < lastMs ? queryStarts(getEngine(), firstMs, cutoffMs) : null;
    return { starts: firstStarts?.slice(0, limit) ?? [], isComplete: false };
  }

  return { untilMs, listStarts, assertValid: () => void getEngine() };
}
