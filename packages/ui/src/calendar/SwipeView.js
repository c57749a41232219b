import { useMemo, useState } from 'react';
import { Animated, PanResponder, Platform, StyleSheet, View } from 'react-native';

const START_DISTANCE = 20;
const SWIPE_DISTANCE = 40;
const ENTRY_OFFSET = 96;
const SETTLE_OPTIONS = { toValue: 0, duration: 140, useNativeDriver: Platform.OS !== 'web' };

// A mouse drags events instead. Only a browser's events have a `type`.
const isSwipe = ({ nativeEvent }, { dx, dy, numberActiveTouches }) =>
  nativeEvent.type !== 'mousemove' &&
  numberActiveTouches === 1 &&
  Math.abs(dx) > Math.max(START_DISTANCE, 2 * Math.abs(dy));

/** Follows a horizontal swipe, then calls `onSwipe` with 1 for the next page or -1 for the last. */
const SwipeView = ({ onSwipe, children }) => {
  const [offset] = useState(() => new Animated.Value(0));
  const style = useMemo(() => [styles.page, { transform: [{ translateX: offset }] }], [offset]);
  const { panHandlers } = useMemo(() => {
    const settlePage = () => Animated.timing(offset, SETTLE_OPTIONS).start();
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: isSwipe,
      onPanResponderMove: (_, { dx }) => offset.setValue(dx),
      onPanResponderTerminate: settlePage,
      onPanResponderRelease(_, { dx }) {
        if (Math.abs(dx) > SWIPE_DISTANCE) {
          onSwipe(-Math.sign(dx));
          offset.setValue(-Math.sign(dx) * ENTRY_OFFSET);
        }
        settlePage();
      },
    });
  }, [offset, onSwipe]);

  return (
    <View style={styles.viewport} {...panHandlers}>
      <Animated.View style={style}>{children}</Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' }, page: { flex: 1 } });

export default SwipeView;
