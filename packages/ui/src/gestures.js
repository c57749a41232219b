import { Easing, Platform } from 'react-native';

const START_DISTANCE = 20;

/** The `Animated.timing` options with which a released element returns to rest. */
export const SETTLE_OPTIONS = {
  toValue: 0,
  duration: 160,
  easing: Easing.out(Easing.quad),
  useNativeDriver: Platform.OS !== 'web',
};

/** @type {(gesture: import('react-native').PanResponderGestureState) => boolean} */
export const isHorizontalDrag = ({ dx, dy, numberActiveTouches }) =>
  numberActiveTouches === 1 && Math.abs(dx) > Math.max(START_DISTANCE, 2 * Math.abs(dy));
