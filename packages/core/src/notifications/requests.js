import { CHIME_SOUND, NOTIFICATIONS } from '@daysheaf/config';
import { canSnooze, getAlarmSound } from '../alarms/alarmTimes.js';
import { pickFields } from '../records/recordContent.js';

/**
 * What a notification opens: a tool, and with `noun` and `id` one of its records.
 * @typedef {{toolId: string, noun?: string, id?: string, params?: object}} NotificationLink
 */

/**
 * When a notification fires; null means at once. `fireAt` is a whole second, and `weekday` is 1
 * (Monday) to 7. `timeZone` only makes a request differ after a change of zone.
 * @typedef {null | {type: 'date', fireAt: number} |
 *   {type: 'daily' | 'weekly', weekday?: number, hour: number, minute: number, timeZone: string}} Trigger
 */

/**
 * A JSON value that a `Notifier` stores and returns unchanged.
 * @typedef {object} NotificationRequest
 * @property {string} id
 * @property {string} scheduleId Shared by the requests of one alarm, record or timer.
 * @property {'alarm' | 'reminder' | 'event' | 'timer' | 'mail' | 'refill'} kind
 * @property {Trigger} trigger
 * @property {string} title
 * @property {string} body
 * @property {string} sound An id of `ALARM_SOUNDS`, or `CHIME_SOUND`.
 * @property {string | null} category A key of `NOTIFICATION_CATEGORIES`.
 * @property {NotificationLink} link
 * @property {object} data What answering it needs, without the store.
 */

/**
 * The times at which one record, event or timer notifies.
 * @typedef {object} Schedule
 * @property {string} id `<source id>/<item id>`.
 * @property {'reminder' | 'event' | 'timer' | 'mail'} kind
 * @property {(afterMs: number) => number | null} findNext
 * @property {(occurrenceAt: number) => {title: string, body: string, link: NotificationLink}} describe
 * @property {(occurrenceAt: number) => boolean} [isOpen] Whether a past occurrence still needs the
 *   user. By default, whether `findNext` still finds it.
 * @property {number} [updatedAt] The record's last edit.
 * @property {string} [ringSound] An id of `ALARM_SOUNDS`, with which a timer rings as an alarm does.
 */

/**
 * One notification of a schedule. `fireAt` is later than `occurrenceAt` after a snooze.
 * @typedef {{schedule: Schedule, occurrenceAt: number, fireAt: number}} Firing
 */

const ALARM_DATA_FIELDS = ['id', 'label', 'sound', 'snoozeMin', 'maxSnoozes'];
const CATEGORY_BY_KIND = { reminder: 'reminder', event: 'event' };

const createDateTrigger = (fireAt) => ({ type: 'date', fireAt });

function listFollowUpDelays(ringAt, nowMs) {
  const { ringDurationMs, followUpIntervalMs } = NOTIFICATIONS;
  const delays = [];
  for (let delayMs = followUpIntervalMs; delayMs < ringDurationMs; delayMs += followUpIntervalMs) {
    if (ringAt + delayMs > nowMs) delays.push(delayMs);
  }
  return delays;
}

/** @type {(alarm: {id: string}) => string} */
export const getAlarmScheduleId = ({ id }) => `alarms/${id}`;

/** @type {(fireTimes: number[]) => Schedule['findNext']} For fixed times in ascending order. */
export const createTimeFinder = (fireTimes) => (afterMs) =>
  fireTimes.find((fireAt) => fireAt > afterMs) ?? null;

/** @type {(schedule: Schedule | undefined, occurrenceAt: number) => boolean} */
export function isOccurrenceOpen(schedule, occurrenceAt) {
  if (!schedule) return false;
  return schedule.isOpen?.(occurrenceAt) ?? schedule.findNext(occurrenceAt - 1) === occurrenceAt;
}

/**
 * @param {{id: string, scheduleId: string, kind: string, title: string, body: string,
 *   link: NotificationLink} & Partial<NotificationRequest>} fields
 * @returns {NotificationRequest} Without a `trigger`, it fires at once.
 */
