import { createMarkCache } from './textFormats.js';

const CELL_SEPARATOR = ' | ';
// Of consecutive line breaks in a code block.
const MAX_BREAK_COUNT = 100;

/**
 * Lays text out in lines as a browser does, except that a table's row and a code block are each
 * one paragraph.
 * @param {object} builder From `createDocumentBuilder`.
 * @returns {object} Its methods take the `ElementState` at which the content stands.
 */
export function createTextWriter(builder) {
  const getMarks = createMarkCache();
  // These take effect only if more text follows in the same block.
  let pendingSpace = null;
  let pendingBreakCount = 0;
  let followsImage = false;

  function endBlock() {
    builder.endBlock();
    pendingSpace = null;
    pendingBreakCount = 0;
    followsImage = false;
  }

  function continueRow(state) {
    const { row } = state;
    if (row.isLineEnded) endBlock();
    if (!builder.hasOpenBlock()) row.lineCount += 1;
    if (row.separatorCount > 0) builder.addText(state, CELL_SEPARATOR.repeat(row.separatorCount));
    Object.assign(row, { isLineEnded: false, separatorCount: 0, hasCellText: true });
  }

  function addRun(state, text) {
    if (state.row) continueRow(state);
    for (; pendingBreakCount > 0; pendingBreakCount -= 1) builder.addBreak(state);
    if (pendingSpace) builder.addText(state, pendingSpace.text, pendingSpace.marks);
    builder.addText(state, followsImage ? text.trimStart() || text : text, getMarks(state.format));
    pendingSpace = null;
    followsImage = false;
  }

  function addBreak(state) {
    if (state.isCodeBlock) {
      if (builder.hasOpenBlock())
        pendingBreakCount = Math.min(pendingBreakCount + 1, MAX_BREAK_COUNT);
    } else if (state.row) {
      state.row.isLineEnded = state.row.hasCellText;
    } else if (!followsImage) {
      if (pendingSpace?.isKept) builder.addText(state, pendingSpace.text, pendingSpace.marks);
      builder.addBreak(state);
    }
    pendingSpace = null;
    followsImage = false;
  }

  function addPreformattedText(state, text) {
    for (const [index, line] of text.replaceAll('\r', '').split('\n').entries()) {
      if (index > 0) addBreak(state);
      if (!line) continue;
      // Spaces alone start no block.
      if (builder.hasOpenBlock() || pendingSpace || /[^ \t]/.test(line)) addRun(state, line);
      else if (!followsImage)
        pendingSpace = { text: line, marks: getMarks(state.format), isKept: true };
    }
  }

  function addSpace(state) {
    const isLineStart = builder.isLineStart() || (state.row && !state.row.hasCellText);
    if (!isLineStart) pendingSpace ??= { text: ' ', marks: getMarks(state.format) };
  }

  return {
    endBlock,
    addBreak,
    addText(state, rawText) {
      if (state.format.keepsSpaces) return addPreformattedText(state, rawText);
      const text = rawText.replace(/[ \t\r\n\f]{2,}|[\t\r\n\f]/g, ' ');
      const words = text.slice(text.startsWith(' ') ? 1 : 0, text.endsWith(' ') ? -1 : undefined);
      if (text.startsWith(' ')) addSpace(state);
      if (words) addRun(state, words);
      if (text.endsWith(' ')) addSpace(state);
    },
    /** Marks the start or end of a block element whose parent has `state`. */
    addBoundary(state) {
      if (state.isCodeBlock) pendingBreakCount ||= builder.hasOpenBlock() ? 1 : 0;
      else if (state.row) addBreak(state);
      else endBlock();
    },
    addImage(state, attrs) {
      builder.addImage(state, attrs);
      endBlock();
      followsImage = true;
    },
    startCell(row) {
      pendingSpace = null;
      if (row.lineCount > 1) endBlock();
      else if (row.cellCount > 0) row.separatorCount += 1;
      Object.assign(row, { cellCount: row.cellCount + 1, isLineEnded: false, hasCellText: false });
    },
  };
}
