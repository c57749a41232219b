import { isRunComplete } from './routineStatus.js';

/** @type {(run: object, nowMs: number) => number} The time on the current step, without pauses. */
export const getStepElapsedMs = ({ stepStartedAt, pausedAt }, nowMs) =>
  Math.max(0, (pausedAt ?? nowMs) - stepStartedAt);

function moveToStep(run, stepIndex, nowMs) {
  const passedIds = run.steps.slice(0, stepIndex).map(({ id }) => id);
  return {
    stepIndex,
    completedStepIds: run.completedStepIds.filter((id) => passedIds.includes(id)),
    stepStartedAt: nowMs,
    pausedAt: null,
    elapsedMs: run.elapsedMs + getStepElapsedMs(run, nowMs),
    finishedAt: stepIndex === run.steps.length ? nowMs : null,
  };
}

const RUN_ACTIONS = {
  next: (run, nowMs) => ({
    ...moveToStep(run, run.stepIndex + 1, nowMs),
    completedStepIds: [...run.completedStepIds, run.steps[run.stepIndex].id],
  }),
  skip: (run, nowMs) => moveToStep(run, run.stepIndex + 1, nowMs),
  back: (run, nowMs) => (run.stepIndex > 0 ? moveToStep(run, run.stepIndex - 1, nowMs) : {}),
  stop: (run, nowMs) => ({ ...moveToStep(run, run.stepIndex, nowMs), finishedAt: nowMs }),
  pause: (run, nowMs) => ({ pausedAt: run.pausedAt ?? nowMs }),
  resume: (run, nowMs) => ({ stepStartedAt: nowMs - getStepElapsedMs(run, nowMs), pausedAt: null }),
};

/**
 * @param {object} run
 * @param {'next' | 'skip' | 'back' | 'stop' | 'pause' | 'resume'} action
 * @param {number} nowMs
 * @returns {object} The changed fields; none for a finished run.
 */
export function planRunAction(run, action, nowMs) {
  const hasStep = run.finishedAt === null && run.stepIndex < run.steps.length;
  return hasStep ? RUN_ACTIONS[action](run, nowMs) : {};
}

function getRunOutcome(run) {
  if (isRunComplete(run)) return 'complete';
  if (run.stepIndex >= run.steps.length) return 'skipped';
  return run.finishedAt === null ? 'unfinished' : 'stopped';
}

/**
 * @param {object} run
 * @returns {{outcome: 'complete' | 'skipped' | 'stopped' | 'unfinished', doneCount: number,
 *   skippedCount: number, steps: object[]}} Each step has a `state`: done, skipped or remaining.
 */
export function summariseRun(run) {
  const steps = run.steps.map((step, index) => {
    if (index >= run.stepIndex) return { ...step, state: 'remaining' };
    return { ...step, state: run.completedStepIds.includes(step.id) ? 'done' : 'skipped' };
  });
  const countSteps = (state) => steps.filter((step) => step.state === state).length;
  return {
    outcome: getRunOutcome(run),
    doneCount: countSteps('done'),
    skippedCount: countSteps('skipped'),
    steps,
  };
}
