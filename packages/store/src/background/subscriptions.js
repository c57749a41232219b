import { addListener } from '@reduxjs/toolkit';

/**
 * Subscribes to the app's returns to the foreground.
 * @param {{appLifecycle: object}} services
 * @param {() => void} onForeground
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToForeground({ appLifecycle }, onForeground) {
  return appLifecycle.subscribe((state) => {
    if (state === 'active') onForeground();
  });
}

/**
 * @param {(() => void)[]} stopFunctions
 * @returns {() => void} Calls each of `stopFunctions`.
 */
export function combineStopFunctions(stopFunctions) {
  return () => stopFunctions.forEach((stop) => stop());
}

/**
 * Calls `onChange` at once, and after each action that changes the result of a selector.
 * @param {((state: object) => unknown)[]} selectors
 * @param {() => void} onChange
 * @returns {Function} A thunk that returns the function which unsubscribes.
 */
export function subscribeToState(selectors, onChange) {
  return (dispatch) => {
    const predicate = (action, state, previousState) =>
      selectors.some((select) => select(state) !== select(previousState));
    const unsubscribe = dispatch(addListener({ predicate, effect: () => onChange() }));
    onChange();
    return unsubscribe;
  };
}

/**
 * @param {(state: object) => boolean} isExpected
 * @param {number} timeoutMs
 * @returns {Function} A thunk that resolves when `isExpected` holds, or else after `timeoutMs`.
 */
export function waitForState(isExpected, timeoutMs) {
  return async (dispatch, getState) => {
    let timer;
    let unsubscribe;
    await new Promise((resolve) => {
      timer = setTimeout(resolve, timeoutMs);
      unsubscribe = dispatch(
        subscribeToState([isExpected], () => isExpected(getState()) && resolve()),
      );
    });
    clearTimeout(timer);
    unsubscribe();
  };
}
