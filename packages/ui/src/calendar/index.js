export { default as CalendarBar } from './CalendarBar.js';
export { default as CalendarGrid } from './grid/CalendarGrid.js';
export { default as MonthPicker } from './MonthPicker.js';
export { default as Pager } from './Pager.js';
export { useValueAfterFrame } from './useValueAfterFrame.js';
