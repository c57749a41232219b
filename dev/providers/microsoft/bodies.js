import escapeHtml from 'escape-html';
import { compile } from 'html-to-text';

const SEPARATOR = `<div>${'_'.repeat(80)}</div>`;
const convertToText = compile({ wordwrap: false });

/** Formats the block that Teams appends to the body of an online meeting. */
export const formatMeetingBlock = (joinUrl) =>
  `${SEPARATOR}<div class="me-email-text"><div>Microsoft Teams</div><a href="${escapeHtml(joinUrl)}">Join the meeting now</a></div>${SEPARATOR}`;

export const hasMeetingLink = ({ content }, joinUrl) => content.includes(escapeHtml(joinUrl));

/** Converts an itemBody to the HTML document that Exchange stores, with `appendix` at its end. */
export function createHtmlBody({ contentType = 'text', content = '' } = {}, appendix = '') {
  const html = /html/i.test(contentType)
    ? content
    : escapeHtml(content).replaceAll('\n', '<br>\r\n');
  const bodyHtml = (/<body[^>]*>(.*)<\/body>/is.exec(html)?.[1] ?? html) + appendix;
  const head =
    '<meta http-equiv="Content-Type" content="text/html; charset=utf-8"><style>p{margin:0}</style>';
  return {
    contentType: 'html',
    content:
      bodyHtml && `<html>\r\n<head>${head}</head>\r\n<body>${bodyHtml}</body>\r\n</html>\r\n`,
  };
}

/** Returns the text of an HTML body without its meeting block. */
export const readNotes = ({ content }) =>
  convertToText(content)
    .replace(/_{80}.*_{80}/s, '')
    .trim();
