export { createPause } from './createPause.js';
