import { LAYOUT } from '@daysheaf/config';
import { useWindowDimensions } from 'react-native';

/** @returns {boolean} Whether the window has room for a sidebar and a detail pane. */
export const useIsWideLayout = () => useWindowDimensions().width >= LAYOUT.wideBreakpoint;
