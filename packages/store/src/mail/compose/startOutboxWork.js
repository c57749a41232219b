import { subscribeToState } from '../../background/subscriptions.js';
import { selectCommands } from '../../commands/commandSelectors.js';
import { removeCommands } from '../../commands/commandThunks.js';
import { mailSent } from './mailSent.js';

/**
 * Settles the messages that the server has sent.
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function startOutboxWork() {
  return (dispatch, getState) =>
    dispatch(
      subscribeToState([selectCommands], async () => {
        for (const { id, accountId, functionName, status } of selectCommands(getState())) {
          if (functionName !== 'sendMail' || status !== 'answered') continue;
          await dispatch(removeCommands((command) => command.id === id));
          dispatch(mailSent({ accountId }));
        }
      }),
    );
}
