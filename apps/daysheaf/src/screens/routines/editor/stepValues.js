import { LIMITS } from '@daysheaf/config';
import { ROUTINE_STEP_FIELDS, validateFields } from '@daysheaf/core';

const parseCount = (text) => (/^\d*$/.test(text.trim()) ? Number(text) : NaN);
const validateStep = (fields) => validateFields({ fields: ROUTINE_STEP_FIELDS }, fields);

/** @returns {object} The input values of a step, with its timer as `minutes` and `seconds`. */
export function convertToStepValues({ durationSec, ...step }) {
  const formatCount = (count) => (count > 0 ? String(count) : '');
  return {
    ...step,
    minutes: formatCount(Math.floor(durationSec / 60)),
    seconds: formatCount(durationSec % 60),
  };
}

/** @returns {object} The step. An empty or zero timer is none, and an unreadable one is NaN. */
export function convertToStep({ title, minutes, seconds, ...step }) {
  const durationSec = 60 * parseCount(minutes) + parseCount(seconds);
  return { ...step, title: title.trim(), durationSec: durationSec === 0 ? null : durationSec };
}

/** @returns {{title?: string, timer?: string}} The messages of one step's inputs. */
export function findStepErrors(stepValues) {
  const { title, durationSec } = validateStep(convertToStep(stepValues));
  const hasValidSeconds = parseCount(stepValues.seconds) < 60;
  return { title, timer: hasValidSeconds ? durationSec : 'Seconds can be from 0 to 59.' };
}

/** @returns {object[]} The values of the added steps, and of a step for each line of `stepText`. */
export function listStepValues({ steps, stepText }, createId) {
  const titles = stepText.split('\n').map((line) => line.trim());
  const createValues = (title) => convertToStepValues({ id: createId(), title, durationSec: null });
  return [...steps, ...titles.filter(Boolean).map(createValues)];
}

/** @returns {string | undefined} The message of the input that adds steps. */
export function findStepTextError(values) {
  const steps = listStepValues(values, () => 'new');
  if (steps.length === 0) return 'Add at least one step.';
  if (steps.length > LIMITS.routineStepCount) {
    return `A routine can have up to ${LIMITS.routineStepCount} steps.`;
  }
  return steps
    .slice(values.steps.length)
    .map((step) => findStepErrors(step).title)
    .find(Boolean);
}
