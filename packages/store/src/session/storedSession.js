import { TAB_MESSAGE } from '../tabMessages.js';

const SESSION_KEY = 'session';

/**
 * @param {{runtime: object}} context
 * @returns {Promise<{user?: object, signedOutUid?: string}>} `signedOutUid` is present while a
 *   sign-out has not finished removing that user's data.
 */
export async function readStoredSession({ runtime }) {
  const [value] = await runtime.deviceScope.getMany([SESSION_KEY]);
  return JSON.parse(value) ?? {};
}

/**
 * Stores the session and tells other tabs.
 * @param {{services: object, runtime: object}} context
 * @param {{user?: object, signedOutUid?: string} | null} session Null deletes it.
 * @returns {Promise<void>}
 */
export async function writeStoredSession({ services, runtime }, session) {
  await runtime.deviceScope.update([], () => ({
    [SESSION_KEY]: session && JSON.stringify(session),
  }));
  services.tabCoordinator.broadcast({ type: TAB_MESSAGE.sessionChanged });
}
