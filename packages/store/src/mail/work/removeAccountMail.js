import { selectCommands } from '../../commands/commandSelectors.js';
import { removeCommands } from '../../commands/commandThunks.js';
import { removeIndexEntries } from '../cache/bodyStorage.js';
import { ACCOUNTS_PREFIX, createDeletions } from '../cache/storageKeys.js';
import { MAIL_COMMAND_FUNCTION } from '../commandEffects.js';
import { selectIsMailRemoved } from '../Mailbox.js';

/**
 * Removes from memory and storage what belongs to accounts that no longer have mail.
 * @param {import('../MailSession.js').MailSession} session
 * @returns {Promise<void>}
 */
export async function removeAccountMail(session) {
  const isRemoved = (accountId) => selectIsMailRemoved(session.getState(), accountId);
  const accountIds = [...session.mailboxes.keys()].filter(isRemoved);
  if (accountIds.length > 0) {
    accountIds.forEach((accountId) => session.mailboxes.delete(accountId));
    const isKept = ([key, value]) => !isRemoved(value.accountId ?? key.split('/')[0]);
    const names = ['folders', 'folderLists', 'failures', 'results', 'bodies'];
    const entries = names.map((name) => [name, new Map([...session.state[name]].filter(isKept))]);
    session.publish(Object.fromEntries(entries));
  }

  const isRemovedCommand = ({ accountId, functionName }) =>
    functionName === MAIL_COMMAND_FUNCTION && isRemoved(accountId);
  if (selectCommands(session.getState()).some(isRemovedCommand)) {
    await session.dispatch(removeCommands(isRemovedCommand));
  }

  const isRemovedKey = (key) => session.isOpen && isRemoved(key.split('/')[1]);
  const keys = (await session.scope.getKeys(ACCOUNTS_PREFIX)).filter(isRemovedKey);
  if (keys.length === 0) return;
  await removeIndexEntries(session.scope, isRemovedKey);
  await session.scope.update([], () => createDeletions(keys));
}
