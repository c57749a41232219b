import { MINUTE_MS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';

/**
 * How many of a user's 6,000 units a minute may be spent before a call of each priority is refused.
 * Writes run in other function instances than reads, so reads always leave them a share.
 */
const UNIT_LIMITS_BY_PRIORITY = {
  background: 3_800,
  listing: 4_900,
  reading: 5_500,
  writing: 6_000,
};

/** @typedef {keyof typeof UNIT_LIMITS_BY_PRIORITY} Priority */

/** Creates the record of the Gmail quota units that one mailbox spent in the last minute. */
export function createQuotaBudget() {
  let charges = [];

  /**
   * Records `unitCount`, or throws `rateLimited` with the time until the budget has room for it.
   * @param {number} unitCount
   * @param {Priority} priority
   */
  function reserveUnits(unitCount, priority) {
    const nowMs = Date.now();
    charges = charges.filter(({ expiresAt }) => expiresAt > nowMs);
    const totalCount = charges.reduce((sum, charge) => sum + charge.unitCount, unitCount);
    let excessCount = totalCount - UNIT_LIMITS_BY_PRIORITY[priority];
    if (excessCount <= 0) {
      charges.push({ unitCount, expiresAt: nowMs + MINUTE_MS });
      return;
    }
    const blockingCharge = charges.find((charge) => (excessCount -= charge.unitCount) <= 0);
    throw new ServiceError('rateLimited', `The quota budget of priority ${priority} is spent.`, {
      details: { retryAfterMs: blockingCharge ? blockingCharge.expiresAt - nowMs : MINUTE_MS },
    });
  }

  return { reserveUnits };
}
