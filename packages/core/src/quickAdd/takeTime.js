import { parseTimeOfDay } from '../time/timeOfDay.js';
import { takeLastValue } from './createScanner.js';
import {
  compileExact,
  compilePhrase,
  DAY_PERIOD,
  EXPLICIT_TIME,
  NUMBER_WORDS,
  readNumber,
  splitPeriod,
  TIME,
} from './patterns.js';

const TIME_PATTERN = compilePhrase(
  `(?<lead>(?:due )?(?:(?:at around|at|by|before|around) |@\\s?)?)` +
    `(?<phrase>(?:${TIME}|${NUMBER_WORDS}|\\d{1,2}(?:\\.\\d\\d)?)(?: in the ${DAY_PERIOD}| at night)?)`,
);
const EXPLICIT_PATTERN = compileExact(EXPLICIT_TIME);
const NUMBER_WORD_PATTERN = compileExact(NUMBER_WORDS);
const BARE_HOUR = /^(?:[1-9]|1[0-2])(?:\.(?:00|15|30|45))?$/;
const ZONE_AFTER = /^\s+(?:UTC|GMT|[ECMP][SD]?T|BST|CES?T|IST|JST|AE[SD]T)\b/;
// Without a preposition or a date, only round times are told from verses, ratios and scores.
const ROUND_TIME = compileExact('\\d:(?:15|30|45)|\\d\\d:\\d[05]');
const CLOCK_TIME = compileExact(
  '0\\d:\\d\\d|\\d+:00|(?:1[3-9]|2\\d):(?:15|30|45)|(?:12 )?noon|midday|midnight',
);

// Midnight is the end of the day that it is named with.
const NAMED_TIMES = { noon: '12:00', '12 noon': '12:00', midday: '12:00', midnight: '23:59' };
const PERIOD_TIMES = { morning: '09:00', afternoon: '12:00', evening: '19:00', night: '22:00' };
const FIRST_MORNING_HOUR = 7;

/** Earlier times belong to the night of the day before. */
export const NIGHT_END_TIME = '05:00';

function isDueTime(candidate, { phrase, period }) {
  const { text, lead, endsClause, adjoinsSchedule, wordsBefore } = candidate;
  if (candidate.isObject || ZONE_AFTER.test(candidate.textAfter)) return false;
  if (/^[\d.]+$/.test(phrase)) {
    if (adjoinsSchedule) return lead !== '' && (endsClause || candidate.isFirst);
    return /at|@/.test(lead) && (Boolean(period) || (endsClause && BARE_HOUR.test(phrase)));
  }
  if (lead || adjoinsSchedule) return true;
  if (EXPLICIT_PATTERN.test(phrase))
    return endsClause || candidate.isFirst || /^\s+\p{Lu}/u.test(candidate.textAfter);
  const followsName = wordsBefore.length > 1 && /^\p{Lu}/u.test(wordsBefore.at(-1));
  return (
    (endsClause || candidate.isFirst) &&
    (CLOCK_TIME.test(text) || (ROUND_TIME.test(text) && !followsName))
  );
}

/**
 * @param {object} scanner
 * @returns {{time: string, isAmbiguous: boolean, period?: string} | null} The last time of day as
 *   `HH:mm`, whether it lacks am or pm, and the part of the day named with it.
 */
export function takeTime(scanner) {
  return takeLastValue(scanner, { pattern: TIME_PATTERN, type: 'due' }, (candidate) => {
    const { phrase: clockPhrase, period } = splitPeriod(candidate.phrase);
    const phrase = clockPhrase.replace(NUMBER_WORD_PATTERN, readNumber);
    const time = NAMED_TIMES[phrase] ?? parseTimeOfDay(phrase.replace(/ o.?clock/, ''));
    if (time === null || !isDueTime(candidate, { phrase, period })) return null;
    return { time, period, isAmbiguous: time < '13:00' && !/^0|m|noon/.test(phrase) };
  });
}

/**
 * Decides between morning and afternoon.
 * @param {{time: string, isAmbiguous: boolean} | null} typedTime
 * @param {{period?: string, earliestTime?: string}} options The part of the day that was named, and
 *   the current time when the date must be today.
 * @returns {string | null} `HH:mm`.
 */
export function resolveTime(typedTime, { period, earliestTime = '' }) {
  if (!typedTime) return PERIOD_TIMES[period] > earliestTime ? PERIOD_TIMES[period] : null;
  const { time, isAmbiguous } = typedTime;
  if (!isAmbiguous || (period === 'night' && time < NIGHT_END_TIME)) return time;
  const hour = Number(time.slice(0, 2));
  if (hour === 12) return period === 'night' ? `00${time.slice(2)}` : time;
  const isAfternoon = period
    ? period !== 'morning'
    : hour < FIRST_MORNING_HOUR || time < earliestTime;
  return isAfternoon ? `${hour + 12}${time.slice(2)}` : time;
}
