import { Parser } from 'htmlparser2';
import { createFileError } from '../../../importErrors.js';

const MAX_ELEMENT_DEPTH = 256;

/** @typedef {{name: string, children: XmlElement[], texts: string[]}} XmlElement */

const createDamageError = (message) =>
  createFileError(message, 'This Evernote export is incomplete or damaged. Export it again.');

/** @type {(element: XmlElement | undefined, name: string) => XmlElement[]} */
export const listChildren = (element, name) =>
  element?.children.filter((child) => child.name === name) ?? [];

/** @type {(element: XmlElement | undefined, name: string) => XmlElement | undefined} */
export const findChild = (element, name) => element?.children.find((child) => child.name === name);

/** @type {(element: XmlElement | undefined) => string} */
export const getText = (element) => element?.texts.join('').trim() ?? '';

/** @type {(element: XmlElement | undefined, name: string) => string} */
export const getChildText = (element, name) => getText(findChild(element, name));

/**
 * Reads an ENEX file one note at a time. The parser loads no DTD, and expands only XML's own
 * entities.
 * @param {Iterable<string>} slices
 * @param {(note: XmlElement) => Promise<void>} readNote
 * @param {import('../../importTypes.js').Pause} pause
 * @returns {Promise<void>} Rejects with `invalidFile` unless the root and each note are closed.
 */
export async function readNoteElements(slices, readNote, pause) {
  const openElements = [];
  const notes = [];
  let isComplete = false;
  const parser = new Parser(
    {
      onopentagname(name) {
        const element = { name, children: [], texts: [] };
        if (openElements.length > 1) openElements.at(-1).children.push(element);
        if (openElements.push(element) > MAX_ELEMENT_DEPTH) {
          throw createDamageError(`Element depth exceeds ${MAX_ELEMENT_DEPTH}`);
        }
      },
      ontext(text) {
        if (openElements.length > 2) openElements.at(-1).texts.push(text);
      },
      onclosetag(name, isImplied) {
        const element = openElements.pop();
        if (openElements.length === 0) isComplete = name === 'en-export' && !isImplied;
        if (name !== 'note') return;
        if (isImplied && element.children.length > 0)
          throw createDamageError('A note is not closed');
        notes.push(element);
      },
    },
    { xmlMode: true, lowerCaseTags: true },
  );
  for (const slice of slices) {
    parser.write(slice);
    for (const note of notes.splice(0)) await readNote(note);
    await pause();
  }
  if (!isComplete || openElements.length > 0) throw createDamageError('en-export is not closed');
}
