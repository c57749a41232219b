import { SPACING } from '@daysheaf/config';
import { useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { Animated, PanResponder, Platform, Pressable, StyleSheet, View } from 'react-native';
import Touchable from '../buttons/Touchable.js';
import Icon from '../general/Icon.js';
import Text from '../general/Text.js';
import { isHorizontalDrag, SETTLE_OPTIONS } from '../gestures.js';
import { useColours } from '../theme/ThemeProvider.js';

const BUTTON_WIDTH = 80;
const OVERSHOOT_DISTANCE = 40;

const ActionButtons = ({ actions, isLeading, onChoose }) => {
  const colours = useColours();
  const getFill = ({ tone = 'accent' }) => ({ backgroundColor: colours[tone] });
  const direction = { flexDirection: isLeading ? 'row' : 'row-reverse' };
  return (
    <View style={[StyleSheet.absoluteFill, direction, getFill(actions.at(-1))]}>
      {actions.map((action) => (
        <Touchable
          key={action.label}
          aria-label={action.label}
          onPress={() => onChoose(action)}
          style={styles.button}
          activeStyle={getFill(action)}
        >
          <Icon name={action.icon} tone="textOnAccent" />
          <Text variant="captionLabel" tone="textOnAccent" isCentred maxFontSizeMultiplier={1.2}>
            {action.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

/**
 * A swipe to the right runs `leadingAction`. A short one to the left reveals `trailingActions`, and
 * a long one runs the first of them. An action is `{icon, label, tone?, onPress}`. A list reuses
 * rows, so another `contentKey` closes the row at once.
 */
const SwipeRow = ({ contentKey, leadingAction, trailingActions, children }) => {
  const [offset] = useState(() => new Animated.Value(0));
  const [isOpen, setIsOpen] = useState(false);
  const [zone, setZone] = useState(null);
  const resetRow = useEffectEvent(() => {
    if (zone === null) return;
    offset.setValue(0);
    setIsOpen(false);
    setZone(null);
  });
  useLayoutEffect(() => resetRow(), [contentKey]);

  const { panHandlers, closeRow } = useMemo(() => {
    const openOffset = -BUTTON_WIDTH * trailingActions.length;
    const getOffset = ({ dx }) => dx + (isOpen ? openOffset : 0);
    const isPastButtons = (value) => value < openOffset - OVERSHOOT_DISTANCE;
    const settleRow = (toValue) => {
      setIsOpen(toValue !== 0);
      Animated.timing(offset, { ...SETTLE_OPTIONS, toValue }).start(({ finished }) => {
        if (finished && toValue === 0) setZone(null);
      });
    };
    const closeWithAction = (action) => {
      settleRow(0);
      action?.onPress();
    };
    const responder = PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, gesture) => isHorizontalDrag(gesture),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: () => settleRow(0),
      onPanResponderMove(_, gesture) {
        const value = getOffset(gesture);
        offset.setValue(value);
        if (value > 0) setZone('leading');
        else setZone(isPastButtons(value) ? 'firstTrailing' : 'trailing');
      },
      onPanResponderRelease(_, gesture) {
        const value = getOffset(gesture);
        if (value > BUTTON_WIDTH) closeWithAction(leadingAction);
        else if (isPastButtons(value)) closeWithAction(trailingActions[0]);
        else settleRow(gesture.dx < 0 && value < -OVERSHOOT_DISTANCE ? openOffset : 0);
      },
    });
    return { panHandlers: responder.panHandlers, closeRow: closeWithAction };
  }, [offset, isOpen, leadingAction, trailingActions]);

  const actions = {
    leading: [leadingAction],
    trailing: trailingActions,
    firstTrailing: trailingActions.slice(0, 1),
  }[zone];
  return (
    <View style={styles.row} {...panHandlers}>
      {actions && (
        <ActionButtons actions={actions} isLeading={zone === 'leading'} onChoose={closeRow} />
      )}
      <Animated.View style={{ transform: [{ translateX: offset }] }}>
        {children}
        {actions && (
          <Pressable
            role="button"
            aria-label="Hide actions"
            onPress={() => closeRow()}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: Platform.select({
    web: { touchAction: 'pan-y pinch-zoom', userSelect: 'none' },
    default: {},
  }),
  button: { width: BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});

export default SwipeRow;
