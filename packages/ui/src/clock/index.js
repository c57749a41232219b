export { default as ClockDigits } from './ClockDigits.js';
export { default as RoundButton } from './RoundButton.js';
