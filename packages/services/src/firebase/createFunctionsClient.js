import { httpsCallable } from 'firebase/functions';
import { runRequest } from './runRequest.js';
import { toServiceError } from './toServiceError.js';

/**
 * @typedef {object} FunctionsClient
 * @property {(name: string, data: object, options?: {timeoutMs?: number}) => Promise<object>} call
 *   Invokes a callable. A refusal rejects with the `reason` and `details` that the function gave.
 */

const DEFAULT_TIMEOUT_MS = 30_000;

// When a token refresh fails, the SDK calls without a token, and a network fault would read as
// `unauthenticated`. A revoked session goes on, because the sign-in callables need none.
async function refreshExpiredToken(auth) {
  await auth.authStateReady();
  try {
    await auth.currentUser?.getIdToken();
  } catch (error) {
    if (toServiceError(error).reason !== 'unauthenticated') throw error;
  }
}

// A revoked session's ID token still syncs for up to an hour, so nothing would offer a new sign-in.
// The SDK ends the session if its refresh is refused; any other failure leaves it for the next call.
const dropRevokedSession = (auth) => auth.currentUser?.getIdToken(true).catch(() => {});

/**
 * Creates the adapter for callable Cloud Functions.
 * @param {import('./initializeFirebase.js').Firebase} firebase
 * @returns {FunctionsClient}
 */
export function createFunctionsClient({ auth, functions }) {
  return {
    call: (name, data, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) =>
      runRequest(timeoutMs, async () => {
        await refreshExpiredToken(auth);
        try {
          // The SDK has its own timeout, which defaults to 70 s.
          return (await httpsCallable(functions, name, { timeout: timeoutMs })(data)).data;
        } catch (error) {
          if (toServiceError(error).reason === 'unauthenticated') await dropRevokedSession(auth);
          throw error;
        }
      }),
  };
}
