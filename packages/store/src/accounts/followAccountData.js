import { combineStopFunctions } from '../background/subscriptions.js';
import { releaseHeldCommands } from '../commands/commandThunks.js';
import { subscribeToTabMessage, TAB_MESSAGE } from '../tabMessages.js';

/**
 * Reads the command queue and the events of the months in use from storage.
 * @returns {Function} A thunk that never rejects.
 */
export function reloadAccountData() {
  return (dispatch, getState, { services, runtime }) =>
    runtime.accountStorage
      ?.load()
      .catch((error) => services.logger.error('accounts.loadFailed', error));
}

/**
 * Follows what other tabs store for connected accounts, and ends Undo in the background.
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function followAccountData() {
  return (dispatch, getState, { services }) => {
    const reloadData = () => dispatch(reloadAccountData());
    const releaseCommands = () =>
      dispatch(releaseHeldCommands()).catch((error) =>
        services.logger.warn('command.releaseFailed', error),
      );
    return combineStopFunctions([
      subscribeToTabMessage(services, TAB_MESSAGE.accountDataChanged, reloadData),
      services.appLifecycle.subscribe((state) =>
        state === 'active' ? reloadData() : releaseCommands(),
      ),
    ]);
  };
}
