import { eventSource } from './eventSource.js';
import { mailOutboxSource } from './mailOutboxSource.js';
import { mailSnoozeSource } from './mailSnoozeSource.js';
import { reminderSource } from './reminderSource.js';
import { taskSource } from './taskSource.js';

/**
 * @typedef {object} SourceContext
 * @property {number} nowMs
 * @property {string} timeZone
 * @property {(date: string, style: string) => string} formatDate
 * @property {(instantMs: number) => string} formatTime
 * @property {(instantMs: number, fromMs: number) => string} formatTimeFrom The time, with its date
 *   unless that is the date of `fromMs`.
 */

/**
 * @typedef {object} NotificationSource
 * @property {string} id The first part of its schedules' ids.
 * @property {string} [setting] The key of `selectNotificationSettings` that enables it.
 * @property {((state: object) => unknown)[]} selectors A change of a result causes a new plan.
 * @property {(state: object, context: SourceContext) => {schedules: object[], knownUntil?: number}} list
 * @property {() => Function} [prepare] A thunk that loads from the device what `list` reads.
 * @property {() => Function} [refresh] A thunk that fetches from the network, in the background task.
 * @property {(id: string, occurrenceAt: number) => Function} [complete] The thunk of Done.
 */

/** @type {NotificationSource[]} */
export const SOURCES = [
  reminderSource,
  taskSource,
  eventSource,
  mailSnoozeSource,
  mailOutboxSource,
];
