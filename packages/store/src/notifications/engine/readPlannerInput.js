import { createFormatter, getLocalDate, getOrCompute, resolveLocaleSettings } from '@daysheaf/core';
import { createTimeFinder, isOccurrenceOpen } from '@daysheaf/core/notifications';
import { readClock } from '../../clock/clockSlice.js';
import { selectProfile } from '../../records/recordSelectors.js';
import { selectDeviceAlarms, selectNotificationSettings } from '../notificationSelectors.js';
import { SOURCES } from '../sources/index.js';
import { alarmAnswers, snoozes, timers } from '../storedValues.js';

const formatters = new Map();

// A notification is read on the day on which it fires, so its text is never relative to today.
function createTimeFormatter(localeSettings, timeZone) {
  const settings = { ...localeSettings, timeZone, today: '1970-01-01' };
  const { formatDate, formatTime } = getOrCompute(formatters, JSON.stringify(settings), () =>
    createFormatter(settings),
  );
  function formatTimeFrom(instantMs, fromMs) {
    const date = getLocalDate(instantMs, timeZone);
    const time = formatTime(instantMs);
    return date === getLocalDate(fromMs, timeZone) ? time : `${formatDate(date, 'short')}, ${time}`;
  }
  return { formatDate, formatTime, formatTimeFrom };
}

const createTimerSchedule = ({ id, fireAt, ringSound, ...content }) => ({
  id: getTimerScheduleId(id),
  kind: 'timer',
  ringSound,
  findNext: createTimeFinder([fireAt]),
  describe: () => content,
});

/** @type {(timerId: string) => string} */
export const getTimerScheduleId = (timerId) => `timers/${timerId}`;

/** @type {(state: object) => import('../sources/index.js').NotificationSource[]} */
export function listEnabledSources(state) {
  const settings = selectNotificationSettings(state);
  return SOURCES.filter(({ setting }) => !setting || settings[setting]);
}

/**
 * @param {object} state With every record loaded and every source prepared.
 * @param {object} services
 * @returns {object} A `PlannerInput`, with `isOpen(scheduleId, occurrenceAt)`.
 */
export function readPlannerInput(state, services) {
  const { capacity, isInPage } = services.notifier;
  const clock = readClock(services);
  const localeSettings = resolveLocaleSettings(services.locale.getSettings(), selectProfile(state));
  const context = { ...clock, ...createTimeFormatter(localeSettings, clock.timeZone) };
  const listings = listEnabledSources(state).map((source) => source.list(state, context));
  const schedules = [].concat(...listings.map((listing) => listing.schedules));
  const timerFirings = timers
    .select(state)
    .filter(({ isStopped }) => !isStopped)
    .map((timer) => ({
      schedule: createTimerSchedule(timer),
      occurrenceAt: timer.fireAt,
      fireAt: timer.fireAt,
    }));

  let schedulesById;
  function findSchedule(id) {
    schedulesById ??= new Map(
      schedules.concat(timerFirings.map(({ schedule }) => schedule)).map((item) => [item.id, item]),
    );
    return schedulesById.get(id);
  }
  const isOpen = (id, occurrenceAt) => isOccurrenceOpen(findSchedule(id), occurrenceAt);
  const snoozeFirings = snoozes
    .select(state)
    .filter(({ scheduleId, occurrenceAt }) => isOpen(scheduleId, occurrenceAt))
    .map(({ scheduleId, ...times }) => ({ schedule: findSchedule(scheduleId), ...times }));

  return {
    ...clock,
    capacity,
    isInPage,
    alarms: selectDeviceAlarms(state),
    alarmAnswers: alarmAnswers.select(state),
    schedules,
    priorityFirings: [...timerFirings, ...snoozeFirings],
    knownUntil: Math.min(...listings.map(({ knownUntil = Infinity }) => knownUntil)),
    isOpen,
  };
}
