import { splitTaskLines } from '../quickAdd/splitTaskLines.js';
import { isQuantity, parseItem } from './parseItem.js';

/** Starts each item of a shared list. */
export const CHECKBOX = '☐';
/** Precedes the quantity of a shared item. */
export const QUANTITY_SEPARATOR = ' — ';

// Direction marks, the word joiner, and the placeholder of an attachment.
const INVISIBLE_PATTERN = /[\u061c\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufffc]/g;
const EMPHASIS_PATTERN = /(^|\s)(\*{1,3}|__|~~)([^\s*_~][^*_~]{0,200})\2/g;
const RULE_PATTERN = /^[-*_=—\s]{3,}$/;
const HEADING_PATTERN = /^#+\s|:$/;
const TITLE_PATTERN = /^(?:ingredients|groceries|shopping|(?:shopping|grocery) list)$/i;
// Not a decimal comma, and not in brackets.
const SERIES_SEPARATOR_PATTERN = /[,;،、，](?!\d|[^()]{0,50}\))/;
const COLUMN_PATTERNS = [
  /^(?:item|name|item name|product|ingredient|article|description)s?$/i,
  /^(?:qty\.?|quantity|amount|count)$/i,
  /^units?$/i,
];

/** @type {(text: string) => string} On one line, trimmed and with single spaces. */
export const collapseSpaces = (text) => text.replace(/[\s\u200b]+/g, ' ').trim();

// A spreadsheet copies a checkbox as TRUE or FALSE.
const splitCells = (row) =>
  row.split('\t').map((cell) => collapseSpaces(cell).replace(/^(?:TRUE|FALSE)$/, ''));
const hasQuantity = (text) => parseItem(text).qty !== null;

function readTable([headerRow, ...rows]) {
  const headers = splitCells(headerRow);
  const [nameIndex, qtyIndex, unitIndex] = COLUMN_PATTERNS.map((pattern) =>
    headers.findIndex((header) => pattern.test(header)),
  );
  if (headers.length < 2 || nameIndex < 0) return null;
  return rows.map(splitCells).map((cells) => ({
    text: cells[nameIndex] ?? '',
    ...(qtyIndex >= 0 && { qty: [cells[qtyIndex], cells[unitIndex]].join(' ').trim() || null }),
  }));
}

function readSharedLine(line) {
  const index = line.lastIndexOf(QUANTITY_SEPARATOR);
  if (index < 0) return { text: line };
  return { text: line.slice(0, index), qty: line.slice(index + QUANTITY_SEPARATOR.length) };
}

function readCells(line) {
  const cells = splitCells(line).filter(Boolean);
  const qtyIndex = cells.length === 2 ? cells.map(isQuantity).lastIndexOf(true) : -1;
  if (qtyIndex >= 0) return { text: cells[1 - qtyIndex], qty: cells[qtyIndex] };
  return { text: cells.join(' ') };
}

function splitSeries(line) {
  const texts = [];
  for (const part of line.split(SERIES_SEPARATOR_PATTERN).map(collapseSpaces).filter(Boolean)) {
    if (texts.length > 0 && isQuantity(part)) texts.push(`${texts.pop()}, ${part}`);
    else texts.push(part.replace(/^and /i, ''));
  }
  // Two parts can be one name, as in "Rice, brown".
  const isSeries = texts.length > 2 || (texts.length === 2 && texts.every(hasQuantity));
  return isSeries ? texts.map((text) => ({ text })) : [{ text: line }];
}

function readRow(row, index, rowCount, isName) {
  const isShared = row.startsWith(CHECKBOX);
  const plainRow = isShared ? row : row.replace(EMPHASIS_PATTERN, '$1$3');
  const [line] = splitTaskLines(plainRow);
  const hasMarker = line !== plainRow;
  const isTitle = index === 0 && TITLE_PATTERN.test(plainRow);
  const isHeading = HEADING_PATTERN.test(plainRow) && (index === 0 || !hasMarker);
  if (!line || RULE_PATTERN.test(row) || (rowCount > 1 && (isTitle || isHeading))) return [];

  const text = collapseSpaces(line);
  if (isName(text)) return { text, qty: null };
  if (isShared) return readSharedLine(text);
  if (line.includes('\t')) return readCells(line);
  return rowCount === 1 && !hasMarker ? splitSeries(text) : { text };
}

/**
 * Finds the items of a plain, Markdown or comma-separated list, or of spreadsheet rows.
 * @param {string} input
 * @param {(line: string) => boolean} isName Whether a whole line is a name, with no quantity.
 * @returns {{text: string, qty?: string | null}[]} Without `qty`, `text` can contain a quantity.
 */
export function splitItemLines(input, isName) {
  const rows = input
    .replace(INVISIBLE_PATTERN, '')
    .split(/[\n\r\u2028\u2029]/)
    .filter((row) => splitCells(row).some(Boolean));
  const tableItems = rows.length > 1 && readTable(rows);
  return (
    tableItems || rows.flatMap((row, index) => readRow(row.trim(), index, rows.length, isName))
  );
}
