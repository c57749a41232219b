import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import { floorToDay } from '../eventTimes.js';
import { createDayFilter } from './createDayFilter.js';
import { getMonth, getMonthStartMs } from './monthIndexes.js';
import { EPOCH_WEEKDAY, MAX_PERIOD_MS } from './ruleParts.js';

/**
 * The work that an expansion may still do. Examining one day or one time costs one step.
 * @typedef {{stepCount: number}} Budget
 */

const MONTHS_PER_PERIOD = { MONTHLY: 1, YEARLY: 12 };

/** The rule parts that select a time of day. */
export const TIME_FIELDS = [
  { partName: 'BYHOUR', unitMs: HOUR_MS, valueCount: 24 },
  { partName: 'BYMINUTE', unitMs: MINUTE_MS, valueCount: 60 },
  { partName: 'BYSECOND', unitMs: 1_000, valueCount: 60 },
];

/** Returns the hour, minute or second of local milliseconds, for one of `TIME_FIELDS`. */
export const getFieldValue = (localMs, { unitMs, valueCount }) =>
  Math.floor((localMs - floorToDay(localMs)) / unitMs) % valueCount;

// Numbers the periods of a frequency, so that a scan can begin at any of them.
function createPeriodGrid({ FREQ, WKST }) {
  const monthCount = MONTHS_PER_PERIOD[FREQ];
  if (monthCount) {
    return {
      getIndex: (localMs) => Math.floor(getMonth(localMs).monthIndex / monthCount),
      getStartMs: (index) => getMonthStartMs(index * monthCount),
    };
  }
  const originMs = (WKST - EPOCH_WEEKDAY) * DAY_MS;
  return {
    getIndex: (localMs) => Math.floor((localMs - originMs) / MAX_PERIOD_MS[FREQ]),
    getStartMs: (index) => originMs + index * MAX_PERIOD_MS[FREQ],
  };
}

// Describes the times within a slot by index, since a rule can have 86,400 of them.
function createSlotTimes(rule, startMs, slotMs) {
  const [hours, minutes, seconds] = TIME_FIELDS.map((field) =>
    field.unitMs < slotMs ? (rule[field.partName] ?? [getFieldValue(startMs, field)]) : [0],
  );
  return {
    timeCount: hours.length * minutes.length * seconds.length,
    getOffsetMs: (index) =>
      hours[Math.floor(index / seconds.length / minutes.length)] * HOUR_MS +
      minutes[Math.floor(index / seconds.length) % minutes.length] * MINUTE_MS +
      seconds[index % seconds.length] * 1_000,
  };
}

function selectIndexes(positions, candidateCount) {
  const indexes = positions
    .map((position) => (position > 0 ? position - 1 : candidateCount + position))
    .filter((index) => index >= 0 && index < candidateCount);
  return [...new Set(indexes)].sort((left, right) => left - right);
}

/**
 * Creates a function that visits, in ascending order, the local times that match a rule's pattern.
 * COUNT and UNTIL are ignored. Its cost depends on the range scanned, not on the series' age.
 * A period of FREQ consists of slots: its days, or the period itself when that is shorter.
 * @param {import('./parseRule.js').Rule} rule
 * @param {number} startMs The series' start in local milliseconds.
 * @returns {(firstMs: number, lastMs: number, budget: Budget, visit: (localMs: number) => boolean)
 *   => boolean} Bounds are inclusive. The scan stops and returns false when `visit` returns false
 *   or the budget is spent.
 */
export function createRuleScanner(rule, startMs) {
  const { FREQ, INTERVAL, BYSETPOS } = rule;
  const grid = createPeriodGrid(rule);
  const startIndex = grid.getIndex(startMs);
  const slotMs = Math.min(MAX_PERIOD_MS[FREQ], DAY_MS);
  const { timeCount, getOffsetMs } = createSlotTimes(rule, startMs, slotMs);
  const matchesDay = createDayFilter(rule, startMs);
  const slotFields = TIME_FIELDS.filter((field) => field.unitMs >= slotMs && rule[field.partName]);

  const matchesTime = (localMs) =>
    slotFields.every((field) => rule[field.partName].includes(getFieldValue(localMs, field))) &&
    matchesDay(floorToDay(localMs));
  const matchesSlot = slotMs === DAY_MS ? matchesDay : matchesTime;

  function listSlots(periodIndex, firstMs, lastMs, budget) {
    // BYSETPOS counts within the whole period, including the part outside the range.
    const fromMs = Math.max(
      grid.getStartMs(periodIndex),
      BYSETPOS ? -Infinity : floorToDay(firstMs),
    );
    const toMs = Math.min(grid.getStartMs(periodIndex + 1) - 1, BYSETPOS ? Infinity : lastMs);
    const slots = [];
    for (let localMs = fromMs; localMs <= toMs; localMs += slotMs) {
      budget.stepCount -= 1;
      if (matchesSlot(localMs)) slots.push(localMs);
    }
    return slots;
  }

  return function scanStarts(firstMs, lastMs, budget, visit) {
    const intervalCount = Math.ceil((grid.getIndex(firstMs) - startIndex) / INTERVAL);
    let periodIndex = startIndex + intervalCount * INTERVAL;
    for (; grid.getStartMs(periodIndex) <= lastMs; periodIndex += INTERVAL) {
      if (budget.stepCount <= 0) return false;
      const slots = listSlots(periodIndex, firstMs, lastMs, budget);
      const indexes = BYSETPOS && selectIndexes(BYSETPOS, slots.length * timeCount);
      budget.stepCount -= BYSETPOS?.length ?? 0;
      const candidateCount = indexes ? indexes.length : slots.length * timeCount;
      for (let position = 0; position < candidateCount; position += 1) {
        const index = indexes ? indexes[position] : position;
        const localMs = slots[Math.floor(index / timeCount)] + getOffsetMs(index % timeCount);
        if (localMs > lastMs) return true;
        budget.stepCount -= 1;
        if (budget.stepCount < 0 || (localMs >= firstMs && !visit(localMs))) return false;
      }
    }
    return true;
  };
}
