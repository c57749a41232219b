import { getOrCompute } from '@daysheaf/core';
import { ItemError, quoteText } from './importErrors.js';

const MAX_NAMED_SUBJECT_COUNT = 3;

function formatWarning([problem, subjects]) {
  const names = [...subjects].slice(0, MAX_NAMED_SUBJECT_COUNT).map(quoteText).join(', ');
  const otherCount = subjects.size - MAX_NAMED_SUBJECT_COUNT;
  return `${problem}: ${names}${otherCount > 0 ? ` and ${otherCount} more` : ''}.`;
}

/**
 * @typedef {object} ImportReport
 * @property {{title: string, explanation: string}[]} skipped
 * @property {(title: string, readItem: () => object) => object | null} readOrSkip Returns null
 *   and records the item as skipped when `readItem` throws an `ItemError`.
 * @property {(title: string, steps: Generator) => Generator} readOrSkipInSteps The same for steps.
 * @property {(problem: string, subject: string) => void} addWarning
 * @property {() => string[]} listWarnings One sentence per problem, naming its first subjects.
 * @property {() => {title: string, explanation: string}[]} listOmissions The same, one per subject.
 */

/**
 * Creates the record of what an import left out or changed.
 * @returns {ImportReport}
 */
export function createImportReport() {
  const skipped = [];
  const subjectsByProblem = new Map();

  function skipItem(title, error) {
    if (!(error instanceof ItemError)) throw error;
    skipped.push({ title, explanation: error.explanation });
    return null;
  }

  return {
    skipped,
    readOrSkip(title, readItem) {
      try {
        return readItem();
      } catch (error) {
        return skipItem(title, error);
      }
    },
    *readOrSkipInSteps(title, steps) {
      try {
        return yield* steps;
      } catch (error) {
        return skipItem(title, error);
      }
    },
    addWarning(problem, subject) {
      getOrCompute(subjectsByProblem, problem, () => new Set()).add(subject || 'Untitled');
    },
    listWarnings: () => [...subjectsByProblem].map(formatWarning),
    listOmissions: () =>
      [...subjectsByProblem].flatMap(([problem, subjects]) =>
        [...subjects].map((title) => ({ title, explanation: `${problem}.` })),
      ),
  };
}
