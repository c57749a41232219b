import Papa from 'papaparse';
import { createFileError } from '../../importErrors.js';

const SLICE_LENGTH = 8_000;
const MAX_ROW_LENGTH = 1_000_000;
// Excel's limit.
const MAX_COLUMN_COUNT = 16_384;
const PREVIEW_LENGTH = 16_000;
const PREVIEW_ROW_COUNT = 40;
const REMEDY = 'Export or save it again.';

/**
 * @typedef {object} Dialect
 * @property {string} delimiter
 * @property {boolean} [isPadded] Whether spaces can come before an opening quote.
 */

function normaliseText(text, { delimiter, isPadded }) {
  const lines = text.replaceAll('\uFEFF', '');
  if (!isPadded) return lines;
  // An even run of quotes is an escaped quote inside a cell.
  return lines.replace(new RegExp(`(^|[${delimiter}]) +(?="(?:"")*(?!"))`, 'gm'), '$1');
}

// A slice ends after a line break, unless there is none within the length of a row.
function findSliceEnd(text, index) {
  const rest = text.slice(index, index + MAX_ROW_LENGTH);
  const breakIndex = rest.indexOf('\n');
  if (breakIndex === -1) return Math.min(index + MAX_ROW_LENGTH, text.length);
  return index + breakIndex + 1;
}

function parseSlice(text, { delimiter }) {
  const rows = [];
  let startIndex = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors, meta }) {
      rows.push({ cells, errors, startIndex });
      startIndex = meta.cursor;
    },
  });
  return rows;
}

function assertClosedQuotes({ cells, errors }, rowNumber) {
  if (errors.length === 0) return;
  const isUnclosed = errors.some(({ code }) => code === 'MissingQuotes');
  const hasStrayQuote = errors.some(({ code }) => code === 'InvalidQuotes');
  // A stray quote within one line is harmless. Otherwise it has joined several rows into one.
  if (hasStrayQuote && (isUnclosed || cells.some((cell) => cell.includes('\n')))) {
    throw createFileError(
      `Row ${rowNumber} has an unescaped quote`,
      `Row ${rowNumber} has a quotation mark without its pair. Remove it, or export the file again.`,
    );
  }
  if (isUnclosed) {
    throw createFileError(
      `Row ${rowNumber} ends inside a quoted field`,
      `This file is cut off: it ends inside a quoted cell of row ${rowNumber}. ${REMEDY}`,
    );
  }
}

function limitColumns(cells, rowNumber) {
  if (cells.length <= MAX_COLUMN_COUNT) return cells;
  if (cells.findLastIndex(Boolean) < MAX_COLUMN_COUNT) return cells.slice(0, MAX_COLUMN_COUNT);
  throw createFileError(
    `Row ${rowNumber} exceeds ${MAX_COLUMN_COUNT} cells`,
    `Row ${rowNumber} has more columns than a spreadsheet can hold. ${REMEDY}`,
  );
}

/**
 * @param {string} text
 * @param {Dialect} dialect
 * @returns {string[][]} The first rows, empty ones included. Errors are ignored.
 */
export function previewRows(text, dialect) {
  const options = { delimiter: dialect.delimiter, newline: '\n', preview: PREVIEW_ROW_COUNT };
  const lines = text.slice(0, PREVIEW_LENGTH).replace(/\r\n?/g, '\n');
  return Papa.parse(normaliseText(lines, dialect), options).data;
}

/**
 * Parses delimited text in slices. A final line break is followed by an empty row.
 * @param {string} text With LF line endings.
 * @param {Dialect} dialect
 * @param {import('../importTypes.js').Pause} pause
 * @param {(cells: string[], rowNumber: number) => void} visitRow
 * @throws {import('@daysheaf/core').ServiceError} `invalidFile` for an unclosed quote or an
 *   oversized row.
 */
export async function parseRows(text, dialect, pause, visitRow) {
  let rowNumber = 1;
  let pendingText = '';
  for (let index = 0; index < text.length;) {
    await pause();
    // A row longer than a slice doubles the slice, which keeps the time linear.
    const endIndex = findSliceEnd(text, index + Math.max(SLICE_LENGTH, pendingText.length));
    const slice = pendingText + normaliseText(text.slice(index, endIndex), dialect);
    const rows = parseSlice(slice, dialect);
    index = endIndex;
    pendingText = index < text.length ? slice.slice(rows.pop().startIndex) : '';
    for (const row of rows) {
      assertClosedQuotes(row, rowNumber);
      visitRow(limitColumns(row.cells, rowNumber), rowNumber);
      rowNumber += 1;
    }
    if (pendingText.length > MAX_ROW_LENGTH) {
      throw createFileError(
        `Row ${rowNumber} exceeds ${MAX_ROW_LENGTH} characters`,
        `Row ${rowNumber} is over ${MAX_ROW_LENGTH / 1_000_000} MB long, or has a quotation mark without its pair. ${REMEDY}`,
      );
    }
  }
}
