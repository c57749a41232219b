import { RADII } from '@daysheaf/config';
import { memo, useContext } from 'react';
import { Text } from 'react-native';
import { useFormatter } from '../../theme/FormatterContext.js';
import { createStylesHook, getFontFamily } from '../../theme/ThemeProvider.js';
import EventBlock from './EventBlock.js';
import { GridContext } from './GridContext.js';
import { MAX_GRID_FONT_SCALE, NARROW_DAY_WIDTH, useGridMetrics } from './gridMetrics.js';

/** The events and overflow controls of a grid. Keys are indexes, so periods reuse the elements. */
const GridItems = ({ items }) => {
  const styles = useStyles();
  const { scale } = useGridMetrics();
  const { formatDate } = useFormatter();
  const { describeOccurrence, onOpen, onOpenOverflow } = useContext(GridContext);

  return items.map((item, index) => {
    const { left, top, width, height, day, occurrence, hiddenOccurrences } = item;
    if (occurrence) {
      const description = describeOccurrence(occurrence);
      return <EventBlock key={index} {...{ item, description, scale, onOpen }} />;
    }
    const countText = `+${hiddenOccurrences.length}`;
    return (
      <Text
        key={index}
        role="button"
        numberOfLines={1}
        aria-label={`${countText} more, ${formatDate(day.date, 'long')}`}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        onPress={() => onOpenOverflow(item)}
        style={[
          styles.overflow,
          { left: left + 1, top: top + 1, width: width - 2, height: height - 2 },
        ]}
      >
        {width < NARROW_DAY_WIDTH * scale ? countText : `${countText} more`}
      </Text>
    );
  });
};

const useStyles = createStylesHook((colours) => ({
  overflow: {
    position: 'absolute',
    paddingVertical: 3,
    borderRadius: RADII.tag,
    fontFamily: getFontFamily('semibold'),
    fontSize: 10,
    lineHeight: 16,
    textAlign: 'center',
    color: colours.textMuted,
    backgroundColor: colours.hoverFill,
  },
}));

export default memo(GridItems);
