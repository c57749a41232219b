import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { GridContext } from './GridContext.js';
import MonthGrid from './MonthGrid.js';
import TimeGrid from './TimeGrid.js';

/**
 * The day, week or month view, as a page of a `Pager`.
 * @param {{period: object, occurrences: object[], nowMs: number, size: object, callbacks: object}}
 *   props `period` comes from `getPeriod`, and `callbacks` is the value of `GridContext`.
 */
const CalendarGrid = ({ callbacks, ...gridProps }) => (
  <GestureHandlerRootView>
    <GridContext value={callbacks}>
      {gridProps.period.view === 'month' ? (
        <MonthGrid {...gridProps} />
      ) : (
        <TimeGrid {...gridProps} />
      )}
    </GridContext>
  </GestureHandlerRootView>
);

export default CalendarGrid;
