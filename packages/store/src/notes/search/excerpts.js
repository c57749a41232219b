import { foldText } from '@daysheaf/core';

/** @typedef {{text: string, isMatch: boolean}} Segment */

const EXCERPT_LENGTH = 120;
const LEAD_LENGTH = 24;
// Scripts without spaces mostly have characters of double width.
const UNSPACED_LEAD_LENGTH = 8;
const OFFSET_STEPS = [1_024, 64, 8, 1];
// Accents, voicing marks of kana, variation selectors and the joiner of emoji.
const COMBINING_PATTERN = /[\u0300-\u036f]|[\u3099\u309a]|[\ufe00-\ufe0f]|\u200d/;

function alignToCodePoint(text, offset) {
  return text.codePointAt(offset - 1) > 0xffff ? offset + 1 : offset;
}

// The length of a folded text is the sum of the folded lengths of its code points.
function findSourceOffset(text, foldedOffset) {
  let offset = 0;
  let remainingLength = foldedOffset;
  for (const step of OFFSET_STEPS) {
    while (offset < text.length) {
      const end = alignToCodePoint(text, offset + step);
      const { length } = foldText(text.slice(offset, end));
      if (length > remainingLength) break;
      remainingLength -= length;
      offset = end;
    }
  }
  return offset;
}

function findExcerptStart(text, matchOffset) {
  const leadStart = Math.max(0, matchOffset - LEAD_LENGTH);
  const lead = text.slice(leadStart, matchOffset);
  if (lead.includes('\n')) return leadStart + lead.lastIndexOf('\n') + 1;
  if (leadStart === 0) return 0;
  if (lead.includes(' ')) return leadStart + lead.indexOf(' ') + 1;
  return alignToCodePoint(text, matchOffset - UNSPACED_LEAD_LENGTH);
}

function markMatches(foldedText, words) {
  const flags = new Uint8Array(foldedText.length);
  for (const word of words) {
    for (let start = -1; (start = foldedText.indexOf(word, start + 1)) >= 0;) {
      flags.fill(1, start, start + word.length);
    }
  }
  return flags;
}

/**
 * Splits a text at the matches of `words`. No boundary separates a letter from its accent.
 * @param {string} text
 * @param {string[]} words From `listWords`.
 * @returns {Segment[]} Their texts concatenate to `text`.
 */
export function splitAtMatches(text, words) {
  const flags = markMatches(foldText(text), words);
  const segments = [];
  let foldedOffset = 0;
  for (const character of text) {
    const foldedEnd = foldedOffset + (character < '\x80' ? 1 : foldText(character).length);
    let isMatch = false;
    while (foldedOffset < foldedEnd) isMatch = flags[foldedOffset++] === 1 || isMatch;
    const segment = segments.at(-1);
    if (segment && (segment.isMatch === isMatch || COMBINING_PATTERN.test(character))) {
      segment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  }
  return segments;
}

/** @type {(text: string) => string[]} */
export const foldLines = (text) => foldText(text).split('\n');

function findFirstMatch(text, words, foldedLines) {
  for (const word of words) {
    let lineStart = 0;
    for (const foldedLine of foldedLines) {
      const foldedOffset = foldedLine.indexOf(word);
      if (foldedOffset >= 0) {
        return {
          word,
          matchOffset: lineStart + findSourceOffset(text.slice(lineStart), foldedOffset),
        };
      }
      lineStart = text.indexOf('\n', lineStart) + 1;
    }
  }
  return { word: '', matchOffset: 0 };
}

/**
 * Cuts one line out of a text, from shortly before the first match or else from its start.
 * @param {string} text
 * @param {string[]} words From `listWords`. The first one that occurs positions the excerpt.
 * @param {string[]} [foldedLines] Of `text`.
 * @returns {Segment[]} With an ellipsis where a line was cut.
 */
export function createExcerpt(text, words, foldedLines = foldLines(text)) {
  const { word, matchOffset } = findFirstMatch(text, words, foldedLines);
  const start = findExcerptStart(text, matchOffset);
  const end = alignToCodePoint(text, matchOffset + word.length + EXCERPT_LENGTH);
  const segments = splitAtMatches(text.slice(start, end).replaceAll('\n', ' · '), words);
  const ellipsis = { text: '…', isMatch: false };
  if (start > 0 && text[start - 1] !== '\n') segments.unshift(ellipsis);
  if (end < text.length) segments.push(ellipsis);
  return segments;
}
