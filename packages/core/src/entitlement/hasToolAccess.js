import { OFFLINE_TOLERANCE_MS } from '@daysheaf/config';

/**
 * Decides whether an entitlement opens the tools on a device.
 * At `expiresAt` a connected device asks the server, which renews the entitlement or marks it
 * expired, so the tolerance applies only while the server has not answered.
 * @param {{status: string, expiresAt: number} | null | undefined} entitlement
 * @param {number} nowMs
 * @returns {boolean}
 */
export function hasToolAccess(entitlement, nowMs) {
  if (!entitlement || entitlement.status === 'expired') return false;
  return nowMs < entitlement.expiresAt + OFFLINE_TOLERANCE_MS;
}
