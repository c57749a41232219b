import { Parser } from 'htmlparser2';
import { sliceText } from '../sliceText.js';

// The parser's cost for each tag grows with the number of open elements.
const MAX_ELEMENT_DEPTH = 256;
const OPTIONS = { recognizeSelfClosing: true, recognizeCDATA: true };

/**
 * Parses HTML in slices. Past `MAX_ELEMENT_DEPTH`, every open element is closed.
 * @param {Iterable<string>} parts Of one document.
 * @param {object} handlers From `createElementHandlers`.
 * @param {import('../../importTypes.js').Pause} pause
 * @returns {Promise<void>}
 */
export async function parseHtml(parts, handlers, pause) {
  let isTooDeep = false;
  let writtenLength = 0;
  let restartIndex = 0;
  const callbacks = {
    ...handlers,
    onopentag(tagName, attributes, isImplied) {
      handlers.onopentag(tagName, attributes);
      if (isImplied || handlers.getDepth() < MAX_ELEMENT_DEPTH) return;
      isTooDeep = true;
      restartIndex = parser.endIndex + 1 - writtenLength;
      parser.pause();
    },
  };
  let parser = new Parser(callbacks, OPTIONS);

  for (const part of parts) {
    await pause();
    for (let slice of sliceText(part)) {
      parser.write(slice);
      while (isTooDeep) {
        handlers.onend();
        [isTooDeep, writtenLength, slice] = [false, 0, slice.slice(restartIndex)];
        parser = new Parser(callbacks, OPTIONS);
        parser.write(slice);
      }
      writtenLength += slice.length;
      await pause();
    }
  }
  parser.end();
}
