import escapeHtml from 'escape-html';
import { compile } from 'html-to-text';

const NO_BREAK_SPACE = '\u00a0';
const ZERO_WIDTH_SPACE = '\u200b';
const FINAL_BREAK_PATTERN = /<br\s*\/?>(?=\s*<\/(div|p)>)/gi;
const SINGLE_LINE_BREAKS = { leadingLineBreaks: 1, trailingLineBreaks: 1 };

const formatHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['p', 'td', 'th', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      format: 'block',
      options: SINGLE_LINE_BREAKS,
    })),
  ],
});

/** Converts HTML to plain text that keeps its lines and the targets of its links. */
export function convertHtmlToText(html) {
  // A block's final <br> adds no line, but gives an empty block the height of one.
  const text = formatHtml(html.replace(FINAL_BREAK_PATTERN, ZERO_WIDTH_SPACE));
  return text.replaceAll(ZERO_WIDTH_SPACE, '').replaceAll(NO_BREAK_SPACE, ' ').trim();
}

/** Converts plain text to inline HTML that keeps its lines and its indentation. */
export function formatHtmlLines(text) {
  // Outlook ignores `white-space`, so indentation needs no-break spaces.
  return escapeHtml(text)
    .replace(/^ | (?= |$)/gm, '&nbsp;')
    .replace(/\r\n|\r|\n/g, '<br>');
}

/** Converts plain text to a block of HTML. */
export const convertTextToHtml = (text) => `<div>${formatHtmlLines(text)}</div>`;
