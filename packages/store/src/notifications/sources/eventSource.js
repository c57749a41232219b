import { MINUTE_MS } from '@daysheaf/config';
import { getLocalDate, shiftDate } from '@daysheaf/core';
import { createTimeFinder } from '@daysheaf/core/notifications';
import { selectAlertListing, selectAlertRange } from '../../calendar/alerts/alertSelectors.js';
import { loadAlertMonths, refreshAlertCalendars } from '../../calendar/alerts/alertThunks.js';

const SOURCE_ID = 'events';
const WATCHED_COLLECTIONS = ['events', 'calendars', 'providerCalendars', 'calendarSettings'];
// An event without length would otherwise end at the instant of its alert.
const MIN_OPEN_DURATION_MS = 15 * MINUTE_MS;

const cacheEntriesByListing = new WeakMap();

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

function createSchedule(entry, coveredUntil, context) {
  const { occurrence, alerts } = entry;
  const fireTimes = alerts
    .map((minutes) => occurrence.startMs - minutes * MINUTE_MS)
    .filter((fireAt) => fireAt < coveredUntil)
    .sort((left, right) => left - right);
  if (fireTimes.length === 0) return [];
  return {
    id: `${SOURCE_ID}/${occurrence.key}`,
    kind: 'event',
    openUntil: Math.max(occurrence.endMs, occurrence.startMs + MIN_OPEN_DURATION_MS),
    findNext: createTimeFinder(fireTimes),
    describe: () => ({
      title: occurrence.title || 'Untitled event',
      body: [describeTimes(occurrence, context), occurrence.location].filter(Boolean).join(' · '),
      link: createLink(entry),
    }),
  };
}

/** @type {import('./index.js').NotificationSource['list']} */
function listSchedules(state, context) {
  const listing = selectAlertListing(state);
  const { coveredUntil } = selectAlertRange(state);
  // `formatDate` keeps its identity until the locale or the zone changes.
  if (cacheEntriesByListing.get(listing)?.formatDate !== context.formatDate) {
    const schedules = listing.entries.flatMap((entry) =>
      createSchedule(entry, coveredUntil, context),
    );
    cacheEntriesByListing.set(listing, { formatDate: context.formatDate, schedules });
  }
  const { schedules } = cacheEntriesByListing.get(listing);
  return {
    schedules: schedules.filter(({ openUntil }) => openUntil > context.nowMs),
    ...(listing.hasLaterAlerts && { knownUntil: coveredUntil }),
  };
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
