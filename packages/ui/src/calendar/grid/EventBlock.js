import { RADII, SPACING } from '@daysheaf/config';
import { getOrCompute } from '@daysheaf/core';
import { Pressable, StyleSheet, View } from 'react-native';
import { createStylesHook, useColours } from '../../theme/ThemeProvider.js';
import EventTexts, { countLines } from './EventTexts.js';
import { getEventColours } from './getEventColours.js';

const NARROW_WIDTH = 66;

const tintsByPalette = new Map();

function getTintStyles(colour, palette) {
  const tints = getOrCompute(tintsByPalette, palette, () => new Map());
  return getOrCompute(tints, colour, () => {
    const { fill, text } = getEventColours(colour, palette);
    return StyleSheet.create({
      block: { borderColor: colour, backgroundColor: fill },
      text: { color: text },
    });
  });
}

/**
 * One rectangle of an event. An unanswered invitation is hollow, a declined one is also struck
 * through, and a tentative or unsent one has an icon.
 */
const EventBlock = ({ item, description, scale, isPreview, onOpen }) => {
  const styles = useStyles();
  const { left, top, width, height, occurrence, resizeEdge } = item;
  const { title, label, colour, isMovable } = description;
  const { response } = occurrence;
  const tint = getTintStyles(colour, useColours());
  const isNarrow = width < NARROW_WIDTH * scale;

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isPreview}
      onPress={() => onOpen(occurrence)}
      style={({ pressed }) => [
        styles.block,
        tint.block,
        countLines(height, scale) === 1 && styles.singleLine,
        isNarrow && styles.narrow,
        (response === 'needsAction' || response === 'declined') && styles.hollow,
        isPreview && styles.preview,
        pressed && styles.pressed,
        { left: left + 1, top: top + 1, width: width - 2, height: height - 2 },
      ]}
    >
      {({ hovered }) => (
        <>
          <EventTexts
            item={item}
            title={title}
            scale={scale}
            isNarrow={isNarrow}
            style={tint.text}
          />
          {hovered && isMovable && resizeEdge && (
            <View style={[styles.handle, styles[`${resizeEdge}Handle`]]}>
              <View style={[styles[`${resizeEdge}Grip`], { backgroundColor: colour }]} />
            </View>
          )}
        </>
      )}
    </Pressable>
  );
};

const useStyles = createStylesHook((colours) => ({
  block: {
    position: 'absolute',
    paddingHorizontal: SPACING.xs,
    paddingTop: 3,
    borderLeftWidth: 3,
    borderRadius: RADII.tag,
  },
  singleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingTop: 0,
  },
  narrow: { paddingHorizontal: 1, borderLeftWidth: 2 },
  hollow: { borderWidth: 1, backgroundColor: colours.background },
  preview: { borderWidth: 1, boxShadow: `0 2px 8px ${colours.shadow}` },
  pressed: { opacity: 0.7 },
  handle: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bottomHandle: { left: 0, height: 6, cursor: 'ns-resize' },
  rightHandle: { top: 0, width: 6, cursor: 'ew-resize' },
  bottomGrip: { width: 16, height: 2 },
  rightGrip: { width: 2, height: 12 },
}));

export default EventBlock;
