import { LIMITS } from '@daysheaf/config';
import { createScanner } from './createScanner.js';
import { removeParts } from './removeParts.js';
import { takePriority, takeTags } from './takeLabels.js';
import { takeSchedule } from './takeSchedule.js';

/**
 * @typedef {object} QuickAddResult
 * @property {string} title The text without its parts. The caller validates its length.
 * @property {string | null} dueAt A date or a UTC instant; for a repeat, its first occurrence.
 * @property {number} priority From 0 (none) to 3 (high).
 * @property {string[]} tags Names without `#`. The caller validates their length and count.
 * @property {import('../tasks/taskRepeats.js').TaskRepeat | null} repeat
 * @property {{type: 'due' | 'repeat' | 'priority' | 'tag', text: string}[]} parts What was
 *   recognised, as typed and in text order. A type can have several parts.
 */

/**
 * Reads a task from one line of English. docs/quick-add.md lists the phrases.
 * @param {string} text Longer than `LIMITS.quickAddLength`, it is returned as the title.
 * @param {{nowMs: number, timeZone: string, languageTag: string, ignoredTexts?: string[]}} options
 *   `languageTag` sets the order of numeric dates. `ignoredTexts` are texts of parts that stay in
 *   the title.
 * @returns {QuickAddResult}
 */
export function parseQuickAdd(text, { ignoredTexts = [], ...options }) {
  if (text.length > LIMITS.quickAddLength) {
    return { title: text.trim(), dueAt: null, priority: 0, tags: [], repeat: null, parts: [] };
  }
  const scanner = createScanner(text, ignoredTexts);
  const tags = takeTags(scanner);
  const priority = takePriority(scanner);
  const schedule = takeSchedule(scanner, options);
  const parts = scanner.listParts();
  if (schedule === null) {
    const repeatTexts = parts.filter(({ type }) => type === 'repeat').map((part) => part.text);
    return parseQuickAdd(text, { ...options, ignoredTexts: [...ignoredTexts, ...repeatTexts] });
  }
  return {
    title: removeParts(text, parts),
    dueAt: schedule.dueAt,
    priority,
    tags,
    repeat: schedule.repeat,
    parts: parts.map((part) => ({ type: part.type, text: part.text })),
  };
}
