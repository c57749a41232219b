import { EMPTY_CALCULATION, pressKey } from '../calculation.js';

const KEY_NAMES = { '±': 'sign', '<': 'backspace', C: 'clear' };

/** Presses each character of `keys` but spaces. `±` is the sign, `<` Backspace and `C` Clear. */
export const pressKeys = (keys, calculation = EMPTY_CALCULATION) =>
  Array.from(keys.replaceAll(' ', ''), (key) => KEY_NAMES[key] ?? key).reduce(
    (current, key) => pressKey(current, key),
    calculation,
  );
