import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/ThemeProvider.js';

/** Lines at the left of each column and between the rows of the parent's area. */
const GridLines = ({ columnCount, columnWidth, rowCount = 1, rowHeight }) => {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.lines]}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={[styles.column, { left: Math.round(index * columnWidth) }]} />
      ))}
      {Array.from({ length: rowCount - 1 }, (_, index) => (
        <View key={index} style={[styles.row, { top: (index + 1) * rowHeight }]} />
      ))}
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  lines: { pointerEvents: 'none' },
  column: { position: 'absolute', width: 1, height: '100%', backgroundColor: colours.border },
  row: { position: 'absolute', width: '100%', height: 1, backgroundColor: colours.border },
}));

export default memo(GridLines);
