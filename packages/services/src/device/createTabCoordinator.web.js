import { addEventListeners } from './addEventListeners.js';

const LOCK_NAME = 'daysheaf.leader';
const CHANNEL_NAME = 'daysheaf.tabs';
const ACTIVITY_EVENT_TYPES = ['focus', 'visibilitychange', 'pointerdown', 'keydown'];

function requestLeadership({ onAcquire, onLose }) {
  /** @type {'waiting' | 'stealing' | 'leading'} */
  let state;
  let currentRequest;

  async function requestLock({ steal }) {
    currentRequest?.abort();
    currentRequest = new AbortController();
    const { signal } = currentRequest;
    state = steal ? 'stealing' : 'waiting';
    try {
      // The Web Locks API refuses `steal` together with `signal`.
      await navigator.locks.request(LOCK_NAME, steal ? { steal } : { signal }, async () => {
        if (signal.aborted) return;
        const released = new Promise((resolve) => signal.addEventListener('abort', resolve));
        state = 'leading';
        onAcquire();
        await released;
      });
    } catch (error) {
      if (signal.aborted) return;
      // An AbortError that `signal` did not cause means that another tab stole the lock.
      if (error.name !== 'AbortError') throw error;
      const wasLeading = state === 'leading';
      requestLock({ steal: false });
      if (wasLeading) onLose();
    }
  }

  const isVisible = () => document.visibilityState === 'visible';
  const removeListeners = addEventListeners(window, ACTIVITY_EVENT_TYPES, () => {
    if (state === 'waiting' && isVisible()) requestLock({ steal: true });
  });
  requestLock({ steal: isVisible() });
  return () => {
    removeListeners();
    currentRequest.abort();
  };
}

/**
 * Creates a coordinator whose leader holds a Web Lock. The tab in use steals the lock, so that a
 * frozen tab cannot block sync; the others queue for it and take over when the leader closes.
 * @returns {import('./createTabCoordinator.js').TabCoordinator}
 */
export function createTabCoordinator() {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  return {
    requestLeadership,
    broadcast: (message) => channel.postMessage(message),
    subscribe: (onMessage) =>
      addEventListeners(channel, ['message'], ({ data }) => onMessage(data)),
  };
}
