import { foldText, getNoteTitle } from '@daysheaf/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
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

const listFoldedTitles = weakMapMemoize((notes) => notes.map(getFoldedTitle));

/**
 * Finds the notes that have each word in their title or text, also inside a longer word.
 * @param {import('./NoteTextIndex.js').NoteTextIndex} index
 * @param {object[]} notes
 * @param {string[]} words From `listWords`.
 * @returns {object[]} In the given order, but those whose title has every word come first.
 */
export function searchNotes(index, notes, words) {
  const matchers = words.map((word) => index.createMatcher(notes, word));
  const titles = listFoldedTitles(notes);
  const titleMatches = [];
  const textMatches = [];
  for (let noteIndex = 0; noteIndex < notes.length; noteIndex += 1) {
    let matches = titleMatches;
    for (let wordIndex = 0; matches && wordIndex < words.length; wordIndex += 1) {
      if (titles[noteIndex].includes(words[wordIndex])) continue;
      matches = matchers[wordIndex](noteIndex) ? textMatches : null;
    }
    matches?.push(notes[noteIndex]);
  }
  return titleMatches.concat(textMatches);
}

function createTextExcerpt(index, note, words) {
  const [text, foldedLines] = [index.getText(note), index.getFoldedLines(note)];
  const title = getNoteTitle(note);
  const isRepeated = !note.title.trim() && `${text}\n`.startsWith(`${title}\n`);
  return isRepeated && title.length <= MAX_VISIBLE_TITLE_LENGTH
    ? createExcerpt(text.slice(title.length + 1), words, foldedLines.slice(1))
    : createExcerpt(text, words, foldedLines);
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
    text: createTextExcerpt(index, note, sortedWords),
  };
}
