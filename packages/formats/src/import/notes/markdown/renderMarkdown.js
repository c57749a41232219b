import { OMISSIONS } from '../omissions.js';
import { findSliceEnd, SLICE_LENGTH } from '../sliceText.js';
import { markdownParser } from './markdownParser.js';

const MAX_BLOCK_LENGTH = 4 * SLICE_LENGTH;
const PAYLOAD_START = /;base64,(?=[A-Za-z\d+/]{200})/g;
const PAYLOAD_SLICE = /[A-Za-z\d+/=]{0,16384}/y;
const PAYLOAD_MARKER = /;base64,DaysheafPayload(\d+)x/g;

// The content of a data URL is set aside, so that the line around it fits in one slice.
async function extractPayloads(markdown, pause) {
  const payloads = [];
  const [startPattern, slicePattern] = [new RegExp(PAYLOAD_START), new RegExp(PAYLOAD_SLICE)];
  let text = '';
  let offset = 0;
  for (let match; (match = startPattern.exec(markdown)); startPattern.lastIndex = offset) {
    text += `${markdown.slice(offset, match.index)};base64,DaysheafPayload${payloads.length}x`;
    slicePattern.lastIndex = startPattern.lastIndex;
    while (slicePattern.exec(markdown)[0]) await pause();
    offset = slicePattern.lastIndex;
    payloads.push(markdown.slice(match.index, offset));
  }
  return { text: text + markdown.slice(offset), payloads };
}

const countLeadingLength = (lines, lineCount) =>
  lines.slice(0, lineCount).reduce((length, line) => length + line.length + 1, 0);

// The last block or list item of a slice can be incomplete, so it starts the next slice. A block
// that fills the slice is cut, and the lines that open a code block or table are repeated.
function planCut(slice, prefixLength, environment) {
  const tokens = [];
  markdownParser.block.parse(slice, markdownParser, environment, tokens);
  const lines = slice.split('\n');
  const isBlockStart = ({ map, level, type }) =>
    map && (level === 0 || (level === 1 && type === 'list_item_open'));
  const lastBlock = tokens.findLast(isBlockStart);
  const length = countLeadingLength(lines, lastBlock?.map[0] ?? 0);
  if (length > prefixLength) return { length, nextPrefix: '' };
  const isOpen = lastBlock?.map[1] >= lines.length - 1;
  if (isOpen && !/^(fence|code_block|table_open)$/.test(lastBlock.type)) {
    return { length: slice.length, nextPrefix: '', dividesBlock: true };
  }
  const isClosedFence = lines.length > 2 && lines.at(-2).trim().startsWith(lastBlock?.markup);
  const lineCount = { fence: isClosedFence ? 0 : 1, table_open: 2 }[lastBlock?.type] ?? 0;
  const nextPrefix = slice.slice(0, countLeadingLength(lines, isOpen ? lineCount : 0));
  return {
    length: slice.length,
    nextPrefix: nextPrefix.length < SLICE_LENGTH / 4 ? nextPrefix : '',
  };
}

async function splitBlocks(text, environment, { pause, omit }) {
  const slices = [];
  let prefix = '';
  let maxLength = SLICE_LENGTH;
  for (let start = 0; start < text.length;) {
    const end = findSliceEnd(text, start, maxLength);
    const slice = prefix + text.slice(start, end);
    if (start === 0 && end === text.length) return [slice];
    // Definitions in the block that is cut off can be incomplete, but only their titles.
    const cut = planCut(slice, prefix.length, environment);
    await pause();
    if (cut.dividesBlock && end < text.length) {
      if (maxLength < MAX_BLOCK_LENGTH) {
        maxLength = MAX_BLOCK_LENGTH;
        continue;
      }
      omit(OMISSIONS.dividedBlock);
    }
    const length = end === text.length ? slice.length : cut.length;
    slices.push(slice.slice(0, length));
    start += length - prefix.length;
    prefix = cut.nextPrefix;
    maxLength = SLICE_LENGTH;
  }
  return slices;
}

function* renderSlices(slices, environment, payloads) {
  for (const slice of slices) {
    const html = markdownParser.render(slice, environment);
    yield html.replace(PAYLOAD_MARKER, (marker, index) => payloads[index] ?? marker);
  }
}

/**
 * Renders Markdown in slices of whole blocks, since markdown-it cannot pause. A first pass finds
 * the boundaries and collects the link definitions of the whole text.
 * @param {string} markdown With LF line endings.
 * @param {import('../../importTypes.js').Pause} pause
 * @param {(explanation: string) => void} [omit] Told of a block that is too long for one slice.
 * @returns {Promise<Iterable<string>>} HTML, each part rendered when it is requested.
 */
export async function renderMarkdown(markdown, pause, omit = () => {}) {
  const { text, payloads } = await extractPayloads(markdown, pause);
  const environment = {};
  const slices = await splitBlocks(text, environment, { pause, omit });
  return renderSlices(slices, environment, payloads);
}
