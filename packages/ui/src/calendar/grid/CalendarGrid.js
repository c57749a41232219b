import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useLayoutSize } from '../useLayoutSize.js';
import { GridContext } from './GridContext.js';
import MonthGrid from './MonthGrid.js';
import TimeGrid from './TimeGrid.js';

/**
 * The day, week or month view, filling its parent.
 * @param {{period: object, occurrences: object[], nowMs: number, callbacks: object}} props `period`
 *   comes from `getPeriod`, and `callbacks` is the value of `GridContext`.
 */
const CalendarGrid = ({ callbacks, ...gridProps }) => {
  const [size, handleLayout] = useLayoutSize();
  const Grid = gridProps.period.view === 'month' ? MonthGrid : TimeGrid;
  return (
    <GestureHandlerRootView style={styles.root} onLayout={handleLayout}>
      <GridContext value={callbacks}>{size && <Grid {...gridProps} size={size} />}</GridContext>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

export default CalendarGrid;
