import { createContext, Script } from 'node:vm';
import { MESSAGE_LIMITS } from '../messageLimits.js';
import { extractText } from './extractText.js';
import { formatPlainText, formatTextBlock } from './formatPlainText.js';
import { parseHtml } from './htmlTree.js';

const CALL_SCRIPT = new Script('callback()');
const context = createContext();

// The HTML and CSS parsers take quadratic time on some inputs, and only a script's timeout
// can interrupt synchronous code.
function callWithTimeout(callback) {
  context.callback = callback;
  try {
    return CALL_SCRIPT.runInContext(context, { timeout: MESSAGE_LIMITS.renderTimeoutMs });
  } finally {
    context.callback = null;
  }
}

/**
 * Renders a message's tree, or only its text if the markup exceeds a limit on size, depth or time.
 * @template Result
 * @param {{html: string, text: string}} content
 * @param {(tree: ReturnType<typeof parseHtml>) => Result} renderTree
 * @returns {Result}
 */
export function renderWithinLimits({ html, text }, renderTree) {
  try {
    return callWithTimeout(() => renderTree(parseHtml(html || formatPlainText(text))));
  } catch {
    return renderTree(parseHtml(formatTextBlock(html ? extractText(html) : text)));
  }
}
