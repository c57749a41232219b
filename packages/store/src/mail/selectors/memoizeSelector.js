import { getOrCompute } from '@daysheaf/core';
import { hasSameItems, mergeChangedRange, mergeMessages } from '../messageLists.js';

const MAX_ENTRY_COUNT = 100;

/**
 * Creates a selector that keeps its last result for each value of its parameters. The results are
 * released with the signed-in user.
 * @param {object} options
 * @param {(...parameters: unknown[]) => string} options.getKey
 * @param {(state: object, ...parameters: unknown[]) => unknown[]} options.getInputs The result is
 *   computed again when one of these changes.
 * @param {(state: object, ...parameters: unknown[]) => unknown} options.compute
 * @param {(inputs: unknown[], formerInputs: unknown[], formerResult: unknown) => unknown}
 *   [options.update] Replaces `compute` once there is a former result.
 * @param {(left: unknown, right: unknown) => boolean} [options.isSame] Keeps an equal former result.
 * @returns {Function}
 */
export function memoizeSelector({ getKey, getInputs, compute, update, isSame = Object.is }) {
  const entriesByUser = new WeakMap();
  return (state, ...parameters) => {
    const entries = getOrCompute(
      entriesByUser,
      state.session.user ?? state.session,
      () => new Map(),
    );
    const key = getKey(...parameters);
    const inputs = getInputs(state, ...parameters);
    let entry = entries.get(key);
    if (!entry || !hasSameItems(entry.inputs, inputs)) {
      const result =
        entry && update
          ? update(inputs, entry.inputs, entry.result)
          : compute(state, ...parameters);
      entry = { inputs, result: entry && isSame(entry.result, result) ? entry.result : result };
    }
    entries.delete(key);
    entries.set(key, entry);
    if (entries.size > MAX_ENTRY_COUNT) entries.delete(entries.keys().next().value);
    return entry.result;
  };
}

/** @type {(state: object, key: string, lists: object[][]) => object[]} As `mergeMessages`. */
export const selectMergedMessages = memoizeSelector({
  getKey: (key) => key,
  getInputs: (state, key, lists) => lists,
  compute: (state, key, lists) => mergeMessages(lists),
  update: mergeChangedRange,
});
