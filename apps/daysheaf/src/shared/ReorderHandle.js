import { ChoiceSheet, IconButton } from '@daysheaf/ui';
import { useEffect, useMemo, useState } from 'react';
import { PanResponder, Platform, StyleSheet, View } from 'react-native';

// Less than the distance at which a phone's list starts to scroll.
const DRAG_START_DISTANCE = 4;
const KEY_OFFSETS = { ArrowUp: -1, ArrowDown: 1 };
const MOVES = [
  { icon: 'caret-up', label: 'Move to the top', offset: -Infinity },
  { icon: 'arrow-up', label: 'Move up', offset: -1 },
  { icon: 'arrow-down', label: 'Move down', offset: 1 },
  { icon: 'caret-down', label: 'Move to the bottom', offset: Infinity },
];

function createDragResponder(startDrag) {
  let drag = null;
  let hasDragged = false;
  // `dy` restarts at 0 when the responder is granted.
  let startDistance = 0;
  const endDrag = (distance) => {
    drag?.endDrag(distance);
    drag = null;
    // A browser sends a click after the release.
    setTimeout(() => (hasDragged = false));
  };
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture(event, { dy }) {
      if (!drag) startDistance = dy;
      return Math.abs(dy) > DRAG_START_DISTANCE;
    },
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant() {
      drag = startDrag();
      hasDragged = true;
    },
    onPanResponderMove: (event, { dy }) => drag?.updateDrag(startDistance + dy),
    onPanResponderRelease: (event, { dy }) => endDrag(startDistance + dy),
    onPanResponderTerminate: () => endDrag(0),
  });
  return { panHandlers, hasDragged: () => hasDragged, cancelDrag: () => drag && endDrag(0) };
}

/** Moves a row by a drag, by the arrow keys, or through the choices that a press opens. */
const ReorderHandle = ({ rowKey, title, reorderer }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { panHandlers, hasDragged, cancelDrag } = useMemo(
    () => createDragResponder(() => reorderer.startDrag(rowKey)),
    [reorderer, rowKey],
  );
  useEffect(() => cancelDrag, [cancelDrag]);
  const handleKeyDown = (event) => {
    if (!KEY_OFFSETS[event.key]) return;
    event.preventDefault();
    reorderer.moveRow(rowKey, KEY_OFFSETS[event.key]);
  };

  return (
    <>
      <View {...panHandlers} onKeyDown={handleKeyDown} style={styles.handle}>
        <IconButton
          icon="reorder-three"
          label={`Reorder ${title}`}
          onPress={() => setIsSheetOpen(!hasDragged())}
        />
      </View>
      {isSheetOpen && (
        <ChoiceSheet
          title="Reorder"
          choices={MOVES.map(({ offset, ...choice }) => ({
            ...choice,
            onPress: () => reorderer.moveRow(rowKey, offset),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  handle: Platform.select({ web: { touchAction: 'none' }, default: {} }),
});

export default ReorderHandle;
