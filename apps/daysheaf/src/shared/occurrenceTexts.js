import { getLocalDate } from '@daysheaf/core';

/** The answers to an invitation. */
export const REPLY_OPTIONS = [
  { value: 'accepted', label: 'Accept' },
  { value: 'tentative', label: 'Maybe' },
  { value: 'declined', label: 'Decline' },
];

export const getEventTitle = ({ title }) => title || 'Untitled event';

/**
 * Describes the part of an occurrence that falls on one day.
 * @param {object} occurrence
 * @param {{fromMs: number, toMs: number}} dayRange
 * @param {object} formatter
 * @returns {{timeText: string, timeCaption?: string}}
 */
export function describeTimesOnDay({ allDay, startMs, endMs }, { fromMs, toMs }, { formatTime }) {
  if (allDay || (startMs <= fromMs && endMs >= toMs)) return { timeText: 'All day' };
  if (startMs < fromMs) return { timeText: 'Until', timeCaption: formatTime(endMs) };
  const timeText = formatTime(startMs);
  if (endMs === startMs) return { timeText };
  return { timeText, timeCaption: endMs > toMs ? 'onwards' : formatTime(endMs) };
}

/**
 * Describes the whole period of an occurrence in up to two lines.
 * @param {object} occurrence
 * @param {object} formatter
 * @returns {{title: string, description: string}}
 */
export function describePeriod({ allDay, startMs, endMs }, { timeZone, formatDate, formatTime }) {
  const formatDay = (instantMs) => formatDate(getLocalDate(instantMs, timeZone), 'full');
  const firstDay = formatDay(startMs);
  const lastDay = formatDay(Math.max(startMs, endMs - 1));
  if (allDay) {
    return { title: firstDay, description: firstDay === lastDay ? 'All day' : `to ${lastDay}` };
  }
  const [startTime, endTime] = [formatTime(startMs), formatTime(endMs)];
  if (firstDay !== lastDay) {
    return {
      title: `${firstDay}, ${startTime}`,
      description: `to ${formatDay(endMs)}, ${endTime}`,
    };
  }
  return {
    title: firstDay,
    description: endMs > startMs ? `${startTime} – ${endTime}` : startTime,
  };
}
