/**
 * A page has no control over the browser's tab previews.
 * @returns {import('./createScreenProtection.js').ScreenProtection}
 */
export function createScreenProtection() {
  return { enable: () => () => {} };
}
