import { isTag, isText } from 'domhandler';
import { textContent } from 'domutils';
import { parse, serializeOuter } from 'parse5';
import { adapter } from 'parse5-htmlparser2-tree-adapter';
import { MESSAGE_LIMITS } from '../messageLimits.js';
import { getMaxAttributeCount } from './scanHtml.js';

const UNRENDERED_TAGS = new Set(
  'iframe noembed noframes script select style svg template textarea title'.split(' '),
);

// parse5 takes quadratic time in the depth of a document, and copies unclosed formatting elements.
function createBoundedAdapter() {
  let depth = 0;
  let elementCount = 0;
  let attributeLength = 0;
  return {
    ...adapter,
    createElement(tagName, namespace, attributes) {
      elementCount += 1;
      for (const { name, value } of attributes) attributeLength += name.length + value.length;
      if (
        elementCount > MESSAGE_LIMITS.elementCount ||
        attributeLength > MESSAGE_LIMITS.htmlLength
      ) {
        throw new RangeError('html has too many elements or attributes');
      }
      return adapter.createElement(tagName, namespace, attributes);
    },
    onItemPush() {
      depth += 1;
      if (depth > MESSAGE_LIMITS.elementDepth) throw new RangeError('html is nested too deeply');
    },
    onItemPop() {
      depth -= 1;
    },
  };
}

/** Sets the children of `parent`, with their links to it and to each other. */
export function replaceChildren(parent, children) {
  parent.children = children;
  children.forEach((child, index) => {
    child.parent = parent;
    child.prev = children[index - 1] ?? null;
    child.next = children[index + 1] ?? null;
  });
}

function removeUnrenderedNodes(parent, styleSheets) {
  const children = parent.children.filter((node) => {
    if (!isTag(node)) return isText(node);
    if (node.name === 'style') {
      const { media } = node.attribs;
      styleSheets.push(media ? `@media ${media}{${textContent(node)}}` : textContent(node));
    }
    if (UNRENDERED_TAGS.has(node.name)) return false;
    removeUnrenderedNodes(node, styleSheets);
    return true;
  });
  replaceChildren(parent, children);
}

/**
 * Parses HTML as a browser does, so that misnested markup keeps the layout that its sender saw.
 * @param {string} html
 * @returns {{body: import('domhandler').Element, styleSheets: string[]} | null} Null if it has no
 *   body or exceeds a limit on its structure.
 */
export function parseHtml(html) {
  if (getMaxAttributeCount(html) > MESSAGE_LIMITS.attributeCount) return null;
  let document;
  try {
    document = parse(html, { treeAdapter: createBoundedAdapter(), scriptingEnabled: false });
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
  const styleSheets = [];
  removeUnrenderedNodes(document, styleSheets);
  const body = document.children[0].children.find(({ name }) => name === 'body');
  return body ? { body, styleSheets } : null;
}

/** Serialises a node with its descendants. */
export const formatHtml = (node) => serializeOuter(node, { treeAdapter: adapter });
