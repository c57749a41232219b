import escapeHtml from 'escape-html';
import { isAttribution } from './collapseQuote.js';

/** Starts every block of converted plain text. */
export const PLAIN_TEXT_MARKER = '<pre class="mail-plain';

const ORIGINAL_MESSAGE_PATTERN =
  /^(?:-{3,10} ?Original Message ?-{3,10}|_{20,80})\n\*?\p{L}+ ?:/imu;
const QUOTED_LINES_PATTERN = /((?:^>.*(?:\n|$)){2,5000}|^>[ >].*\n?)/m;

/** Converts plain text to one HTML element. */
export function formatTextBlock(text, className = '') {
  // The HTML parser drops a line break that directly follows the start tag.
  return text && `${PLAIN_TEXT_MARKER} ${className}">\n${escapeHtml(text)}</pre>`;
}

// Separates the attribution at the end of `text`, which its sender can have wrapped once.
function formatTextBeforeQuote(text) {
  const lines = text.trimEnd().split('\n');
  const isWrapped = /^(?:On|Am|Le|El|Op|Il|Em) .*\d{4}/.test(lines.at(-2)) && !lines.at(-3)?.trim();
  const attribution = lines.slice(isWrapped ? -2 : -1).join('\n');
  if (!isAttribution(attribution)) return formatTextBlock(text);
  const index = text.trimEnd().length - attribution.length;
  return (
    formatTextBlock(text.slice(0, index)) + formatTextBlock(text.slice(index), 'mail-attribution')
  );
}

/**
 * Converts plain text to HTML that keeps every character, and marks quotes for `collapseQuote`.
 * @param {string} text With LF line ends.
 * @returns {string}
 */
export function formatPlainText(text) {
  const originalIndex = ORIGINAL_MESSAGE_PATTERN.exec(text)?.index ?? text.length;
  const blocks = text.slice(0, originalIndex).trimEnd().split(QUOTED_LINES_PATTERN);
  const formattedBlocks = blocks.map((block, index) => {
    if (index % 2 === 1) return formatTextBlock(block, 'mail-quoted-lines');
    return index < blocks.length - 1 ? formatTextBeforeQuote(block) : formatTextBlock(block);
  });
  return formattedBlocks.join('') + formatTextBlock(text.slice(originalIndex), 'mail-original');
}
