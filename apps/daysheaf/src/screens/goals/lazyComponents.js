export { default as GoalRoute } from './GoalRoute.js';
export { default as GoalsScreen } from './list/GoalsScreen.js';
