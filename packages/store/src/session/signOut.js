import { clearUserScope } from '../persistence/openUserScope.js';
import { setDevicePreference } from '../preferences/preferenceThunks.js';
import { readStoredSession, writeStoredSession } from './storedSession.js';
import { closeUserData } from './userData.js';

/** The device preference that is set from an account's deletion until the next sign-in. */
export const DELETION_NOTICE_PREFERENCE = 'wasAccountDeleted';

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
  context.services.fileSystem.removePickedFiles();
  await writeStoredSession(context, null);
}

/**
 * Signs out in every tab and removes the user's data from the device, including unsynced edits.
 * If the app stops halfway, its next start finishes the removal.
 * @param {{deletedUid?: string}} [options] Names an account whose deletion the server confirmed.
 *   Nothing then happens if the device has another user by now.
 * @returns {Function} A thunk.
 */
export function signOut({ deletedUid } = {}) {
  return (dispatch, getState, context) =>
    context.runtime.sessionMutex.runExclusive(async () => {
      const { user } = await readStoredSession(context);
      if (deletedUid && user && user.uid !== deletedUid) return;
      if (user) await writeStoredSession(context, { signedOutUid: user.uid });
      if (deletedUid && user) {
        // Full storage must not prevent the removal.
        await dispatch(setDevicePreference(DELETION_NOTICE_PREFERENCE, true)).catch((error) =>
          context.services.logger.warn('session.noticeFailed', error),
        );
      }
      dispatch(closeUserData({ status: 'signedOut' }));
      await finishSignOut(context);
    });
}
