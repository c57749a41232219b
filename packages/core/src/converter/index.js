export { CATEGORIES, getCategory } from './categories.js';
export { CHOICE_SCHEMA, chooseUnit, EMPTY_CHOICE, resolveChoice } from './choice.js';
export { convertAmount, formatAmount, readAmount, toggleSign } from './amounts.js';
export { searchUnits } from './searchUnits.js';
