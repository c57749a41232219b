import { RADII, SPACING } from '@daysheaf/config';
import { useContext, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Text from '../../general/Text.js';
import { useFormatter } from '../../theme/FormatterContext.js';
import { createStylesHook, useColours } from '../../theme/ThemeProvider.js';
import EventBlock from './EventBlock.js';
import { GridContext } from './GridContext.js';
import GridItems from './GridItems.js';
import { useGridMetrics } from './gridMetrics.js';
import { useGridDrag } from './useGridDrag.js';

const DragPreview = ({ draft: { occurrence, times }, items, geometry, layoutItems }) => {
  const styles = useStyles();
  const colours = useColours();
  const { formatTime } = useFormatter();
  const { scale, rowHeight } = useGridMetrics();
  const { describeOccurrence } = useContext(GridContext);
  const description = occurrence
    ? describeOccurrence(occurrence)
    : { title: 'New event', colour: colours.accent };
  const previewItems = layoutItems([times], geometry);

  // The times stand above the block, where neither a finger nor a narrow column hides them.
  const renderTimes = ({ left, top, width, height }) => (
    <Text
      variant="captionLabel"
      tone="textOnAccent"
      style={[
        styles.times,
        { top: top < rowHeight ? top + height : top - rowHeight },
        left < geometry.width / 2 ? { left } : { right: geometry.width - left - width },
      ]}
    >
      {`${formatTime(times.startMs)} – ${formatTime(times.endMs)}`}
    </Text>
  );

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.preview]}>
      {items
        .filter((item) => occurrence && item.occurrence?.key === occurrence.key)
        .map(({ left, top, width, height }, index) => (
          <View key={index} style={[styles.origin, { left, top, width, height }]} />
        ))}
      {previewItems.map((item, index) => (
        <EventBlock key={index} item={item} description={description} scale={scale} isPreview />
      ))}
      {!times.allDay && previewItems.length > 0 && renderTimes(previewItems[0])}
    </View>
  );
};

/**
 * An area that shows `occurrences` and lets the user drag them. `layoutItems` and `getDragTimes`
 * are the functions of core for `geometry`. `children` lie beneath the events.
 */
const EventSurface = ({
  label,
  occurrences,
  geometry,
  height,
  layoutItems,
  getDragTimes,
  scrollTowards,
  onTap,
  children,
}) => {
  const styles = useStyles();
  const items = useMemo(
    () => layoutItems(occurrences, geometry),
    [layoutItems, occurrences, geometry],
  );
  const getTimes = (drag) => getDragTimes(drag, geometry);
  const { elementRef, gesture, draft, handleBackdropPress } = useGridDrag({
    items,
    getTimes,
    onTap,
    scrollTowards,
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y pinch-zoom">
      <View
        ref={elementRef}
        role="group"
        aria-label={label}
        collapsable={false}
        style={{ width: geometry.width, height }}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleBackdropPress}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        {children}
        <GridItems items={items} />
        {draft && <DragPreview {...{ draft, items, geometry, layoutItems }} />}
      </View>
    </GestureDetector>
  );
};

const useStyles = createStylesHook((colours) => ({
  backdrop: { cursor: 'auto', outlineStyle: 'solid', outlineWidth: 0 },
  preview: { pointerEvents: 'none' },
  origin: { position: 'absolute', opacity: 0.6, backgroundColor: colours.background },
  times: {
    position: 'absolute',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.tag,
    backgroundColor: colours.accent,
  },
}));

export default EventSurface;
