import { useMemo, useState } from 'react';
import { Animated, Easing, PanResponder, Platform } from 'react-native';

const START_DISTANCE = 20;
const SWIPE_DISTANCE = 40;
const SETTLE_OPTIONS = {
  toValue: 0,
  duration: 160,
  easing: Easing.out(Easing.quad),
  useNativeDriver: Platform.OS !== 'web',
};

// A mouse drags events instead. Only a browser's events have a `type`.
const isSwipe = ({ nativeEvent }, { dx, dy, numberActiveTouches }) =>
  nativeEvent.type !== 'mousemove' &&
  numberActiveTouches === 1 &&
  Math.abs(dx) > Math.max(START_DISTANCE, 2 * Math.abs(dy));

/**
 * Follows a horizontal swipe across pages.
 * @param {number} pageWidth
 * @param {(direction: 1 | -1) => void} onStep Must make the adjacent page the current one.
 * @returns {{offset: Animated.Value, panHandlers: object}} `offset` displaces the current page.
 */
export function useSwipe(pageWidth, onStep) {
  const [offset] = useState(() => new Animated.Value(0));
  const { panHandlers } = useMemo(() => {
    const settlePage = () => Animated.timing(offset, SETTLE_OPTIONS).start();
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: isSwipe,
      onPanResponderMove: (_, { dx }) => offset.setValue(dx),
      onPanResponderTerminate: settlePage,
      onPanResponderRelease(_, { dx }) {
        if (Math.abs(dx) > SWIPE_DISTANCE) {
          onStep(-Math.sign(dx));
          offset.setValue(dx - Math.sign(dx) * pageWidth);
        }
        settlePage();
      },
    });
  }, [offset, pageWidth, onStep]);
  return { offset, panHandlers };
}
