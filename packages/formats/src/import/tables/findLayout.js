import { getOrCompute } from '@daysheaf/core';
import { getCellKey } from './cellValues.js';
import { previewRows } from './parseRows.js';

const DELIMITERS = [',', ';', '\t', '|'];
const NOTE_EXTENSIONS = ['md', 'markdown', 'html', 'htm'];
const MARKUP_PATTERN = /^\s*(?:<[!?a-z]|\{|\[\s*[{"]|BEGIN:V)/i;
const SEPARATOR_LINE_PATTERN = /^"?sep=([,;\t|:~])"?[,;\t|]*(?:[\r\n]|$)/i;
const MAX_TITLE_ROW_COUNT = 3;

/**
 * @typedef {object} TableLayout
 * @property {string} delimiter
 * @property {boolean} isPadded
 * @property {boolean} [isRegular] Whether most of the first rows are as wide as the header.
 * @property {string[]} [leadingTexts] The rows above the header that are not empty.
 * @property {number} headerIndex The index of the header among all rows; -1 without one.
 * @property {string[]} names The header's cells, without empty ones at the end.
 * @property {Record<string, number>} columnIndexes By field.
 */

const countValues = (cells) => cells.filter((cell) => cell.trim() !== '').length;
const hasMajority = (rows, isMatch) => rows.filter(isMatch).length * 2 > rows.length;

function listRows(head, delimiter) {
  return previewRows(head, { delimiter, isPadded: true })
    .map((cells, index) => ({ cells, index, valueCount: countValues(cells) }))
    .filter(({ cells, valueCount }) => valueCount > 0 && !/^(?:sep=|```)/i.test(cells[0]));
}

function createPreviews({ head, extension }) {
  if (MARKUP_PATTERN.test(head)) return [];
  // A note can quote a table, so it counts as one only if it starts with the header.
  const text = NOTE_EXTENSIONS.includes(extension) ? /^.{0,1000}/.exec(head)[0] : head;
  const statedDelimiter = SEPARATOR_LINE_PATTERN.exec(head)?.[1];
  const isUsable = (delimiter) => delimiter === ',' || text.includes(delimiter);
  return (statedDelimiter ? [statedDelimiter] : DELIMITERS.filter(isUsable)).map((delimiter) => ({
    delimiter,
    rows: listRows(text, delimiter).map((row) => ({ ...row, keys: row.cells.map(getCellKey) })),
  }));
}

const previewsBySource = new WeakMap();
const getPreviews = (source) => getOrCompute(previewsBySource, source, createPreviews);

/** @type {(source: import('../importTypes.js').ImportSource) => boolean} False for markup. */
export const isTabular = (source) => getPreviews(source).length > 0;

/**
 * @param {Record<string, string>} namesByField Header names between `|`, the preferred one first.
 *   Fields that share a name take its columns from left to right.
 * @returns {{fields: string[], findColumns: (keys: string[]) => Record<string, number>}}
 *   `findColumns` gives the column index of each field that a row names.
 */
export function defineColumns(namesByField) {
  const columns = Object.entries(namesByField).flatMap(([field, names]) =>
    names.split('|').map((name) => [field, getCellKey(name)]),
  );
  const knownKeys = new Set(columns.map(([, key]) => key));
  function findColumns(keys) {
    const columnIndexes = {};
    if (!keys.some((key) => knownKeys.has(key))) return columnIndexes;
    const freeKeys = [...keys];
    for (const [field, key] of columns) {
      const index = field in columnIndexes ? -1 : freeKeys.indexOf(key);
      if (index === -1) continue;
      columnIndexes[field] = index;
      freeKeys[index] = null;
    }
    return columnIndexes;
  }
  return { fields: Object.keys(namesByField), findColumns };
}

// A lone name is a header only near the top of a single column. Elsewhere it is a title or a value.
function canBeHeader({ valueCount }, position, rows) {
  if (valueCount > 1) return true;
  return position <= MAX_TITLE_ROW_COUNT && !hasMajority(rows.slice(position + 1), isWideRow);
}

// The space after a comma marks it as part of a sentence.
function isWideRow({ cells }) {
  return cells.filter((cell) => /^\S/.test(cell)).length > 1;
}

const compareHeaders = (left, right) =>
  right.fieldCount - left.fieldCount ||
  right.valueCount - left.valueCount ||
  (left.valueCount === 1 ? right.index - left.index : left.index - right.index) ||
  right.cells.length - left.cells.length;

/**
 * Finds the separator and the header row with the most known columns.
 * @param {import('../importTypes.js').ImportSource} source
 * @param {object} format
 * @param {(keys: string[]) => Record<string, number>} format.findColumns From `defineColumns`.
 * @param {(columnIndexes: Record<string, number>, keys: string[]) => boolean} format.isHeader
 * @returns {TableLayout | null}
 */
export function findLayout(source, { findColumns, isHeader }) {
  const headers = getPreviews(source).flatMap(({ delimiter, rows }) =>
    rows.flatMap((row, position) => {
      const columnIndexes = findColumns(row.keys);
      const fieldCount = Object.keys(columnIndexes).length;
      const isMatch =
        fieldCount > 0 && isHeader(columnIndexes, row.keys) && canBeHeader(row, position, rows);
      return isMatch ? [{ ...row, delimiter, columnIndexes, fieldCount, position, rows }] : [];
    }),
  );
  if (headers.length === 0) return null;
  const [{ delimiter, index, cells, columnIndexes, position, rows }] = headers.sort(compareHeaders);
  const rawCells = previewRows(source.head, { delimiter })[index] ?? [];
  const names = cells.map((cell) => cell.trim());
  return {
    delimiter,
    isPadded: rawCells.some((cell) => /^ +\S/.test(cell)),
    // A Markdown table starts with its separator.
    isRegular:
      !(delimiter === '|' && cells[0] === '') &&
      hasMajority(rows.slice(position + 1), (row) => row.cells.length === cells.length),
    leadingTexts: rows.slice(0, position).map((row) => row.cells.filter(Boolean).join(' ')),
    headerIndex: index,
    names: names.slice(0, names.findLastIndex(Boolean) + 1),
    columnIndexes,
  };
}

/**
 * @param {import('../importTypes.js').ImportSource} source
 * @param {string} field
 * @returns {TableLayout | null} The layout of one column without a header.
 */
export function findSingleColumn(source, field) {
  const previews = getPreviews(source);
  const { delimiter, rows = [] } =
    previews.find((preview) => hasMajority(preview.rows, ({ cells }) => cells.length > 1)) ??
    previews[0] ??
    {};
  if (rows.length === 0 || hasMajority(rows, isWideRow)) return null;
  const columnIndex = rows[0].cells.findIndex((cell) => cell.trim() !== '');
  return {
    delimiter,
    isPadded: false,
    headerIndex: SEPARATOR_LINE_PATTERN.test(source.head) ? 0 : -1,
    names: Array(columnIndex + 1).fill(''),
    columnIndexes: { [field]: columnIndex },
  };
}
