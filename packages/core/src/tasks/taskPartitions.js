import { DAY_MS } from '@daysheaf/config';
import { getWeekIndex } from '../time/getWeekIndex.js';

// Covers the length of today plus the largest difference between a local date and a UTC date.
const TODAY_MARGIN_MS = 2 * DAY_MS;

/**
 * Names the storage partition of a task. Weeks are counted from 1970.
 * @param {object} task
 * @returns {string} `done_<week of completion>`, `due_<week>` or `undated`.
 */
export function getTaskPartition({ done, doneAt, dueAt }) {
  if (done) return `done_${getWeekIndex(doneAt ?? 0)}`;
  return dueAt === null ? 'undated' : `due_${getWeekIndex(Date.parse(dueAt))}`;
}

/**
 * Tests whether a partition holds only tasks that were completed before today.
 * @param {string} partition
 * @param {number} nowMs
 * @returns {boolean}
 */
export function isPastTaskPartition(partition, nowMs) {
  const [kind, weekIndex] = partition.split('_');
  return kind === 'done' && Number(weekIndex) < getWeekIndex(nowMs - TODAY_MARGIN_MS);
}

/**
 * Tests whether a partition can hold a task that is overdue, due today or completed today.
 * @param {string} partition
 * @param {number} nowMs
 * @returns {boolean}
 */
export function isStartupTaskPartition(partition, nowMs) {
  const [kind, weekIndex] = partition.split('_');
  if (kind === 'done') return !isPastTaskPartition(partition, nowMs);
  return kind === 'due' && Number(weekIndex) <= getWeekIndex(nowMs + TODAY_MARGIN_MS);
}
