import { Element, isTag, isText, Text } from 'domhandler';
import { textContent } from 'domutils';
import { formatHtml, replaceChildren } from './htmlTree.js';
import { extractText } from './extractText.js';

const MAX_ATTRIBUTION_LENGTH = 300;
const REPLY_SUBJECT = /^(?:\[[^\]]*\] ?)*(?:re|aw|sv|antw|odp|res|r|ynt|回复|答复) ?[:：]/i;
const FORWARD_SUBJECT = /^(?:\[[^\]]*\] ?)*\[?(?:fwd?|wg|tr|rv|enc|vb|vs|i|pd|doorst|转发) ?[:：]/i;
const FORWARD_MARKER = /-- ?Forwarded message|Begin forwarded message/i;
const INLINE_ANSWER_HINT = /\b(?:in-?line|below|in (?:red|blue|green|bold|caps))\b/i;
const QUOTE_CLASS = /yahoo_quoted|protonmail_quote|mail-quoted-lines/;
const SIGNATURE_CLASS = /gmail_signature|moz-signature/;
const ORIGINAL_HEADER_ID = /divRplyFwdMsg|mail-editor-reference-message|OLK_SRC_BODY_SECTION/;
const ORIGINAL_HEADER_STYLE = /border-top: ?solid #(?:e1e1e1|b5c4df) 1/i;
const WRAPPER_TAGS = ['div', 'span', 'font'];

/** Whether `text` reads like "On 3 March, Ana wrote:". */
export function isAttribution(text) {
  return (
    text.length <= MAX_ATTRIBUTION_LENGTH &&
    /[:：]$/.test(text) &&
    /\d{4}.*\d[:.]\d\d|@[^\s@]*>|\b(?:wrote|writes|schrieb|schreef|scritto)\b|écrit|escribió/s.test(
      text,
    )
  );
}

function getElementKind({ name, attribs: { id = '', class: className = '', style = '', type } }) {
  if (name === 'img') return 'content';
  if (name === 'blockquote' && (type === 'cite' || /gmail_quote/.test(className))) return 'quote';
  if (QUOTE_CLASS.test(className)) return 'quote';
  if (SIGNATURE_CLASS.test(className)) return 'signature';
  // Outlook does not enclose the original message: it is whatever follows a block of its headers.
  const isOriginalHeader =
    ORIGINAL_HEADER_ID.test(id) ||
    ORIGINAL_HEADER_STYLE.test(style) ||
    className.includes('mail-original');
  return isOriginalHeader ? 'originalHeader' : null;
}

function getTextKind({ data }) {
  if (!data.trim()) return null;
  return /^-- ?\n/.test(data.trimStart()) ? 'signature' : 'content';
}

// Lists the visible pieces of a message in reading order, without entering quotes.
function listSegments(parent, segments = []) {
  for (const node of parent.children) {
    const kind = isText(node) ? getTextKind(node) : isTag(node) && getElementKind(node);
    if (kind) segments.push({ node, kind });
    else if (isTag(node)) listSegments(node, segments);
  }
  return segments;
}

function listAncestors(node) {
  const ancestors = [];
  for (let ancestor = node; ancestor; ancestor = ancestor.parent) ancestors.push(ancestor);
  return ancestors;
}

const isVisible = (node) => listSegments({ children: [node] }).length > 0 || node.name === 'hr';

function findPreviousVisible(node) {
  let previous = node.prev;
  while (previous && !isVisible(previous)) previous = previous.prev;
  return previous;
}

// Extends a quote backwards over its wrappers, and over its attribution or rule.
function findStartNode(quoteNode) {
  let node = quoteNode;
  while (!findPreviousVisible(node) && WRAPPER_TAGS.includes(node.parent.name)) node = node.parent;
  const previous = findPreviousVisible(node);
  if (!previous) return node;
  if (previous.name === 'hr' || /mail-attribution/.test(previous.attribs?.class)) return previous;
  const text = extractText(formatHtml(previous));
  const isWholeLine = isTag(previous) || !previous.prev || previous.prev.name === 'br';
  return isWholeLine && !text.includes('\n') && isAttribution(text) ? previous : node;
}

function findTrailingQuote(segments, subject) {
  const headerIndex = segments.findIndex(({ kind }) => kind === 'originalHeader');
  // Only the subject tells Outlook's replies from its forwards.
  if (headerIndex >= 0) return REPLY_SUBJECT.test(subject) ? segments.slice(headerIndex) : [];
  const lastContentIndex = segments.findLastIndex(({ kind }) => kind === 'content');
  return segments.slice(lastContentIndex + 1).filter(({ kind }) => kind === 'quote');
}

/**
 * Moves the quote that ends a reply into a `<details>`. A forward, a quote that an answer follows
 * and a message with nothing but a quote stay as they are.
 * @param {Element} body
 * @param {string} subject
 */
export function collapseQuote(body, subject) {
  if (FORWARD_SUBJECT.test(subject)) return;
  const segments = listSegments(body);
  const quote = findTrailingQuote(segments, subject);
  if (quote.length === 0) return;

  const startNode = findStartNode(quote[0].node);
  const ownSegments = segments
    .slice(0, segments.indexOf(quote[0]))
    .filter(({ node, kind }) => kind !== 'quote' && !listAncestors(node).includes(startNode));
  const ownText = ownSegments.map(({ node }) => textContent(node)).join(' ');
  const quoteStart = textContent(quote[0].node).trimStart().slice(0, 40);
  if (ownSegments.length === 0 || FORWARD_MARKER.test(`${ownText} ${quoteStart}`)) return;
  // Answers that are typed into an Outlook or Yahoo quote have no markup of their own.
  const isEditable = quote[0].kind === 'originalHeader' || quote[0].node.name === 'div';
  if (isEditable && INLINE_ANSWER_HINT.test(ownText)) return;

  const { parent } = startNode;
  const siblings = parent.children;
  const endNode = listAncestors(quote.at(-1).node).find((node) => node.parent === parent);
  const startIndex = siblings.indexOf(startNode);
  const endIndex = endNode ? siblings.indexOf(endNode) + 1 : siblings.length;
  const details = new Element('details', { class: 'mail-quote' });
  const summary = new Element('summary', {}, [new Text('Quoted text')]);
  replaceChildren(details, [summary, ...siblings.slice(startIndex, endIndex)]);
  replaceChildren(parent, [...siblings.slice(0, startIndex), details, ...siblings.slice(endIndex)]);
}
