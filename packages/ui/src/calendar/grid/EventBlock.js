import { RADII, SPACING } from '@daysheaf/config';
import { getOrCompute } from '@daysheaf/core';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useFormatter } from '../../theme/FormatterContext.js';
import { createStylesHook, getFontFamily, useColours } from '../../theme/ThemeProvider.js';
import { getEventColours } from './getEventColours.js';
import { MAX_GRID_FONT_SCALE } from './gridMetrics.js';

const LINE_HEIGHT = 15;
const VERTICAL_INSET = 8;
const START_TIME_WIDTH = 66;
const TIME_RANGE_WIDTH = 132;
const INLINE_TIME_WIDTH = 148;
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_GRID_FONT_SCALE };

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

function getIconName({ isPending, response }) {
  if (isPending) return 'cloud-upload-outline';
  return response === 'tentative' ? 'help-circle-outline' : null;
}

/**
 * One rectangle of an event. An unanswered invitation is hollow, a declined one is also struck
 * through, and a tentative or unsent one has an icon. A preview shows its times at any size.
 */
const EventBlock = ({ item, description, scale, isPreview, onOpen }) => {
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const { left, top, width, height, occurrence, resizeEdge } = item;
  const { title, label, colour, isMovable } = description;
  const { allDay, startMs, endMs, response } = occurrence;
  const tint = getTintStyles(colour, useColours());

  const lineCount = Math.max(1, Math.floor((height - VERTICAL_INSET) / (LINE_HEIGHT * scale)));
  const isNarrow = width < START_TIME_WIDTH * scale;
  const hasTime =
    !allDay && width >= (lineCount > 1 ? START_TIME_WIDTH : INLINE_TIME_WIDTH) * scale;
  const hasEndTime = lineCount > 1 && width >= TIME_RANGE_WIDTH * scale && endMs > startMs;
  const iconName = getIconName(occurrence);

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isPreview}
      onPress={() => onOpen(occurrence)}
      style={({ pressed }) => [
        styles.block,
        tint.block,
        lineCount === 1 && styles.singleLine,
        isNarrow && styles.narrow,
        (response === 'needsAction' || response === 'declined') && styles.hollow,
        isPreview && styles.preview,
        pressed && styles.pressed,
        { left: left + 1, top: top + 1, width: width - 2, height: height - 2 },
      ]}
    >
      {({ hovered }) => (
        <>
          <Text
            {...TEXT_PROPS}
            numberOfLines={hasTime && lineCount > 1 ? lineCount - 1 : lineCount}
            ellipsizeMode={isNarrow ? 'clip' : 'tail'}
            style={[
              styles.title,
              tint.text,
              isNarrow && styles.narrowTitle,
              response === 'declined' && styles.declinedTitle,
            ]}
          >
            {iconName && <Ionicons aria-hidden name={iconName} size={12} />}
            {iconName ? ` ${title}` : title}
          </Text>
          {hasTime && (
            <Text {...TEXT_PROPS} numberOfLines={1} style={[styles.time, tint.text]}>
              {hasEndTime ? `${formatTime(startMs)} – ${formatTime(endMs)}` : formatTime(startMs)}
            </Text>
          )}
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
  title: {
    flexShrink: 1,
    fontFamily: getFontFamily('semibold'),
    fontSize: 12,
    lineHeight: LINE_HEIGHT,
  },
  narrowTitle: { fontSize: 10, textOverflow: 'clip' },
  declinedTitle: { fontFamily: getFontFamily('regular'), textDecorationLine: 'line-through' },
  time: {
    flexShrink: 0,
    fontFamily: getFontFamily('regular'),
    fontSize: 11,
    lineHeight: LINE_HEIGHT,
  },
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
