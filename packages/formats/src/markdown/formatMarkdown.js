import { gfmToMarkdown } from 'mdast-util-gfm';
import { toMarkdown } from 'mdast-util-to-markdown';
import { convertInlineNodes } from './convertInlineNodes.js';

const MISSING_IMAGE_TEXT = '[Image not available]';

const createParagraph = (children) => ({ type: 'paragraph', children });

const convertBlocks = ({ content = [] }, imageUrls) =>
  content.flatMap((node) => (BLOCK_CONVERTERS[node.type] ?? convertUnknownBlock)(node, imageUrls));

function convertParagraph({ content }) {
  const children = convertInlineNodes(content);
  return children.length > 0 ? createParagraph(children) : [];
}

// A block of a newer version keeps its text.
function convertUnknownBlock(node, imageUrls) {
  if (node.text) return convertParagraph({ content: [node] });
  const hasText = node.content?.some(({ text }) => text);
  return hasText ? convertParagraph(node) : convertBlocks(node, imageUrls);
}

function convertListItem(node, imageUrls) {
  const children = convertBlocks(node, imageUrls);
  const checked = node.type === 'taskItem' ? Boolean(node.attrs?.checked) : null;
  const spread = children.slice(1).some(({ type, start }) => type !== 'list' || start !== 1);
  return { type: 'listItem', checked, spread, children };
}

const convertList = (node, imageUrls) => ({
  type: 'list',
  ordered: node.type === 'orderedList',
  start: node.attrs?.start ?? 1,
  spread: false,
  children: convertBlocks(node, imageUrls),
});

function convertImage({ attrs: { src, alt, title } = {} }, imageUrls) {
  const url = imageUrls.get(src);
  return createParagraph([
    url ? { type: 'image', url, alt, title } : { type: 'text', value: MISSING_IMAGE_TEXT },
  ]);
}

const BLOCK_CONVERTERS = {
  paragraph: convertParagraph,
  heading: ({ attrs, content }) => ({
    type: 'heading',
    depth: attrs?.level ?? 1,
    children: convertInlineNodes(content),
  }),
  blockquote: (node, imageUrls) => ({
    type: 'blockquote',
    children: convertBlocks(node, imageUrls),
  }),
  bulletList: convertList,
  orderedList: convertList,
  taskList: convertList,
  listItem: convertListItem,
  taskItem: convertListItem,
  image: convertImage,
};

/**
 * Writes a note as GitHub Flavored Markdown. Text that looks like markup is escaped.
 * @param {object} note
 * @param {string} [note.title] Becomes the first heading.
 * @param {object} note.document Tiptap's JSON.
 * @param {Map<string, string>} [note.imageUrls] By an image node's `src`, the URL to write. Any
 *   other image becomes a remark.
 * @returns {string}
 */
export function formatMarkdown({ title = '', document, imageUrls = new Map() }) {
  const heading = { type: 'heading', content: [{ type: 'text', text: title.trim() }] };
  const content = [...(title.trim() ? [heading] : []), ...(document.content ?? [])];
  return toMarkdown(
    { type: 'root', children: convertBlocks({ content }, imageUrls) },
    { bullet: '-', extensions: [gfmToMarkdown()] },
  );
}
