import { MINUTE_MS } from '@daysheaf/config';

// Longer than any function call, so that a value in use is never replaced.
const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

/**
 * Shares one value between all calls for a mailbox within this function instance.
 * @template T
 * @param {() => T} createValue
 * @returns {(connection: {baseUrl: string, address: string}) => T}
 */
export function memoiseByMailbox(createValue) {
  // In the order of their last use.
  const entries = new Map();
  return ({ baseUrl, address }) => {
    const nowMs = Date.now();
    for (const [idleKey, { usedAt }] of entries) {
      if (nowMs - usedAt < IDLE_TIMEOUT_MS) break;
      entries.delete(idleKey);
    }
    const key = `${baseUrl} ${address}`;
    const value = entries.get(key)?.value ?? createValue();
    entries.delete(key);
    entries.set(key, { value, usedAt: nowMs });
    return value;
  };
}
