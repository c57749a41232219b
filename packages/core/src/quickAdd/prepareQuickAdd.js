import { parseQuickAdd } from './parseQuickAdd.js';
import { listCompiledPatterns } from './patterns.js';

// V8 compiles a pattern at its first use and again at its second, separately for text that is not
// Latin-1. The scanner's masks make such text.
const PATTERN_INPUTS = ['', '', '€', '€'];
// These reach chrono's patterns, and those that only follow a match.
const SAMPLE_TEXTS = ['', 'in 2 hours', 'in 2 days', 'every day', 'monday at 9', '1 may 2030'];

/**
 * Does in short steps the compiling for which the first calls of `parseQuickAdd` would block.
 * @param {{nowMs: number, timeZone: string, languageTag: string}} options
 * @param {() => Promise<void> | undefined} pause Awaited before each step.
 */
export async function prepareQuickAdd(options, pause) {
  for (const pattern of listCompiledPatterns()) {
    for (const text of PATTERN_INPUTS) {
      await pause();
      text.search(pattern);
    }
  }
  for (const text of SAMPLE_TEXTS) {
    await pause();
    parseQuickAdd(text, options);
  }
}
