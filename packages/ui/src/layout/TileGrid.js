import { SPACING } from '@daysheaf/config';
import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const CELL_PADDING = SPACING.xs;

/** Wraps `children` in equal columns of at least `minTileWidth`, which grows with the font size. */
const TileGrid = ({ minTileWidth, children, ...viewProps }) => {
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = minTileWidth * Math.max(fontScale, 1) + 2 * CELL_PADDING;
  const cellStyle = [styles.cell, { flexBasis }];
  return (
    <View style={styles.grid} {...viewProps}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[cellStyle, styles.filledCell]}>
          {child}
        </View>
      ))}
      {/* Cells without height complete the last row, so that its tiles do not stretch. */}
      {Array.from({ length: Math.floor(width / flexBasis) }, (_, index) => (
        <View key={index} style={cellStyle} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { flexGrow: 1, flexShrink: 1, paddingHorizontal: CELL_PADDING },
  filledCell: { paddingVertical: CELL_PADDING },
});

export default TileGrid;
