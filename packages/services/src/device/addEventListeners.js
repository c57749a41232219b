/**
 * Listens to several event types in the capture phase, where no descendant can stop them.
 * @param {EventTarget} target
 * @param {string[]} eventTypes
 * @param {(event: Event) => void} listener
 * @returns {() => void} Removes the listeners.
 */
export function addEventListeners(target, eventTypes, listener) {
  const options = { capture: true };
  for (const type of eventTypes) target.addEventListener(type, listener, options);
  return () => {
    for (const type of eventTypes) target.removeEventListener(type, listener, options);
  };
}
