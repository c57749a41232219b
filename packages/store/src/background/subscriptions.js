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
