import { getOrCompute } from '../getOrCompute.js';
import { getDeadlineMs } from './dueDates.js';

const readersByTimeZone = new Map();

function createDeadlineReader(timeZone) {
  const deadlinesByTask = new WeakMap();
  const computeDeadlineMs = (task) => getDeadlineMs(task, timeZone);
  return (task) => getOrCompute(deadlinesByTask, task, computeDeadlineMs);
}

/**
 * @param {string} timeZone
 * @returns {(task: object) => number} `getDeadlineMs`, cached by the identity of the task.
 */
export function getDeadlineReader(timeZone) {
  return getOrCompute(readersByTimeZone, timeZone, createDeadlineReader);
}
