/**
 * A phone cannot refuse to close an app.
 * @returns {() => void}
 */
export function preventExit() {
  return () => {};
}
