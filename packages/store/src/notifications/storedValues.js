import { defineStoredValue } from '../preferences/defineStoredValue.js';

/** An `AlarmAnswer` by alarm id. */
export const alarmAnswers = defineStoredValue('alarmAnswers', {});
/** The alarm of the editor's test ring, as the only item. */
export const testAlarms = defineStoredValue('testAlarms', []);
/** `{scheduleId, occurrenceAt, fireAt}` for each snoozed reminder, task and event. */
export const snoozes = defineStoredValue('notificationSnoozes', []);
/** A `TimerNotification` for each running timer, with `isStopped` after its Stop button. */
export const timers = defineStoredValue('timerNotifications', []);
/** The requests that the app itself shows, oldest first, each with `isMissed`. */
export const dueRequests = defineStoredValue('dueNotifications', []);
