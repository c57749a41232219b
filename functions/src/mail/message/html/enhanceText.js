import { Element, isTag, isText, Text } from 'domhandler';
import { LinkifyIt } from 'linkify-it';
import { replaceChildren } from './htmlTree.js';

const LONG_WORD_PATTERN = /\S{30}/;
const LINK_HINT_PATTERN = /https?:\/\/|www\.|\w@\w/i;
// linkify-it backtracks on long words and on host names with many Punycode labels.
const MAX_WORD_LENGTH = 2_000;
const MAX_PUNYCODE_LABEL_COUNT = 4;
const MAX_SCANNED_LENGTH = 200_000;

const linkify = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

function findLinks(text, budget) {
  if (!LINK_HINT_PATTERN.test(text)) return [];
  return [...text.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
    const isScannable =
      word.length <= Math.min(MAX_WORD_LENGTH, budget.length) &&
      LINK_HINT_PATTERN.test(word) &&
      word.split(/xn--/i).length <= MAX_PUNYCODE_LABEL_COUNT + 1;
    if (!isScannable) return [];
    budget.length -= word.length;
    return (linkify.match(word) ?? []).map((link) => ({
      url: link.url,
      startIndex: index + link.index,
      endIndex: index + link.lastIndex,
    }));
  });
}

function splitAtLinks({ data }, budget) {
  let index = 0;
  const nodes = findLinks(data, budget).flatMap(({ url, startIndex, endIndex }) => {
    const precedingText = new Text(data.slice(index, startIndex));
    index = endIndex;
    const label = new Text(data.slice(startIndex, endIndex));
    return [precedingText, new Element('a', { href: url }, [label])];
  });
  return [...nodes, new Text(data.slice(index))];
}

function enhanceElement(element, budget, isInLink) {
  // Unlike a rule for all text, this leaves the other columns of a table at their natural width.
  if (element.children.some((node) => isText(node) && LONG_WORD_PATTERN.test(node.data))) {
    element.attribs.style = `${element.attribs.style ?? ''};overflow-wrap:anywhere`;
  }
  const children = element.children.flatMap((node) => {
    if (isTag(node)) enhanceElement(node, budget, isInLink || node.name === 'a');
    return isText(node) && !isInLink ? splitAtLinks(node, budget) : node;
  });
  replaceChildren(element, children);
}

/**
 * Turns the web and mail addresses in the text of `body` into links, and lets long words wrap.
 * @param {Element} body
 */
export function enhanceText(body) {
  enhanceElement(body, { length: MAX_SCANNED_LENGTH }, false);
}
