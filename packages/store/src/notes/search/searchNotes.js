import { foldText, getNoteTitle } from '@daysheaf/core';
import { createExcerpt, splitAtMatches } from './excerpts.js';

// A longer first line is cut off where it serves as a title, so the excerpt can repeat it.
const MAX_VISIBLE_TITLE_LENGTH = 32;

const foldedTitlesByNote = new WeakMap();

function getFoldedTitle(note) {
  let title = foldedTitlesByNote.get(note);
  if (title === undefined) {
    // The name of a note without a title and a preview is not the user's text.
    title = note.title.trim() || note.preview ? foldText(getNoteTitle(note)) : '';
    foldedTitlesByNote.set(note, title);
  }
  return title;
}

/**
 * Finds the notes that have each word in their title or text, also inside a longer word.
 * @param {import('./NoteTextIndex.js').NoteTextIndex} index
 * @param {object[]} notes
 * @param {string[]} words From `listWords`.
 * @returns {object[]} In the given order, but those whose title has every word come first.
 */
export function searchNotes(index, notes, words) {
  const matchers = words.map((word) => index.createMatcher(word));
  const titleMatches = [];
  const textMatches = [];
  for (const note of notes) {
    const title = getFoldedTitle(note);
    let matches = titleMatches;
    for (let wordIndex = 0; matches && wordIndex < words.length; wordIndex += 1) {
      if (!title.includes(words[wordIndex]))
        matches = matchers[wordIndex](note) ? textMatches : null;
    }
    matches?.push(note);
  }
  return titleMatches.concat(textMatches);
}

function omitTitleLine(text, note) {
  const title = getNoteTitle(note);
  const isRepeated = !note.title.trim() && `${text}\n`.startsWith(`${title}\n`);
  return isRepeated && title.length <= MAX_VISIBLE_TITLE_LENGTH
    ? text.slice(title.length + 1)
    : text;
}

/**
 * @param {import('./NoteTextIndex.js').NoteTextIndex} index
 * @param {object} note
 * @param {string[]} words From `listWords`.
 * @returns {{title: import('./excerpts.js').Segment[], text: import('./excerpts.js').Segment[]}}
 *   `text` prefers a word that the title lacks, and is empty for a locked note.
 */
export function getNoteExcerpt(index, note, words) {
  const title = getFoldedTitle(note);
  const sortedWords = [...words].sort(
    (first, second) => title.includes(first) - title.includes(second),
  );
  return {
    title: splitAtMatches(getNoteTitle(note), title ? words : []),
    text: createExcerpt(omitTitleLine(index.getText(note), note), sortedWords),
  };
}
