import { DAY_MS } from '@daysheaf/config';

// SINCE and BEFORE compare days in a zone that the server chooses. With this margin they match a
// superset in every zone, and callers compare the exact times.
const MARGIN_MS = DAY_MS;
// Some servers refuse dates beyond a signed 32-bit timestamp.
const MAX_TIME_MS = 2 ** 31 * 1_000 - MARGIN_MS;

/** Returns search criteria that match at least the messages received at or after `timeMs`. */
export function createSinceCriteria(timeMs) {
  const sinceMs = Math.min(timeMs, MAX_TIME_MS) - MARGIN_MS;
  return sinceMs > MARGIN_MS ? { since: new Date(sinceMs) } : { all: true };
}

/** Returns search criteria that match at least the messages received at or before `timeMs`. */
export function createUntilCriteria(timeMs) {
  const beforeMs = timeMs + MARGIN_MS;
  return beforeMs < MAX_TIME_MS ? { before: new Date(beforeMs) } : { all: true };
}
