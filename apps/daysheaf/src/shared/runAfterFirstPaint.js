// A hidden browser tab runs timers but no animation frames.
const FIRST_PAINT_DELAY_MS = 100;

/**
 * Defers work that would slow the first screen, such as a call that loads the Firebase SDK.
 * @param {() => void} run
 * @returns {() => void} Cancels it.
 */
export function runAfterFirstPaint(run) {
  const timer = setTimeout(run, FIRST_PAINT_DELAY_MS);
  return () => clearTimeout(timer);
}
