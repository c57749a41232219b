import { LAYOUT } from '@daysheaf/config';
import { TEXT_STYLES, useIsWideLayout } from '@daysheaf/ui';
import { useWindowDimensions } from 'react-native';

/** The largest font scale of the amount and the result, which start at twice the body size. */
export const MAX_FONT_SCALE = 1.4;

const FONT_SIZES = [32, 24, 20];
const DIGIT_WIDTH_EM = 0.65;
// The margins, padding and buttons beside a number, in dp.
const RESERVED_WIDTH = 160;

/**
 * @param {string} text
 * @returns {object[]} A text style with the largest font size at which `text` fits its column.
 */
export function useNumberStyle(text) {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = useIsWideLayout() ? (width - LAYOUT.sidebarWidth) / 2 : width;
  const textWidthEm = text.length * DIGIT_WIDTH_EM * Math.min(fontScale, MAX_FONT_SCALE);
  const fontSize =
    FONT_SIZES.find((size) => size * textWidthEm <= columnWidth - RESERVED_WIDTH) ??
    FONT_SIZES.at(-1);
  return [
    TEXT_STYLES.title,
    { fontSize, lineHeight: fontSize * 1.25, fontVariant: ['tabular-nums'] },
  ];
}
