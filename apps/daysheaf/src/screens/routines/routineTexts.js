import { formatSeconds } from '@daysheaf/core';

/** The kinds of routine, in the order of the day. */
export const ROUTINE_KINDS = [
  { value: 'morning', label: 'Morning' },
  { value: 'evening', label: 'Evening' },
];

/** @type {(steps: object[], formatter: object) => string} Their count and their timers' sum. */
export function describeSteps(steps, { formatCount }) {
  const secondCount = steps.reduce((sum, { durationSec }) => sum + (durationSec ?? 0), 0);
  const countText = formatCount(steps.length, 'step');
  return secondCount > 0 ? `${countText} · ${formatSeconds(secondCount)}` : countText;
}

/** @type {(run: object) => string} */
export const describePosition = ({ stepIndex, steps }) =>
  `Step ${stepIndex + 1} of ${steps.length}`;
