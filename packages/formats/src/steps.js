// Long work that both the app and the functions do is written once, as a generator that yields
// wherever it can be interrupted.

/**
 * @template Result
 * @typedef {Generator<undefined, Result>} Steps
 */

/**
 * Runs work without interruption.
 * @template Result
 * @param {Steps<Result>} steps
 * @returns {Result}
 */
export function runSteps(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

/**
 * Runs work in time slices.
 * @template Result
 * @param {Steps<Result>} steps
 * @param {import('./import/importTypes.js').Pause} pause Called after each step.
 * @returns {Promise<Result>}
 */
export async function runStepsInSlices(steps, pause) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
    const delay = pause();
    if (delay) await delay;
  }
}

/**
 * Maps each item in a step of its own.
 * @template Item, Result
 * @param {Iterable<Item>} items
 * @param {(item: Item) => Result} mapItem
 * @returns {Steps<Result[]>}
 */
export function* mapInSteps(items, mapItem) {
  const results = [];
  for (const item of items) {
    results.push(mapItem(item));
    yield;
  }
  return results;
}
