import { isTag, isText } from 'domhandler';
import { textContent } from 'domutils';
import { parse, serializeOuter } from 'parse5';
import { adapter } from 'parse5-htmlparser2-tree-adapter';
import { MESSAGE_LIMITS } from '../messageLimits.js';

const UNRENDERED_TAGS = new Set(
  'iframe noembed noframes script select style svg template textarea title'.split(' '),
);

function createBoundedAdapter() {
  let depth = 0;
  let elementCount = 0;
  return {
    ...adapter,
    onItemPush() {
      depth += 1;
      elementCount += 1;
      if (elementCount > MESSAGE_LIMITS.elementCount) throw new RangeError('html is too large');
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
 * @returns {{body: import('domhandler').Element, styleSheets: string[]}}
 * @throws {RangeError} If it exceeds a limit on its structure, or is a frameset.
 */
export function parseHtml(html) {
  const document = parse(html, { treeAdapter: createBoundedAdapter(), scriptingEnabled: false });
  const styleSheets = [];
  removeUnrenderedNodes(document, styleSheets);
  const body = document.children[0].children.find(({ name }) => name === 'body');
  if (!body) throw new RangeError('html has no body');
  return { body, styleSheets };
}

/** Serialises a node with its descendants. */
export const formatHtml = (node) => serializeOuter(node, { treeAdapter: adapter });
