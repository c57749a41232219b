import { createTags } from '../tasks/taskTags.js';
import { takeLastValue } from './createScanner.js';
import { addBoundaries, compilePhrase } from './patterns.js';

const PRIORITIES = { '!high': 3, '!medium': 2, '!low': 1, p1: 3, p2: 2, p3: 1, p4: 0 };
const PRIORITY_PATTERN = compilePhrase(`(?<phrase>${Object.keys(PRIORITIES).join('|')})`);
const TAG_PATTERN = new RegExp(
  addBoundaries('#[\\p{L}\\p{N}][\\p{L}\\p{M}\\p{N}\\p{Cf}_/&-]*'),
  'gu',
);
const HEX_COLOUR = /^#(?=.*\d)[\da-f]{6}$/i;

/**
 * @param {object} scanner
 * @returns {string[]} The distinct tag names, without `#`.
 */
export function takeTags(scanner) {
  const candidates = scanner
    .listCandidates(TAG_PATTERN)
    .filter(({ text }) => /\p{L}/u.test(text) && !HEX_COLOUR.test(text));
  for (const candidate of candidates) scanner.takePart(candidate, 'tag');
  return createTags(candidates.map(({ text }) => text.slice(1))).map(({ id }) => id);
}

/**
 * @param {object} scanner
 * @returns {number} The last priority in the text, from 0 (none) to 3 (high).
 */
export function takePriority(scanner) {
  const options = { pattern: PRIORITY_PATTERN, type: 'priority' };
  return takeLastValue(scanner, options, ({ phrase }) => PRIORITIES[phrase]) ?? 0;
}
