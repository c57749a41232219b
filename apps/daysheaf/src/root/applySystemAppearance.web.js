/**
 * Makes scroll bars, focus rings and the page canvas follow the app's appearance.
 * @param {{scheme: string}} appearance
 */
export function applySystemAppearance({ scheme }) {
  document.documentElement.style.colorScheme = scheme;
}
