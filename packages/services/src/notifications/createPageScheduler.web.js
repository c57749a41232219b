import { NOTIFICATIONS, SECOND_MS } from '@daysheaf/config';

// A timer does not count the time that the computer sleeps, and overflows at 2^31 ms.
const MAX_DELAY_MS = 15 * SECOND_MS;

// Like a phone, it reads a repeating trigger in the device's current zone.
function findFireTime({ type, fireAt, weekday, hour, minute }, afterMs) {
  if (type === 'date') return fireAt > afterMs ? fireAt : null;
  const day = new Date(afterMs);
  for (let dayOffset = 0; dayOffset <= 7; dayOffset++) {
    const time = new Date(
      day.getFullYear(),
      day.getMonth(),
      day.getDate() + dayOffset,
      hour,
      minute,
    );
    if (time > afterMs && (type === 'daily' || time.getDay() === weekday % 7))
      return time.getTime();
  }
  throw new RangeError(`The ${type} trigger never fires.`);
}

/**
 * Creates a list of notification requests that fire while the page runs. A request that is more
 * than `NOTIFICATIONS.ringDurationMs` late, as after the computer slept, does not fire.
 * @param {{now: () => number}} clock
 * @param {(request: object) => void} onFire
 * @returns {{add: (request: object) => void, remove: (id: string) => void, list: () => object[]}}
 */
export function createPageScheduler(clock, onFire) {
  const entriesById = new Map();
  const channel = new MessageChannel();
  let timer;

  function startTimer() {
    clearTimeout(timer);
    if (entriesById.size === 0) return;
    const fireAt = Math.min(...[...entriesById.values()].map((entry) => entry.fireAt));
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
    const nowMs = clock.now();
    const oldestMs = nowMs - NOTIFICATIONS.ringDurationMs;
    for (const [id, entry] of entriesById) {
      if (entry.fireAt > nowMs) continue;
      const { request } = entry;
      const dueAt = findFireTime(request.trigger, Math.max(entry.fireAt, oldestMs) - 1);
      entry.fireAt = findFireTime(request.trigger, nowMs);
      if (entry.fireAt === null) entriesById.delete(id);
      if (dueAt !== null && dueAt <= nowMs) onFire(request);
    }
  }

  // Each method fires due requests first, so that a late timer cannot lose one to a cancellation.
  function remove(id) {
    fireDueRequests();
    entriesById.delete(id);
  }

  return {
    add(request) {
      const { id, trigger } = request;
      remove(id);
      if (trigger === null) return onFire(request);
      const fireAt = trigger.fireAt ?? findFireTime(trigger, clock.now());
      entriesById.set(id, { request, fireAt });
      fireDueRequests();
      startTimer();
    },
    remove,
    list() {
      fireDueRequests();
      return [...entriesById.values()].map(({ request }) => request);
    },
  };
}
