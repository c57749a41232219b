import { ServiceError } from '@daysheaf/core';
import { onAuthStateChanged } from 'firebase/auth';

// A tab detects another tab's sign-in by polling IndexedDB every 800 ms.
const SESSION_PROPAGATION_TIMEOUT_MS = 1_500;

function waitForUser(auth, uid) {
  return new Promise((resolve) => {
    const finish = () => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const timer = setTimeout(finish, SESSION_PROPAGATION_TIMEOUT_MS);
    const unsubscribe = onAuthStateChanged(auth, (user) => user?.uid === uid && finish());
  });
}

/**
 * Runs a Firestore request only with the session of `uid`. Rules would answer any other session
 * with `permission-denied`, which is also their answer to an invalid record.
 * @template Result
 * @param {import('firebase/auth').Auth} auth
 * @param {string} uid
 * @param {() => Promise<Result>} sendRequest
 * @returns {Promise<Result>}
 */
export async function runAsUser(auth, uid, sendRequest) {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== uid) await waitForUser(auth, uid);
  const user = auth.currentUser;
  if (user?.uid !== uid) throw new ServiceError('unauthenticated', 'There is no session for uid.');
  try {
    return await sendRequest();
  } catch (error) {
    if (error.code !== 'unauthenticated') throw error;
    // The SDK judges expiry by the device's clock, so it can send an expired token.
    await user.getIdToken(true);
    return sendRequest();
  }
}
