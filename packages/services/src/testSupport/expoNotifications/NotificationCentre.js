import { createSchedulingError, findNextTime, parseTrigger } from './triggers.js';

/** How many pending requests each platform keeps. */
export const REQUEST_LIMITS = { ios: 64, android: 500 };

/**
 * The system's pending requests. An entry is `{identifier, content, dataString, trigger,
 * scheduledAt, nextAt}`. On Android, `nextAt` is null while the library stores the request but
 * AlarmManager has no alarm for it.
 */
export class NotificationCentre {
  requests = new Map();

  constructor(platform, timeZone) {
    this.platform = platform;
    this.timeZone = timeZone;
  }

  /** Stores a request, or returns it if it fires at once. */
  add({ identifier, content: { data = {}, ...content }, trigger: triggerInput }) {
    const trigger = parseTrigger(triggerInput);
    const dataString = JSON.stringify(data);
    const request = { identifier, content, dataString, trigger, scheduledAt: Date.now() };
    if (trigger.type === 'channel') return request;

    const nextAt = findNextTime(this.platform, trigger, Date.now(), this.timeZone);
    if (nextAt === null && this.platform === 'ios') {
      throw createSchedulingError('time interval must be greater than 0');
    }
    this.requests.delete(identifier);
    if (nextAt === null) return null;
    const isFull = this.#isFull();
    this.requests.set(identifier, { ...request, nextAt });
    if (isFull && this.platform === 'ios') {
      this.requests.delete(this.requests.keys().next().value);
    } else if (isFull) {
      // ExpoSchedulingDelegate stores the request before AlarmManager refuses it.
      this.requests.get(identifier).nextAt = null;
      throw createSchedulingError('Maximum limit of concurrent alarms 500 reached');
    }
    return null;
  }

  /** Returns the request that fires first, if any. */
  findNext() {
    let first;
    for (const request of this.requests.values()) {
      if (request.nextAt !== null && !(first?.nextAt <= request.nextAt)) first = request;
    }
    return first;
  }

  /** Computes a request's next time, as after a delivery or a boot, and removes a past one. */
  arm(request) {
    request.nextAt = findNextTime(this.platform, request.trigger, Date.now() + 1, this.timeZone);
    if (request.nextAt === null) this.requests.delete(request.identifier);
  }

  armAll() {
    [...this.requests.values()].forEach((request) => this.arm(request));
  }

  disarmAll() {
    this.requests.forEach((request) => (request.nextAt = null));
  }

  /** Android has no receiver for this, so its alarms keep their instants. */
  setTimeZone(timeZone) {
    this.timeZone = timeZone;
    if (this.platform === 'ios') this.armAll();
  }

  #isFull() {
    const limit = REQUEST_LIMITS[this.platform];
    if (this.requests.size < limit) return false;
    return [...this.requests.values()].filter(({ nextAt }) => nextAt !== null).length >= limit;
  }
}
