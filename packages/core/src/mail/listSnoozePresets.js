import { HOUR_MS } from '@daysheaf/config';
import { getInstantMs, getLocalDate, getPresetDates } from '../time/localDates.js';

/**
 * Lists the suggested ends of a snooze: distinct times at least an hour away, earliest first.
 * @param {{nowMs: number, timeZone: string}} clock
 * @returns {{id: 'evening' | 'tomorrow' | 'weekend' | 'nextWeek', untilMs: number}[]}
 */
export function listSnoozePresets({ nowMs, timeZone }) {
  const dates = getPresetDates(getLocalDate(nowMs, timeZone));
  return [
    ['evening', dates.today, '18:00'],
    ['tomorrow', dates.tomorrow, '08:00'],
    ['weekend', dates.weekend, '08:00'],
    ['nextWeek', dates.nextWeek, '08:00'],
  ]
    .map(([id, date, time]) => ({ id, untilMs: getInstantMs(date, time, timeZone) }))
    .filter(({ untilMs }) => untilMs >= nowMs + HOUR_MS)
    .sort((left, right) => left.untilMs - right.untilMs)
    .filter(({ untilMs }, index, presets) => untilMs !== presets[index - 1]?.untilMs);
}
