import { NOTIFICATIONS, SECOND_MS } from '@daysheaf/config';

// A timer does not count the time that the computer sleeps, and overflows at 2^31 ms.
const MAX_DELAY_MS = 15 * SECOND_MS;

/**
 * Creates a list of requests with a date trigger that fire while the page runs. One that is more
 * than `NOTIFICATIONS.ringDurationMs` late, as after the computer slept, does not fire.
 * @param {{now: () => number}} clock
 * @param {(request: object) => void} onFire
 * @returns {{add: (request: object) => void, remove: (id: string) => void, list: () => object[]}}
 */
export function createPageScheduler(clock, onFire) {
  const requestsById = new Map();
  const channel = new MessageChannel();
  let timer;

  function startTimer() {
    clearTimeout(timer);
    if (requestsById.size === 0) return;
    const fireAt = Math.min(...[...requestsById.values()].map(({ trigger }) => trigger.fireAt));
    timer = setTimeout(handleTimer, Math.min(fireAt - clock.now(), MAX_DELAY_MS));
  }

  // Chrome checks a hidden tab's chained timers only once a minute. A message ends the chain.
  channel.port1.onmessage = startTimer;
  function handleTimer() {
    fireDueRequests();
    startTimer();
    channel.port2.postMessage(null);
  }

  function fireDueRequests() {
    for (const [id, request] of requestsById) {
      const ageMs = clock.now() - request.trigger.fireAt;
      if (ageMs < 0) continue;
      requestsById.delete(id);
      if (ageMs <= NOTIFICATIONS.ringDurationMs) onFire(request);
    }
  }

  // Each method fires due requests first, so that a late timer cannot lose one to a cancellation.
  function remove(id) {
    fireDueRequests();
    requestsById.delete(id);
  }

  return {
    add(request) {
      const { id, trigger } = request;
      remove(id);
      if (trigger === null) return onFire(request);
      requestsById.set(id, request);
      fireDueRequests();
      startTimer();
    },
    remove,
    list() {
      fireDueRequests();
      return [...requestsById.values()];
    },
  };
}
