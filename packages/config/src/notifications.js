import { DAY_MS, MINUTE_MS, SECOND_MS } from './limits.js';

/** The bundled alarm sounds. The first is the default, and replaces an unknown one. */
export const ALARM_SOUNDS = Object.freeze([
  { id: 'sunrise', name: 'Sunrise' },
  { id: 'marimba', name: 'Marimba' },
  { id: 'bells', name: 'Bells' },
  { id: 'birdsong', name: 'Birdsong' },
  { id: 'beeps', name: 'Beeps' },
]);

/** The id of the short sound of every notification that is not an alarm. */
export const CHIME_SOUND = 'chime';

/** The action buttons of each notification category. */
export const NOTIFICATION_CATEGORIES = Object.freeze({
  alarm: ['snooze', 'stop'],
  lastAlarm: ['stop'],
  reminder: ['done', 'snooze'],
  event: ['snooze'],
  ringingTimer: ['stop'],
});

/** The label of each action button. */
export const NOTIFICATION_ACTION_LABELS = Object.freeze({
  done: 'Done',
  snooze: 'Snooze',
  stop: 'Stop',
});

/** Parameters of notifications. */
export const NOTIFICATIONS = Object.freeze({
  ringDurationMs: 5 * MINUTE_MS,
  followUpIntervalMs: 30 * SECOND_MS,
  testRingDelayMs: 5 * SECOND_MS,
  reminderSnoozeMs: 10 * MINUTE_MS,
  exceptionCoverageMs: 28 * DAY_MS,
  horizonMs: 91 * DAY_MS,
  missedLookbackMs: 30 * DAY_MS,
  backgroundIntervalMinutes: 15,
});
