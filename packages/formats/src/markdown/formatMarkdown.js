import { escapeText, formatDestination, formatInlineNodes } from './formatInlineNodes.js';

const MISSING_IMAGE_TEXT = '[Image not available]';
// Markdown has no empty paragraph.
const EMPTY_BLOCK = '<br>';
const LIST_MARKERS = { bulletList: '-*', taskList: '-*', orderedList: '.)' };

const formatParagraph = ({ content }) => formatInlineNodes(content, '\\\n') || EMPTY_BLOCK;

function formatHeading({ attrs, content }) {
  const text = formatInlineNodes(content, '<br>').replace(/ #(?=#*$)/, ' \\#');
  return `${'#'.repeat(attrs?.level ?? 1)} ${text || EMPTY_BLOCK}`;
}

function formatImage({ attrs: { src, alt, title } = {} }, imageUrls) {
  const url = imageUrls.get(src);
  if (!url) return escapeText(MISSING_IMAGE_TEXT);
  const titlePart = title ? ` "${escapeText(title).replaceAll('"', '\\"')}"` : '';
  return `![${escapeText(alt ?? '')}](${formatDestination(url)}${titlePart})`;
}

function formatItem({ type, attrs, content = [] }, marker, imageUrls) {
  const checkbox = type === 'taskItem' ? `[${attrs?.checked ? 'x' : ' '}] ` : '';
  const blocks = formatBlocks(content, imageUrls);
  // Only a list that starts at 1 can follow a paragraph without an empty line.
  const isTight =
    content.length === 2 &&
    blocks[0] !== EMPTY_BLOCK &&
    content[1].type in LIST_MARKERS &&
    (content[1].attrs?.start ?? 1) === 1;
  const text = blocks.join(isTight ? '\n' : '\n\n');
  return marker + checkbox + text.replace(/\n(?!\n)/g, `\n${' '.repeat(marker.length)}`);
}

function formatList({ type, attrs, content = [] }, imageUrls, usesOtherMarker) {
  const symbol = LIST_MARKERS[type][usesOtherMarker ? 1 : 0];
  const getMarker = (index) =>
    `${type === 'orderedList' ? (attrs?.start ?? 1) + index : ''}${symbol} `;
  return content.map((item, index) => formatItem(item, getMarker(index), imageUrls)).join('\n');
}

function formatQuote({ content = [] }, imageUrls) {
  const lines = formatBlocks(content, imageUrls).join('\n\n').split('\n');
  return lines.map((line) => (line ? `> ${line}` : '>')).join('\n');
}

// A block of a newer version keeps its text.
function formatUnknownBlock(node, imageUrls) {
  if (node.text) return formatParagraph({ content: [node] });
  const hasText = node.content?.some(({ text }) => text);
  return hasText ? formatParagraph(node) : formatBlocks(node.content ?? [], imageUrls);
}

const BLOCK_FORMATTERS = {
  paragraph: formatParagraph,
  heading: formatHeading,
  blockquote: formatQuote,
  bulletList: formatList,
  orderedList: formatList,
  taskList: formatList,
  image: formatImage,
};

function formatBlocks(nodes, imageUrls) {
  let usesOtherMarker = false;
  return nodes.flatMap((node, index) => {
    // Two lists in a row stay apart only if their markers differ.
    usesOtherMarker =
      !usesOtherMarker &&
      LIST_MARKERS[nodes[index - 1]?.type] === LIST_MARKERS[node.type] &&
      node.type in LIST_MARKERS;
    return (BLOCK_FORMATTERS[node.type] ?? formatUnknownBlock)(node, imageUrls, usesOtherMarker);
  });
}

// A JSON string is a YAML scalar.
function formatFrontMatter(title, { createdAt, editedAt, pinned }) {
  const lines = [
    `title: ${JSON.stringify(title)}`,
    Number.isFinite(createdAt) && `created: ${new Date(createdAt).toISOString()}`,
    Number.isFinite(editedAt) && `updated: ${new Date(editedAt).toISOString()}`,
    pinned && 'pinned: true',
  ];
  return ['---', ...lines.filter(Boolean), '---'].join('\n');
}

/**
 * Writes a note as GitHub Flavored Markdown. Text that looks like markup is escaped.
 * @param {object} note
 * @param {string} [note.title] Becomes the first heading.
 * @param {object} note.document Tiptap's JSON.
 * @param {Map<string, string>} [note.imageUrls] By an image node's `src`, the URL to write: a data
 *   URL, or a percent-encoded path relative to the file. Any other image becomes a remark.
 * @param {{createdAt?: number, editedAt?: number, pinned?: boolean}} [note.metadata] Written with
 *   the title as YAML front matter. Times are epoch milliseconds.
 * @returns {string}
 */
export function formatMarkdown({ title = '', document, imageUrls = new Map(), metadata }) {
  const heading = { type: 'heading', content: [{ type: 'text', text: title.trim() }] };
  const nodes = [...(title.trim() ? [heading] : []), ...(document.content ?? [])];
  const blocks = formatBlocks(nodes, imageUrls);
  while (blocks.at(-1) === EMPTY_BLOCK) blocks.pop();
  if (metadata) blocks.unshift(formatFrontMatter(title.trim(), metadata));
  return `${blocks.join('\n\n')}\n`;
}