export function createRequest(fields) {
  const category = CATEGORY_BY_KIND[fields.kind] ?? null;
  return { trigger: null, sound: CHIME_SOUND, category, data: {}, ...fields };
}

/** @type {(firing: Firing) => NotificationRequest} */
export function createFiringRequest({ schedule, occurrenceAt, fireAt }) {
  return createRequest({
    ...schedule.describe(occurrenceAt),
    id: `${schedule.id}@${fireAt}${fireAt === occurrenceAt ? '' : '/snooze'}`,
    scheduleId: schedule.id,
    kind: schedule.kind,
    ...(schedule.ringSound && { sound: schedule.ringSound, category: 'ringingTimer' }),
    trigger: createDateTrigger(fireAt),
    data: { occurrenceAt },
  });
}

/**
 * @param {{alarm: object, snoozeCount: number}} ring
 * @param {{key: string | number, trigger: Trigger, followedRingAt?: number}} options `key` is unique
 *   within the alarm. Only a follow-up has `followedRingAt`.
 * @returns {NotificationRequest}
 */
export function createAlarmRequest(ring, { key, trigger, ...data }) {
  const { alarm, snoozeCount } = ring;
  const scheduleId = getAlarmScheduleId(alarm);
  return createRequest({
    id: `${scheduleId}@${key}`,
    scheduleId,
    kind: 'alarm',
    trigger,
    title: alarm.label || 'Alarm',
    body: canSnooze(ring)
      ? `Stop it, or snooze for ${alarm.snoozeMin} min.`
      : 'Stop it when ready.',
    sound: getAlarmSound(alarm).id,
    category: canSnooze(ring) ? 'alarm' : 'lastAlarm',
    link: { toolId: 'alarms' },
    data: { alarm: pickFields(alarm, ALARM_DATA_FIELDS), snoozeCount, ...data },
  });
}

/** @type {(ring: import('../alarms/alarmTimes.js').Ring) => NotificationRequest} */
export function createRingRequest(ring) {
  const key = ring.snoozeCount > 0 ? `${ring.ringAt}/snooze` : ring.ringAt;
  return createAlarmRequest(ring, { key, trigger: createDateTrigger(ring.ringAt) });
}

/**
 * @param {import('../alarms/alarmTimes.js').Ring} ring
 * @param {number} nowMs
 * @returns {NotificationRequest[]} The future requests that keep an unanswered ring sounding.
 */
export function listFollowUpRequests(ring, nowMs) {
  return listFollowUpDelays(ring.ringAt, nowMs).map((delayMs) => {
    const trigger = createDateTrigger(ring.ringAt + delayMs);
    const options = { key: `${ring.ringAt}+${delayMs}`, trigger, followedRingAt: ring.ringAt };
    return createAlarmRequest(ring, options);
  });
}

/**
 * @param {Firing} firing
 * @param {number} nowMs
 * @returns {NotificationRequest[]} The future requests that keep a timer with a `ringSound` sounding.
 */
export function listTimerFollowUpRequests(firing, nowMs) {
  if (!firing.schedule.ringSound) return [];
  const request = createFiringRequest(firing);
  return listFollowUpDelays(firing.fireAt, nowMs).map((delayMs) => ({
    ...request,
    id: `${request.id}+${delayMs}`,
    trigger: createDateTrigger(firing.fireAt + delayMs),
    data: { ...request.data, followedRingAt: firing.fireAt },
  }));
}

/** @type {(fireAt: number) => NotificationRequest} */
export function createRefillRequest(fireAt) {
  return createRequest({
    id: 'refill',
    scheduleId: 'refill',
    kind: 'refill',
    trigger: createDateTrigger(fireAt),
    title: 'Open Daysheaf to keep your reminders coming',
    body: 'Your phone holds only so many reminders and alarms. Opening the app sets the next ones.',
    link: { toolId: 'today' },
  });
}
