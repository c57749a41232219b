/**
 * Coordinates the instances of the app that share one storage.
 * @typedef {object} TabCoordinator
 * @property {(callbacks: {onAcquire: () => void, onLose: () => void}) => () => void} requestLeadership
 *   Competes for leadership until the returned function is called; that call does not invoke
 *   `onLose`. A frozen tab learns of its loss only when it resumes.
 * @property {(message: object) => void} broadcast Sends to every other instance.
 * @property {(onMessage: (message: object) => void) => () => void} subscribe
 */

/**
 * Creates the coordinator for a phone, where the only instance of the app is always the leader.
 * @returns {TabCoordinator}
 */
export function createTabCoordinator() {
  return {
    requestLeadership({ onAcquire }) {
      onAcquire();
      return () => {};
    },
    broadcast() {},
    subscribe: () => () => {},
  };
}
