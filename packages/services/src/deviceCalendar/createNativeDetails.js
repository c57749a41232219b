import { SECOND_MS } from '@daysheaf/config';
import { getInstantMs } from '@daysheaf/core';
import { Platform } from 'react-native';
import { createNativeRule } from './nativeRules.js';
import { getAlertMinutes } from './readEvents.js';

// Both platforms parse only ISO strings with milliseconds.
const formatDates = (start, end) => ({
  startDate: new Date(start).toISOString(),
  endDate: new Date(end).toISOString(),
});

function convertTimes({ allDay, start, end, timeZone }, stored, deviceZone) {
  if (Platform.OS === 'android') {
    const zone = allDay ? 'UTC' : (timeZone ?? deviceZone);
    return { allDay, ...formatDates(start, end), timeZone: zone, endTimeZone: zone };
  }
  if (allDay) {
    const getMidnightMs = (date) => getInstantMs(date, '00:00', deviceZone);
    return { allDay, ...formatDates(getMidnightMs(start), getMidnightMs(end) - SECOND_MS) };
  }
  // The stored zone is unknown, so the editor shows the device's; only another one is a change.
  const keepsZone = stored.allDay === false && timeZone === deviceZone;
  return { allDay, ...formatDates(start, end), timeZone: keepsZone ? null : timeZone };
}

// Alarms keep their method, and those that the editor cannot show stay.
function mergeAlarms(alarms, alerts) {
  const storedAlerts = alarms.map(getAlertMinutes);
  return [
    ...alarms.filter((alarm, index) => [null, ...alerts].includes(storedAlerts[index])),
    ...alerts
      .filter((minutes) => !storedAlerts.includes(minutes))
      .map((minutes) => ({ relativeOffset: -minutes, method: 'alert' })),
  ];
}

/**
 * Creates the details of a legacy write. That is not a patch, so they restate every field that it
 * would reset.
 * @param {object} stored The native event, or `{}` for a new one.
 * @param {object} changes Event fields. With `rule`, they include `times`.
 * @param {string} deviceZone
 * @returns {object}
 */
export function createNativeDetails(stored, changes, deviceZone) {
  const { times, rule, alerts } = changes;
  const { allDay, availability, accessLevel, timeZone, endTimeZone } = stored;
  const alarms = stored.alarms ?? [];
  const details = {
    title: changes.title ?? stored.title ?? '',
    location: changes.location ?? stored.location ?? '',
    notes: changes.notes ?? stored.notes ?? '',
    alarms: alerts ? mergeAlarms(alarms, alerts) : alarms,
    allDay,
    availability: availability ?? 'busy',
    ...(Platform.OS === 'android' && {
      accessLevel,
      timeZone,
      endTimeZone: endTimeZone ?? timeZone,
    }),
    ...(times && convertTimes(times, stored, deviceZone)),
    recurrenceRule: rule && createNativeRule(rule, times, deviceZone),
  };
  return Object.fromEntries(
    Object.entries(details).filter(([, value]) => (value ?? null) !== null),
  );
}
