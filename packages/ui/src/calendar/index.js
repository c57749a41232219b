export { default as CalendarBar } from './CalendarBar.js';
export { default as CalendarGrid } from './grid/CalendarGrid.js';
export { default as MonthPicker } from './MonthPicker.js';
export { default as SwipeView } from './SwipeView.js';
