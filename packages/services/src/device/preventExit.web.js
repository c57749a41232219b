import { addEventListeners } from './addEventListeners.js';

/**
 * Makes the browser ask before it closes or reloads the tab.
 * @returns {() => void} Ends this.
 */
export function preventExit() {
  return addEventListeners(window, ['beforeunload'], (event) => event.preventDefault());
}
