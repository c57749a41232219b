import { TEXT_STYLES } from '@daysheaf/ui';

/** The largest font scale of the amount and the result, which start at twice the body size. */
export const MAX_FONT_SCALE = 1.4;

/**
 * @param {string} text
 * @returns {object[]} A text style whose font size decreases with the length of `text`.
 */
export function getNumberStyle({ length }) {
  const fontSize = length <= 9 ? 32 : length <= 13 ? 24 : 20;
  return [
    TEXT_STYLES.title,
    { fontSize, lineHeight: fontSize * 1.25, fontVariant: ['tabular-nums'] },
  ];
}
