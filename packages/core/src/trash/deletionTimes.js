import { DAY_MS, TRASH_RETENTION_MS } from '@daysheaf/config';
import { getFieldsUpdatedAt } from '../records/recordContent.js';

// Each deletion or restore on a device whose clock is behind the record adds 1 ms.
const MAX_ADJUSTMENT_MS = 100;

/**
 * @param {object} record A deleted record.
 * @returns {number} The time of the edit that deleted it.
 */
export const getDeletedAt = (record) => getFieldsUpdatedAt(record, ['deleted']);

/**
 * @param {object} record A deleted record.
 * @returns {boolean} Whether its deletion time was raised to follow an earlier edit. It is then
 *   only an upper bound of what the device's clock showed.
 */
export function hasAdjustedDeletionTime(record) {
  const deletedAt = getDeletedAt(record);
  return [record.createdAt, ...Object.values(record.fieldUpdatedAt)].some(
    (editedAt) => editedAt < deletedAt && deletedAt - editedAt <= MAX_ADJUSTMENT_MS,
  );
}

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
