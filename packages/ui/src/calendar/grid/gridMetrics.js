import { useWindowDimensions } from 'react-native';

/** The grids follow the font size up to this factor; the agenda follows it fully. */
export const MAX_GRID_FONT_SCALE = 1.5;

/** Below this width in dp, a day's column gets smaller text and shorter labels. */
export const NARROW_DAY_WIDTH = 80;

/**
 * @returns {{scale: number, rowHeight: number, hourHeight: number}} Sizes in dp for the current
 *   font size. A row is the smallest target that WCAG allows.
 */
export function useGridMetrics() {
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_GRID_FONT_SCALE);
  return { scale, rowHeight: Math.round(24 * scale), hourHeight: Math.round(60 * scale) };
}
