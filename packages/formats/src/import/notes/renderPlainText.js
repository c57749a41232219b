import { escapeHtml } from './html/elements.js';
import { markdownParser } from './markdown/markdownParser.js';
import { findSliceEnd } from './sliceText.js';

function renderLine(line) {
  let html = '';
  let offset = 0;
  const links = /[:@]/.test(line) && markdownParser.linkify.match(line);
  for (const { index, lastIndex, url, raw } of links || []) {
    html += `${escapeHtml(line.slice(offset, index))}<a href="${escapeHtml(url)}">${escapeHtml(raw)}</a>`;
    offset = lastIndex;
  }
  return html + escapeHtml(line.slice(offset));
}

/**
 * @param {string} text
 * @yields {string} HTML with a paragraph for each line, and a link for each address.
 */
export function* renderPlainText(text) {
  if (!text) return;
  yield '<div style="white-space:pre-wrap"><p>';
  for (let start = 0, end; start < text.length; start = end) {
    end = findSliceEnd(text, start);
    yield text
      .slice(start, end)
      .split(/\r\n?|\n/)
      .map(renderLine)
      .join('<br></p><p>');
  }
  yield '</p></div>';
}
