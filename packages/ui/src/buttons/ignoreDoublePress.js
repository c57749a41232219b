const DOUBLE_PRESS_MS = 300;

let lastPressMs = -Infinity;

/**
 * Wraps the handler of a control that removes its row, after which the second press of a double
 * press would act on the next row.
 * @param {() => void} onPress
 * @returns {(event?: object) => void}
 */
export function ignoreDoublePress(onPress) {
  // Only browsers count clicks in `detail`. It is 0 for a key.
  return ({ timeStamp, detail = 2 } = {}) => {
    const isRepeated = detail > 1 && timeStamp - lastPressMs < DOUBLE_PRESS_MS;
    lastPressMs = timeStamp;
    if (!isRepeated) onPress();
  };
}
