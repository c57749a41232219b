import { foldText, getNoteTitle } from '@daysheaf/core';
import { createExcerpt, splitAtMatches } from './excerpts.js';

// A longer first line is cut off where it serves as a title, so the excerpt can repeat it.
const MAX_VISIBLE_TITLE_LENGTH = 32;

// The name of a note without a title and a preview is not the user's text.
const getSearchedTitle = (note) => (note.title.trim() || note.preview ? getNoteTitle(note) : '');

// A text without "inv" has no "invoice" either, so a growing query scans only the previous matches.
function hasWord(noteText, word) {
  if (noteText.missingWord !== null && word.includes(noteText.missingWord)) return false;
  if (noteText.foldedText.includes(word)) return true;
  noteText.missingWord = word;
  return false;
}

/**
 * Finds the notes that have each word in their title or text, also inside a longer word.
 * @param {import('./NoteTextIndex.js').NoteTextIndex} index
 * @param {object[]} notes
 * @param {string[]} words From `listWords`.
 * @returns {object[]} In the given order, but those whose title has every word come first.
 */
export function searchNotes(index, notes, words) {
  const titleMatches = [];
  const textMatches = [];
  for (const note of notes) {
    const title = foldText(getSearchedTitle(note));
    if (words.every((word) => title.includes(word))) {
      titleMatches.push(note);
      continue;
    }
    const noteText = index.getText(note);
    const isMatch = words.every((word) => title.includes(word) || hasWord(noteText, word));
    if (isMatch) textMatches.push(note);
  }
  return titleMatches.concat(textMatches);
}

function omitTitleLine(noteText, note) {
  const title = getNoteTitle(note);
  const { text, foldedText } = noteText;
  const isRepeated = !note.title.trim() && `${text}\n`.startsWith(`${title}\n`);
  if (!isRepeated || title.length > MAX_VISIBLE_TITLE_LENGTH) return noteText;
  return {
    text: text.slice(title.length + 1),
    foldedText: foldedText.slice(foldText(title).length + 1),
  };
}

/**
 * @param {import('./NoteTextIndex.js').NoteTextIndex} index
 * @param {object} note
 * @param {string[]} words From `listWords`.
 * @returns {{title: import('./excerpts.js').Segment[], text: import('./excerpts.js').Segment[]}}
 *   `text` prefers a word that the title lacks, and is empty for a locked note.
 */
export function getNoteExcerpt(index, note, words) {
  const title = foldText(getSearchedTitle(note));
  const sortedWords = [...words].sort(
    (first, second) => title.includes(first) - title.includes(second),
  );
  return {
    title: splitAtMatches(getNoteTitle(note), title ? words : []),
    text: createExcerpt(omitTitleLine(index.getText(note), note), sortedWords),
  };
}
