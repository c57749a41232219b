/** Values of `type` in the messages that tabs send each other. */
export const TAB_MESSAGE = Object.freeze({
  /** The signed-in user or a preference has changed. */
  sessionChanged: 'sessionChanged',
  replicaChanged: 'replicaChanged',
  /** The command queue or the event cache has changed. */
  accountDataChanged: 'accountDataChanged',
  mailCacheChanged: 'mailCacheChanged',
  mailDraftChanged: 'mailDraftChanged',
  /** Asks the leader to refresh the folders that another tab shows. */
  mailRefreshRequested: 'mailRefreshRequested',
  noteImagesChanged: 'noteImagesChanged',
  /** Carries `activeId`, the import that the sender is writing or undoing, or null. */
  importChanged: 'importChanged',
  syncRequested: 'syncRequested',
  syncActivity: 'syncActivity',
});

/**
 * Subscribes to one type of message from other tabs.
 * @param {{tabCoordinator: object}} services
 * @param {string} type A value of `TAB_MESSAGE`.
 * @param {(message: object) => void} onMessage
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToTabMessage({ tabCoordinator }, type, onMessage) {
  return tabCoordinator.subscribe((message) => {
    if (message.type === type) onMessage(message);
  });
}
