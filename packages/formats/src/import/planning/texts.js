import { truncateText } from '../../truncateText.js';

/** @type {(text?: string) => string} Without NUL and unpaired surrogates, which UTF-8 lacks. */
export const cleanText = (text) => (text ?? '').replace(/[\0\uD800-\uDFFF]/gu, '');

/** @type {(text?: string) => string} Trimmed, with each line break as a space. */
export const cleanLine = (text) =>
  cleanText(text)
    .split(/[\r\n\t]+/)
    .map((part) => part.trim())
    .filter(Boolean)
    .join(' ');

/** @type {(text: string, maxLength: number) => [string, string]} What fits, and the rest. */
export function splitText(text, maxLength) {
  const start = truncateText(text, maxLength);
  return [start, text.slice(start.length)];
}

/** @type {(name?: string) => string} Equal for spellings that differ in case or normalisation. */
export const getNameKey = (name) => cleanLine(name).normalize('NFC').toLowerCase();

/** @type {(value: unknown) => number | undefined} Undefined unless a record can hold the time. */
export const toTimestamp = (value) =>
  Number.isFinite(value) && value >= 0 && value < Date.UTC(10_000) ? Math.round(value) : undefined;

/** @type {(text: string) => object[]} One paragraph for each line. */
export const createParagraphs = (text) =>
  text.split('\n').map((line) => ({
    type: 'paragraph',
    ...(line && { content: [{ type: 'text', text: line }] }),
  }));
