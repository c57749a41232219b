import { PASSCODE } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { getReplica } from '../runtime.js';

const STORAGE_KEY = 'passcodeAttempts';
const NO_ATTEMPTS = { attemptId: null, failureCount: 0, delayMs: 0 };

// By replica, `{attemptId, endTime}`: when the delay ends on this process's monotonic clock.
const observedDelays = new WeakMap();

function getDelay(failureCount) {
  const exponent = failureCount - PASSCODE.undelayedAttemptCount;
  return exponent < 0 ? 0 : Math.min(PASSCODE.firstDelayMs * 2 ** exponent, PASSCODE.maxDelayMs);
}

// Only time that a running app has measured shortens the stored delay, never the wall clock.
function updateAttempts(transform) {
  return async (dispatch, getState, { services, runtime }) => {
    const replica = getReplica(runtime);
    let attempts;
    await replica.scope.update([STORAGE_KEY], ([storedValue]) => {
      const time = services.clock.getMonotonicTime();
      const observeDelay = (attemptId, delayMs) =>
        observedDelays.set(replica, { attemptId, endTime: time + delayMs });
      const stored = JSON.parse(storedValue) ?? NO_ATTEMPTS;
      const observed = observedDelays.get(replica);
      const observedMs =
        observed?.attemptId === stored.attemptId ? observed.endTime - time : Infinity;
      const delayMs = Math.max(0, Math.min(stored.delayMs, observedMs));
      observeDelay(stored.attemptId, delayMs);
      attempts = transform({ ...stored, delayMs }, services);
      observeDelay(attempts.attemptId, attempts.delayMs);
      const value = attempts.failureCount > 0 ? JSON.stringify(attempts) : null;
      return value === storedValue ? {} : { [STORAGE_KEY]: value };
    });
    return attempts.delayMs;
  };
}

/**
 * Stores how much of the delay has passed.
 * @returns {Function} A thunk that resolves to the milliseconds until the next attempt is allowed.
 */
export function refreshPasscodeDelay() {
  return updateAttempts((attempts) => attempts);
}

/**
 * Counts an attempt as wrong before it is checked, so that closing the app cannot hide it.
 * @returns {Function} A thunk. It rejects with `rateLimited` during a delay.
 */
export function countAttempt() {
  return updateAttempts(({ failureCount, delayMs }, { idGenerator }) => {
    if (delayMs > 0) {
      throw new ServiceError('rateLimited', `The passcode delay has ${delayMs} ms left.`, {
        details: { retryAfterMs: delayMs },
      });
    }
    return {
      attemptId: idGenerator.createId(),
      failureCount: failureCount + 1,
      delayMs: getDelay(failureCount + 1),
    };
  });
}

/** @returns {Function} A thunk that forgets the wrong attempts. */
export function resetAttempts() {
  return updateAttempts(() => NO_ATTEMPTS);
}
