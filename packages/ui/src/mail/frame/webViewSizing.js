/** The height in dp of a web view whose content has not been measured. */
export const INITIAL_HEIGHT = 96;

/** A longer message scrolls inside its web view, which bounds the memory of its surface. */
export const MAX_HEIGHT = 16_000;

/**
 * Without JavaScript, a web view reports the size of its content only in scroll events. A snap
 * position below the top makes the page scroll by itself whenever it is taller than the view.
 */
export const SIZING_CSS = `
  html { padding-top: 2px; scroll-snap-type: y mandatory }
  body { min-height: ${INITIAL_HEIGHT}px; scroll-snap-align: start }`;
