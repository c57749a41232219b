import { DAY_MS, TRASH_RETENTION_MS } from '@daysheaf/config';
import { getFieldsUpdatedAt } from '../records/recordContent.js';

/**
 * @param {object} record A deleted record.
 * @returns {number} The time of the edit that deleted it.
 */
export const getDeletedAt = (record) => getFieldsUpdatedAt(record, ['deleted']);

/**
 * Estimates a record's time in Trash from devices' clocks. The server's clock decides the purge.
 * @param {number} deletedAt
 * @param {number} nowMs
 * @returns {number} The remaining days, rounded up, and at least 1.
 */
export function countRemainingDays(deletedAt, nowMs) {
  const elapsedMs = Math.max(0, nowMs - deletedAt);
  return Math.max(1, Math.ceil((TRASH_RETENTION_MS - elapsedMs) / DAY_MS));
}
