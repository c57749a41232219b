import { HOUR_MS } from '@daysheaf/config';
import { getInstantMs, getLocalDate, shiftDate } from '../time/localDates.js';

const MONDAY = 1;
const SATURDAY = 6;

/**
 * Lists the suggested ends of a snooze: distinct times at least an hour away, earliest first.
 * @param {{nowMs: number, timeZone: string}} clock
 * @returns {{id: 'evening' | 'tomorrow' | 'weekend' | 'nextWeek', untilMs: number}[]}
 */
export function listSnoozePresets({ nowMs, timeZone }) {
  const today = getLocalDate(nowMs, timeZone);
  const countDaysUntil = (weekday) => ((weekday - new Date(today).getUTCDay() + 6) % 7) + 1;
  return [
    ['evening', 0, '18:00'],
    ['tomorrow', 1, '08:00'],
    ['weekend', countDaysUntil(SATURDAY), '08:00'],
    ['nextWeek', countDaysUntil(MONDAY), '08:00'],
  ]
    .map(([id, days, time]) => ({
      id,
      untilMs: getInstantMs(shiftDate(today, { days }), time, timeZone),
    }))
    .filter(({ untilMs }) => untilMs >= nowMs + HOUR_MS)
    .sort((left, right) => left.untilMs - right.untilMs)
    .filter(({ untilMs }, index, presets) => untilMs !== presets[index - 1]?.untilMs);
}
