import { clearUserScope } from '../persistence/openUserScope.js';
import { readStoredSession, writeStoredSession } from './storedSession.js';
import { closeUserData } from './userData.js';

/**
 * Removes the data and credentials of a user who signed out, if any are left. The caller holds
 * `sessionMutex`.
 * @param {{services: object, runtime: object}} context
 * @returns {Promise<void>}
 */
export async function finishSignOut(context) {
  const { signedOutUid } = await readStoredSession(context);
  if (!signedOutUid) return;
  await clearUserScope(context.services, signedOutUid);
  await context.services.auth.signOut();
  context.services.fileSystem.removeSharedFile();
  await writeStoredSession(context, null);
}

/**
 * Signs out in every tab and removes the user's data from the device, including unsynced edits.
 * If the app stops halfway, its next start finishes the removal.
 * @returns {Function} A thunk.
 */
export function signOut() {
  return (dispatch, getState, context) =>
    context.runtime.sessionMutex.runExclusive(async () => {
      const { user } = await readStoredSession(context);
      if (user) await writeStoredSession(context, { signedOutUid: user.uid });
      dispatch(closeUserData({ status: 'signedOut' }));
      await finishSignOut(context);
    });
}
