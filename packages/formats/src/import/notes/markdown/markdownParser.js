// This entry has its own linkify-it. Sharing the calendar's would make Metro load it at start-up.
import MarkdownIt from 'markdown-it/browser';
import highlightPlugin from 'markdown-it-mark';
import { escapeHtml, isContentTag } from '../html/elements.js';

// markdown-it drops the blocks that are nested deeper than its `maxNesting` of 100.
const MAX_BLOCK_LEVEL = 60;
const CHECKBOX = /^\[([ xX])\](?:[ \t]+|$)/;
const WIKI_LINK = /(!?)\[\[([^[\]\n]{1,500})\]\]/y;
const FILE_TARGET = /\.(?!md$)[a-z][a-z\d]{1,4}$/i;
const COMMENT_OR_TAG =
  /<!--(?:(?!<!--)[^])*?-->|<\/?([a-z][a-z\d-]*)(?:[\s/](?:[^<>"']|"[^"<]*"|'[^'<]*')*)?>|</gi;
const LANGUAGE_NAME = /^[\w+#.-]*$/;
const SCRIPT_OR_STYLE = /^\s*<(script|style)[\s>][^]*<\/\1>\s*$/i;

// A footnote such as `[^1]: Ibid.` would be read as a link definition, which is not shown.
function parseLiteralLine(state, line) {
  const start = state.bMarks[line] + state.tShift[line];
  if (state.level < MAX_BLOCK_LEVEL && !state.src.startsWith('[^', start)) return false;
  state.line = line + 1;
  state.push('paragraph_open', 'p', 1).map = [line, state.line];
  const content = state.src.slice(start, state.eMarks[line]);
  Object.assign(state.push('inline', '', 0), { content, children: [] });
  state.push('paragraph_close', 'p', -1);
  return true;
}

function renderWikiLink(isEmbed, content) {
  const [target, label] = content.split(/\\?\|/);
  const [path] = target.trim().split('#');
  const isFile = FILE_TARGET.test(path);
  if (isEmbed && isFile) return `<img src="${escapeHtml(path)}">`;
  return `<a href="${isFile ? escapeHtml(path) : 'obsidian:'}">${escapeHtml(label || target)}</a>`;
}

function parseWikiLink(state, isSilent) {
  WIKI_LINK.lastIndex = state.pos;
  const match = WIKI_LINK.exec(state.src);
  const end = WIKI_LINK.lastIndex;
  // `[[1]](https://…)` is an ordinary link.
  if (!match || end > state.posMax || state.src[end] === '(' || isSilent) return false;
  state.push('wiki_link', '', 0).content = renderWikiLink(match[1], match[2]);
  state.pos = end;
  return true;
}

function readCheckboxes({ tokens }) {
  for (const [index, token] of tokens.entries()) {
    const isItem = token.type === 'list_item_open' && tokens[index + 1].type === 'paragraph_open';
    const match = isItem && CHECKBOX.exec(tokens[index + 2].content);
    if (!match) continue;
    token.attrSet('data-checked', String(match[1] !== ' '));
    tokens[index + 2].content = tokens[index + 2].content.slice(match[0].length);
  }
}

// In a note, `List<String>` and `<your name>` are text, and so is a tag that would hide the rest.
function renderHtml(tokens, index) {
  const { content } = tokens[index];
  if (SCRIPT_OR_STYLE.test(content)) return '';
  return content.replace(COMMENT_OR_TAG, (text, tagName) => {
    const isMarkup = tagName ? isContentTag(tagName.toLowerCase()) : text !== '<';
    return isMarkup ? text : escapeHtml(text);
  });
}

const keepSpaces = (html) =>
  /^ | $| {2}|[\t\n]/.test(html) ? `<span style="white-space:pre">${html}</span>` : html;

// The text after an opening fence is kept, unless it only names a language.
function renderFence(tokens, index) {
  const { info, content } = tokens[index];
  const firstLine = LANGUAGE_NAME.test(info.trim()) ? '' : `${info.trim()}\n`;
  return `<pre>${escapeHtml(firstLine + content)}</pre>`;
}

function createParser() {
  const parser = new MarkdownIt({ html: true, linkify: true }).use(highlightPlugin);
  parser.linkify.set({ fuzzyLink: false }).add('//', null).add('ftp:', null);
  // The HTML converter checks addresses, and keeps them as they are written.
  parser.validateLink = () => true;
  parser.normalizeLink = (url) => url;
  parser.block.ruler.before('table', 'literal_line', parseLiteralLine);
  parser.inline.ruler.before('link', 'wiki_link', parseWikiLink);
  parser.core.ruler.after('block', 'checkboxes', readCheckboxes);
  Object.assign(parser.renderer.rules, {
    // A rule ends the line, also between two blocks that hold only inline elements.
    html_block: (tokens, index) => `<hr>${renderHtml(tokens, index)}<hr>`,
    paragraph_open: () => '<p>',
    paragraph_close: () => '</p>',
    fence: renderFence,
    html_inline: renderHtml,
    wiki_link: (tokens, index) => tokens[index].content,
    // Note apps show a single line break as one.
    softbreak: () => '<br>',
    hardbreak: () => '<br>',
    text: (tokens, index) => keepSpaces(escapeHtml(tokens[index].content)),
    code_inline: (tokens, index) => `<code>${keepSpaces(escapeHtml(tokens[index].content))}</code>`,
  });
  return parser;
}

/** Parses GitHub Flavored Markdown with highlights and wiki links. */
export const markdownParser = createParser();
