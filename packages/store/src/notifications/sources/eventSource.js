import { MINUTE_MS } from '@daysheaf/config';
import { getLocalDate, shiftDate } from '@daysheaf/core';
import { selectAlertListing, selectAlertRange } from '../../calendar/alerts/alertSelectors.js';
import { loadAlertMonths, refreshAlertCalendars } from '../../calendar/alerts/alertThunks.js';

const SOURCE_ID = 'events';
const WATCHED_COLLECTIONS = ['events', 'calendars', 'providerCalendars', 'calendarSettings'];
// An event without length would otherwise end at the instant of its alert.
const MIN_OPEN_DURATION_MS = 15 * MINUTE_MS;

const getOpenUntil = ({ startMs, endMs }) => Math.max(endMs, startMs + MIN_OPEN_DURATION_MS);

// The date is always given, since a card or a snooze can be read on a later day.
function describeTimes({ allDay, start, end, startMs, endMs }, context) {
  const { timeZone, formatDate, formatTime, formatTimeFrom } = context;
  if (allDay) {
    const lastDate = shiftDate(end, { days: -1 });
    const endText = lastDate > start ? ` – ${formatDate(lastDate, 'short')}` : ', all day';
    return formatDate(start, 'short') + endText;
  }
  const endText = endMs > startMs ? ` – ${formatTimeFrom(endMs, startMs)}` : '';
  return `${formatDate(getLocalDate(startMs, timeZone), 'short')}, ${formatTime(startMs)}${endText}`;
}

function createLink({ source, occurrence: { calendarId, eventId, recurrenceId, start } }) {
  const params = recurrenceId ? { occurrence: recurrenceId } : {};
  if (source === 'own') return { toolId: 'calendar', noun: 'event', id: eventId, params };
  return {
    toolId: 'calendar',
    noun: 'external-event',
    id: source,
    params: { calendar: calendarId, event: eventId, start, ...params },
  };
}

function createSchedule(entry, fireTimes, context) {
  const { occurrence } = entry;
  return {
    id: `${SOURCE_ID}/${occurrence.key}`,
    kind: 'event',
    findNext: (afterMs) => fireTimes.find((fireAt) => fireAt > afterMs) ?? null,
    describe: () => ({
      title: occurrence.title || 'Untitled event',
      body: [describeTimes(occurrence, context), occurrence.location].filter(Boolean).join(' · '),
      link: createLink(entry),
    }),
  };
}

/** @type {import('./index.js').NotificationSource['list']} */
function listSchedules(state, context) {
  const { entries, hasLaterAlerts } = selectAlertListing(state);
  const { coveredUntil } = selectAlertRange(state);
  const schedules = [];
  for (const entry of entries) {
    if (getOpenUntil(entry.occurrence) <= context.nowMs) continue;
    const fireTimes = entry.alerts
      .map((minutes) => entry.occurrence.startMs - minutes * MINUTE_MS)
      .filter((fireAt) => fireAt < coveredUntil)
      .sort((left, right) => left - right);
    if (fireTimes.length > 0) schedules.push(createSchedule(entry, fireTimes, context));
  }
  return { schedules, ...(hasLaterAlerts && { knownUntil: coveredUntil }) };
}

/** @type {import('./index.js').NotificationSource} One schedule for each occurrence, until it ends. */
export const eventSource = {
  id: SOURCE_ID,
  setting: 'events',
  selectors: [
    ...WATCHED_COLLECTIONS.map((name) => (state) => state.replica.shardsByCollection[name]),
    (state) => state.accountData.eventChunks,
    (state) => state.accountData.commands,
    (state) => state.deviceCalendar.eventsByMonth,
  ],
  list: listSchedules,
  prepare: loadAlertMonths,
  refresh: refreshAlertCalendars,
};
