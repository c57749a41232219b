import { LOOPBACK_HOST } from '../../dev/ports.js';
import { isBackendUrl } from './backendConnection.js';

// Firestore loads this image after a lost connection; the page's Content Security Policy blocks it.
const BLOCKED_PROBE_PATTERN = /www\.google\.com\/images\/cleardot\.gif.*Content Security Policy/;
// Playwright's clock tries to run in every frame, also in that of a message.
const BLOCKED_CLOCK_PATTERN = /^Blocked script execution in .* frame is sandboxed/;

/** Chromium itself logs every refused request and error status, also those that the app handles. */
function isBackendFailureLog(message) {
  return (
    message.text().startsWith('Failed to load resource') && isBackendUrl(message.location().url)
  );
}

function isExternalUrl(url) {
  const { protocol, hostname } = new URL(url);
  return protocol.startsWith('http') && ![LOOPBACK_HOST, 'localhost'].includes(hostname);
}

/**
 * Reports uncaught exceptions, console errors and non-loopback requests of a browser context.
 * @param {import('@playwright/test').BrowserContext} context
 * @param {(description: string) => void} onProblem
 */
export function collectPageProblems(context, onProblem) {
  context.on('weberror', (webError) => {
    const { stack, message } = webError.error();
    onProblem(`Uncaught exception: ${stack || message}`);
  });
  context.on('console', (message) => {
    if (message.type() !== 'error' || isBackendFailureLog(message)) return;
    if (
      [BLOCKED_PROBE_PATTERN, BLOCKED_CLOCK_PATTERN].some((pattern) => pattern.test(message.text()))
    )
      return;
    onProblem(`Console error: ${message.text()} (${message.location().url})`);
  });
  // The browser resolves no host but loopback, so every request to another one fails.
  context.on('requestfailed', (request) => {
    if (isExternalUrl(request.url()) && request.failure().errorText !== 'csp') {
      onProblem(`Non-loopback request: ${request.url()}`);
    }
  });
}
