import { getLocalDate, isRepeatedTime } from '@daysheaf/core';
import { getEventTitle } from '../../shared/occurrenceTexts.js';
import { listStatusTexts } from './listStatusTexts.js';

function describePeriod({ allDay, startMs, endMs }, formatter) {
  const { timeZone, formatDate, formatTime, formatTimeWithZone } = formatter;
  const formatDay = (instantMs) => formatDate(getLocalDate(instantMs, timeZone), 'long');
  const firstDay = formatDay(startMs);
  const lastDay = formatDay(Math.max(startMs, endMs - 1));
  if (allDay) return `All day, ${firstDay}${firstDay === lastDay ? '' : ` to ${lastDay}`}`;

  const [startTime, endTime] = [startMs, endMs].map((instantMs) =>
    isRepeatedTime(instantMs, timeZone) ? formatTimeWithZone(instantMs) : formatTime(instantMs),
  );
  if (firstDay !== lastDay) return `${startTime}, ${firstDay} to ${endTime}, ${formatDay(endMs)}`;
  return `${startTime}${endMs > startMs ? ` to ${endTime}` : ''}, ${firstDay}`;
}

/**
 * @param {object} occurrence
 * @param {{name: string, colour: string, writable: boolean}} calendar
 * @param {object} formatter
 * @returns {{title: string, label: string, colour: string, isMovable: boolean}} `label` is the
 *   accessible name.
 */
export function describeGridOccurrence(occurrence, { name, colour, writable }, formatter) {
  const title = getEventTitle(occurrence);
  const period = describePeriod(occurrence, formatter);
  return {
    title,
    label: [title, period, name, ...listStatusTexts(occurrence)].join(', '),
    colour,
    isMovable: writable && !occurrence.isLocked,
  };
}
