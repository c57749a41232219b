import { LIMITS } from '@daysheaf/config';
import { getByteCount } from '@daysheaf/core';
import { cleanText } from './texts.js';

// The margin covers the image sources and list numbers that are set later.
const MAX_PART_BYTES = LIMITS.noteBodyBytes - 20_000;
// JSON takes up to 6 bytes for a code unit.
const TEXT_SLICE_LENGTH = 50_000;
const ITEM_TYPES = new Set(['listItem', 'taskItem']);
const EMPTY_PARAGRAPH = { type: 'paragraph' };
const CONTAINER_OVERHEAD_BYTES = JSON.stringify({ content: [EMPTY_PARAGRAPH] }).length;

function measureNode(node) {
  const json = JSON.stringify(node);
  return (/[^\0-\x7F]/.test(json) ? getByteCount(json) : json.length) + 1;
}

function* sliceText(text) {
  for (let start = 0; start < text.length;) {
    const end =
      start +
      TEXT_SLICE_LENGTH +
      (text.codePointAt(start + TEXT_SLICE_LENGTH - 1) > 0xffff ? 1 : 0);
    yield cleanText(text.slice(start, end));
    start = end;
  }
}

// Each level of the document has one open copy in the current part. A full part closes them all,
// and the next one opens them again, so lists and quotes continue.
function createPartWriter() {
  const parts = [];
  let part = null;
  const openNodes = [];

  function append(depth, node) {
    const { node: parent } = openNodes[depth];
    const lacksParagraph = ITEM_TYPES.has(parent.type) && node.type !== 'paragraph';
    if (parent.content.length === 0 && lacksParagraph) parent.content.push(EMPTY_PARAGRAPH);
    parent.content.push(node);
  }

  function copyOpenNodes() {
    for (const [depth, level] of openNodes.entries()) {
      if (level.part === part) continue;
      const { shell, childIndex } = level;
      const start = (shell.attrs?.start ?? 1) + childIndex;
      const isContinuedList = shell.type === 'orderedList' && childIndex > 0;
      level.part = part;
      level.node = {
        ...shell,
        ...(isContinuedList && { attrs: { ...shell.attrs, start } }),
        content: [],
      };
      part.byteCount += measureNode(shell) + CONTAINER_OVERHEAD_BYTES;
      if (depth === 0) part.document = level.node;
      else append(depth - 1, level.node);
    }
  }

  function addLeaf(node) {
    const byteCount = measureNode(node);
    const isImage = node.type === 'image';
    const isFull =
      part?.byteCount + byteCount > MAX_PART_BYTES ||
      (isImage && part?.imageNodes.length === LIMITS.noteImageCount);
    if (!part || isFull) {
      part = { document: null, byteCount: 0, imageNodes: [] };
      parts.push(part);
    }
    copyOpenNodes();
    append(openNodes.length - 1, node);
    part.byteCount += byteCount;
    if (isImage) part.imageNodes.push(node);
  }
  return { parts, openNodes, addLeaf };
}

/**
 * Copies a document into as many as the limits of a note's size and images require.
 * @param {object} document Tiptap JSON.
 * @param {import('../importTypes.js').Pause} pause
 * @returns {Promise<{document: object, imageNodes: object[]}[]>} At least one part. The caller may
 *   change the `attrs` of its image nodes.
 */
export async function splitDocument(document, pause) {
  const { parts, openNodes, addLeaf } = createPartWriter();
  const open = ({ content, ...shell }) => openNodes.push({ shell, content, childIndex: -1 });
  open({ content: [], ...document });
  while (openNodes.length > 0) {
    await pause();
    const level = openNodes.at(-1);
    const node = level.content[(level.childIndex += 1)];
    if (!node) openNodes.pop();
    else if (node.content?.length > 0) open(node);
    else if (node.text === undefined) addLeaf({ ...node });
    else {
      for (const text of sliceText(node.text)) {
        if (text) addLeaf({ ...node, text });
        if (node.text.length > TEXT_SLICE_LENGTH) await pause();
      }
    }
  }
  return parts.length > 0
    ? parts
    : [{ document: { type: 'doc', content: [EMPTY_PARAGRAPH] }, imageNodes: [] }];
}
