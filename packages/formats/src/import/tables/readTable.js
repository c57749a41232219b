import { createFileError } from '../../importErrors.js';
import { assertImportCount } from '../../importLimits.js';
import { decodeLines } from '../reading/decodeText.js';
import { getCellKey } from './cellValues.js';
import { parseRows } from './parseRows.js';

/**
 * @typedef {object} TableRow
 * @property {number} number As a spreadsheet shows it.
 * @property {Record<string, string>} values The trimmed cell of each field; empty if it has none.
 * @property {{name: string, text: string}[]} extras The other cells that are not empty.
 */

// Around a table that was copied from a chat or a Markdown page.
const CODE_FENCE_PATTERN = /^```\w*$/;

const continuesSentence = (cell, previousCell) => /^ \S/.test(cell) && /\S$/.test(previousCell);

// Files typed by hand have commas without quotes, which push the later cells to the right.
function joinSplitCells(cells, { names, isPadded }) {
  let surplusCount = cells.length - names.length;
  if (surplusCount <= 0 || isPadded) return cells;
  const isShifted = cells.some(
    (cell, index) => index > 0 && (index < names.length ? /^\S/ : /\S/).test(cell),
  );
  if (!isShifted) return cells;
  const joinedCells = [cells[0]];
  for (let index = 1; index < cells.length; index += 1) {
    if (surplusCount > 0 && continuesSentence(cells[index], cells[index - 1])) {
      joinedCells[joinedCells.length - 1] += `,${cells[index]}`;
      surplusCount -= 1;
    } else {
      joinedCells.push(cells[index]);
    }
  }
  return joinedCells;
}

/**
 * Reads the rows below the header, without empty rows and repetitions of the header.
 * @param {import('../importTypes.js').ImportSource} source
 * @param {import('./findLayout.js').TableLayout} layout
 * @param {object} options
 * @param {string[]} options.fields
 * @param {import('../importTypes.js').Pause} options.pause
 * @param {number} [options.minFullRowCount] How many rows, all of full width, show that a shorter
 *   last row without a line break is cut off.
 * @param {(text: string) => string} [options.decodeCell]
 * @returns {Promise<TableRow[]>}
 * @throws {import('@daysheaf/core').ServiceError} `invalidFile` if it is empty, cut off or too long.
 */
export async function readTable(source, layout, options) {
  const { fields, pause, minFullRowCount = 0, decodeCell = (text) => text } = options;
  const { headerIndex, names, columnIndexes, isPadded } = layout;
  const fieldsByIndex = new Map(Object.entries(columnIndexes).map((entry) => entry.reverse()));
  const emptyValues = Object.fromEntries(fields.map((field) => [field, '']));
  const nameKeys = names.map(getCellKey);
  const isHeader = (texts) =>
    names.filter(Boolean).length > 1 &&
    nameKeys.every((key, index) => key === getCellKey(texts[index] ?? ''));
  const cleanCell = (cell) => (isPadded && cell.trim() === '""' ? '' : decodeCell(cell).trim());
  const rows = [];
  let shortRowCount = 0;
  let endsInShortRow = false;

  await parseRows(await decodeLines(source.bytes, pause), layout, pause, (cells, number) => {
    endsInShortRow = false;
    if (number <= headerIndex + 1) return;
    const texts = joinSplitCells(cells, layout).map(cleanCell);
    if (!texts.some(Boolean) || isHeader(texts) || CODE_FENCE_PATTERN.test(texts.join(''))) return;
    const row = { number, values: { ...emptyValues }, extras: [] };
    texts.forEach((text, index) => {
      if (fieldsByIndex.has(index)) row.values[fieldsByIndex.get(index)] = text;
      else if (text) row.extras.push({ name: names[index] ?? '', text });
    });
    assertImportCount(rows.push(row), 'rows');
    endsInShortRow = cells.length < names.length;
    if (endsInShortRow) shortRowCount += 1;
  });

  if (rows.length === 0) {
    throw createFileError('The header is the last row', 'This table has no rows below its header.');
  }
  if (endsInShortRow && shortRowCount === 1 && rows.length > minFullRowCount) {
    const { number } = rows.at(-1);
    throw createFileError(
      `Row ${number} has fewer than ${names.length} cells and no line break`,
      `This file is cut off: it ends in the middle of row ${number}. Export or save it again.`,
    );
  }
  return rows;
}
