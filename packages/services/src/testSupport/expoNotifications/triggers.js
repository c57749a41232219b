import { DateTime } from 'luxon';

const COMPONENT_RANGES = { weekday: [1, 7], hour: [0, 23], minute: [0, 59] };
const COMPONENTS_BY_TYPE = { daily: ['hour', 'minute'], weekly: ['weekday', 'hour', 'minute'] };
const UNSUPPORTED_TYPES = ['calendar', 'monthly', 'yearly', 'timeInterval'];

/** Creates the error with which both native schedulers reject. */
export const createSchedulingError = (message) =>
  Object.assign(new Error(message), { code: 'ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE' });

function readComponent(trigger, name) {
  const [minimum, maximum] = COMPONENT_RANGES[name];
  const value = trigger[name];
  if (typeof value !== 'number') throw new TypeError(`The ${name} parameter should be a number`);
  if (value < minimum || value > maximum) {
    throw new RangeError(`The ${name} parameter needs to be between ${minimum} and ${maximum}.`);
  }
  return [name, value];
}

/** Follows `parseTrigger` of scheduleNotificationAsync.ts. The type `channel` fires at once. */
export function parseTrigger(trigger) {
  if (trigger === null) return { type: 'channel', channelId: null };
  if (typeof trigger !== 'object' || !('type' in trigger || 'channelId' in trigger)) {
    throw new TypeError('The `trigger` object you provided is invalid.');
  }
  const { type, channelId = null } = trigger;
  if (UNSUPPORTED_TYPES.includes(type)) throw new Error(`The double lacks the trigger ${type}.`);
  if (type === 'date' && 'date' in trigger) return { type, channelId, value: Number(trigger.date) };
  if (!COMPONENTS_BY_TYPE[type]) return { type: 'channel', channelId };
  const components = COMPONENTS_BY_TYPE[type].map((name) => readComponent(trigger, name));
  return { type, channelId, ...Object.fromEntries(components) };
}

// A wall-clock time is a `DateTime` in UTC.
const getWallTime = (timeMs, zone) =>
  DateTime.fromMillis(timeMs, { zone }).setZone('utc', { keepLocalTime: true });

// One instant, two for a repeated time, and for a skipped time the one after the gap.
const listInstants = (wallTime, zone) =>
  wallTime
    .setZone(zone, { keepLocalTime: true })
    .getPossibleOffsets()
    .map(Number)
    .sort((left, right) => left - right);

const getSundayBasedWeekday = ({ weekday }) => (weekday % 7) + 1;

// UNCalendarNotificationTrigger, assumed to match as Foundation's `nextTime` policy does: a skipped
// time fires when the gap ends, and a repeated one at its first instant.
function findIosTime({ weekday, hour, minute }, nowMs, zone) {
  const today = getWallTime(nowMs, zone).startOf('day');
  for (let days = 0; ; days += 1) {
    const wallTime = today.plus({ days }).set({ hour, minute });
    if (weekday && getSundayBasedWeekday(wallTime) !== weekday) continue;
    let [timeMs] = listInstants(wallTime, zone);
    if (getWallTime(timeMs, zone).hour !== hour) timeMs -= minute * 60_000;
    if (timeMs > nowMs) return timeMs;
  }
}

// NotificationTriggers.kt sets the fields in the current day or week of a java.util.Calendar, and
// adds a period to a past result. A skipped time moves forward and keeps that shift in the addition.
// A repeated time is its last instant.
function findAndroidTime({ weekday, hour, minute }, nowMs, zone) {
  const today = getWallTime(nowMs, zone).startOf('day');
  const days = weekday ? weekday - getSundayBasedWeekday(today) : 0;
  const timeMs = listInstants(today.plus({ days }).set({ hour, minute }), zone).at(-1);
  if (timeMs > nowMs) return timeMs;
  return listInstants(getWallTime(timeMs, zone).plus({ days: weekday ? 7 : 1 }), zone).at(-1);
}

/** Returns when a parsed trigger fires next, or null if its date has passed. */
export function findNextTime(platform, trigger, nowMs, zone) {
  if (trigger.type !== 'date') {
    return (platform === 'ios' ? findIosTime : findAndroidTime)(trigger, nowMs, zone);
  }
  if (platform === 'android') return trigger.value >= nowMs ? trigger.value : null;
  const timeMs = Math.trunc(trigger.value / 1000) * 1000;
  return timeMs > nowMs ? timeMs : null;
}

function serialiseIosTrigger({ type, value, channelId, ...dateComponents }, scheduledAt) {
  if (type === 'channel') return null;
  if (type !== 'date') return { type: 'calendar', repeats: true, dateComponents };
  const seconds = Math.trunc(value / 1000) - scheduledAt / 1000;
  return { type: 'timeInterval', repeats: false, seconds };
}

function serialiseAndroidTrigger({ type, ...fields }) {
  if (type === 'channel') return fields.channelId === null ? null : fields;
  return { type, ...fields, ...(type === 'date' && { repeats: false }) };
}

/**
 * Returns a stored request as the library lists it. Android's native form, which only a task
 * receives, has `dataString` instead of `data`.
 */
export function serialiseRequest(platform, request, { isNativeForm = false } = {}) {
  const { identifier, trigger, content, dataString, scheduledAt } = request;
  const sound = typeof content.sound === 'string' ? 'custom' : content.sound ? 'default' : null;
  const data = isNativeForm ? { dataString } : { data: JSON.parse(dataString) };
  return {
    identifier,
    content: { ...content, sound, ...data },
    trigger:
      platform === 'ios'
        ? serialiseIosTrigger(trigger, scheduledAt)
        : serialiseAndroidTrigger(trigger),
  };
}
