import { setTimeout as delay } from 'node:timers/promises';
import { MINUTE_MS } from '@daysheaf/config';

// Without latency, requests that a client sends together would never overlap.
const LATENCY_MS = 3;

/** Counts the quota units and the concurrent requests of each account's mail API, in memory. */
export function createUsageMeter() {
  const usageByAccount = new WeakMap();

  function readUsage(account) {
    if (!usageByAccount.has(account))
      usageByAccount.set(account, { charges: [], requestCount: 0, peakConcurrency: 0 });
    const usage = usageByAccount.get(account);
    usage.charges = usage.charges.filter(({ chargedAt }) => chargedAt > Date.now() - MINUTE_MS);
    return usage;
  }

  return {
    /** `quotaUsed` covers the last minute. */
    getUsage(account) {
      const { charges, peakConcurrency } = readUsage(account);
      return { quotaUsed: charges.reduce((sum, { cost }) => sum + cost, 0), peakConcurrency };
    },
    chargeQuota(account, cost) {
      readUsage(account).charges.push({ cost, chargedAt: Date.now() });
    },
    /** Middleware that sets `request.concurrency` to the account's open requests, with this one. */
    async countRequest(request, response, next) {
      const usage = readUsage(request.account);
      request.concurrency = ++usage.requestCount;
      usage.peakConcurrency = Math.max(usage.peakConcurrency, usage.requestCount);
      response.on('close', () => (usage.requestCount -= 1));
      await delay(LATENCY_MS);
      next();
    },
  };
}
