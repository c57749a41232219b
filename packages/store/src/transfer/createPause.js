import { ServiceError } from '@daysheaf/core';
import { yieldToEventLoop } from '../yieldToEventLoop.js';

const SLICE_MS = 12;

// A browser delays a nested timer by 4 ms, and in a hidden tab by a second or more.
function waitForNextTask() {
  if (!globalThis.MessageChannel) return yieldToEventLoop();
  const { port1, port2 } = new globalThis.MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = resolve;
    port2.postMessage(null);
  }).then(() => port1.close());
}

/**
 * Creates the function that a long loop awaits at every item.
 * @param {{isCancelled?: () => boolean}} [options]
 * @returns {() => Promise<void> | undefined} It yields to the event loop once its time slice is
 *   used, and throws `cancelled` while `isCancelled` holds.
 */
export function createPause({ isCancelled = () => false } = {}) {
  let sliceEndMs = performance.now() + SLICE_MS;

  function throwIfCancelled() {
    if (isCancelled()) throw new ServiceError('cancelled', 'isCancelled returned true.');
  }

  return () => {
    throwIfCancelled();
    if (performance.now() < sliceEndMs) return undefined;
    return waitForNextTask().then(() => {
      sliceEndMs = performance.now() + SLICE_MS;
      throwIfCancelled();
    });
  };
}
