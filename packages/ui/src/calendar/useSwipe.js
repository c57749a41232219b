import { useMemo, useState } from 'react';
import { Animated, PanResponder } from 'react-native';
import { isHorizontalDrag, SETTLE_OPTIONS } from '../gestures.js';

const SWIPE_DISTANCE = 40;

// A mouse drags events instead. Only a browser's events have a `type`.
const isSwipe = ({ nativeEvent }, gesture) =>
  nativeEvent.type !== 'mousemove' && isHorizontalDrag(gesture);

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
