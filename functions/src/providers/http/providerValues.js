/** Returns `text` as `#RRGGBB`, or null when it is no such colour. */
export function parseColour(text) {
  return /^#[0-9a-f]{6}$/i.test(text) ? text.toUpperCase() : null;
}
