import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { useFormatter } from '../../theme/FormatterContext.js';
import { getFontFamily } from '../../theme/ThemeProvider.js';
import { MAX_GRID_FONT_SCALE } from './gridMetrics.js';

const LINE_HEIGHT = 15;
const VERTICAL_INSET = 8;
const UPRIGHT_WIDTH = 34;
const TIME_RANGE_WIDTH = 132;
const INLINE_TIME_WIDTH = 148;
const STICKY_LINE_COUNT = 7;

/** @returns {number} How many lines of text fit into a block of `height`. */
export const countLines = (height, scale) =>
  Math.max(1, Math.floor((height - VERTICAL_INSET) / (LINE_HEIGHT * scale)));

function getIconName({ isPending, response }) {
  if (isPending) return 'cloud-upload-outline';
  return response === 'tentative' ? 'help-circle-outline' : null;
}

/** The title and time of an event, as far as its block has room. In a sliver, the title runs down. */
const EventTexts = ({ item: { width, height, occurrence }, title, scale, isNarrow, style }) => {
  const { formatTime } = useFormatter();
  const { allDay, startMs, endMs, response } = occurrence;
  const lineCount = countLines(height, scale);
  const isMultiline = lineCount > 1;
  const isSideways = isMultiline && width < UPRIGHT_WIDTH * scale;
  const hasTime = !allDay && (isMultiline ? !isNarrow : width >= INLINE_TIME_WIDTH * scale);
  const hasEndTime = isMultiline && width >= TIME_RANGE_WIDTH * scale && endMs > startMs;
  const iconName = getIconName(occurrence);

  const texts = (
    <>
      <Text
        numberOfLines={isMultiline && !isSideways ? lineCount - Number(hasTime) : 1}
        ellipsizeMode={isNarrow && !isMultiline ? 'clip' : 'tail'}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={[
          styles.title,
          style,
          isNarrow && styles.narrow,
          isSideways && [
            styles.sideways,
            { left: (width + LINE_HEIGHT * scale) / 2 - 2, width: height - VERTICAL_INSET },
          ],
          response === 'declined' && styles.declined,
        ]}
      >
        {iconName && <Ionicons aria-hidden name={iconName} size={12} />}
        {iconName ? ` ${title}` : title}
      </Text>
      {hasTime && (
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={[styles.time, style]}
        >
          {hasEndTime ? `${formatTime(startMs)} – ${formatTime(endMs)}` : formatTime(startMs)}
        </Text>
      )}
    </>
  );
  return lineCount >= STICKY_LINE_COUNT && !isSideways ? (
    <View style={styles.sticky}>{texts}</View>
  ) : (
    texts
  );
};

const styles = StyleSheet.create({
  title: {
    flexShrink: 1,
    fontFamily: getFontFamily('semibold'),
    fontSize: 12,
    lineHeight: LINE_HEIGHT,
  },
  narrow: {
    fontSize: 10,
    ...Platform.select({ web: { textOverflow: 'clip', wordWrap: 'normal' } }),
  },
  sideways: {
    position: 'absolute',
    top: 4,
    transformOrigin: 'top left',
    transform: 'rotate(90deg)',
    ...Platform.select({ web: { maxWidth: 'none' } }),
  },
  declined: { fontFamily: getFontFamily('regular'), textDecorationLine: 'line-through' },
  time: {
    flexShrink: 0,
    fontFamily: getFontFamily('regular'),
    fontSize: 11,
    lineHeight: LINE_HEIGHT,
  },
  // Keeps the texts in view when the start of a long event has scrolled away.
  sticky: Platform.select({ web: { position: 'sticky', top: 3 }, default: {} }),
});

export default EventTexts;
