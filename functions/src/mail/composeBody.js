import { formatHtmlLines } from '../providers/http/htmlText.js';

const QUOTE_STYLE = 'margin:0 0 0 0.8ex;border-left:1px solid #ccc;padding-left:1ex';

const splitLines = (text) => text.split(/\r\n|\r|\n/);

const createTextSection = (text) => ({
  text: splitLines(text).join('\n'),
  html: `<div dir="auto">${formatHtmlLines(text)}</div>`,
});

function createQuoteSection({ attribution, text }) {
  const heading = createTextSection(attribution);
  const quotedLines = splitLines(text).map((line) => (/^(>|$)/.test(line) ? '>' : '> ') + line);
  const { html } = createTextSection(text);
  return {
    text: [heading.text, ...quotedLines].join('\n'),
    html: `${heading.html}<blockquote type="cite" style="${QUOTE_STYLE}">${html}</blockquote>`,
  };
}

/**
 * Builds the text and HTML alternatives of a message. Only a forward's source contributes markup.
 * @param {import('@daysheaf/core/mail').OutgoingMessage} message
 * @param {{text: string, html: string | null} | null} forwardedBody
 * @returns {{text: string, html: string}}
 */
export function composeBody({ text, quote, source }, forwardedBody) {
  const sections = [createTextSection(text)];
  if (quote) sections.push(createQuoteSection(quote));
  if (forwardedBody) {
    sections.push(
      createTextSection(source.preamble),
      forwardedBody.html ? forwardedBody : createTextSection(forwardedBody.text),
    );
  }
  return {
    text: sections.map((section) => section.text).join('\n\n'),
    html: sections.map((section) => section.html).join('<br>'),
  };
}
