export * from './amountTexts.js';
export { getGoalPace } from './goalPace.js';
export { layOutGoalChart } from './layOutGoalChart.js';
