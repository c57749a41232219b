import { getReplica } from '../runtime.js';
import { NoteSession } from './NoteSession.js';

const registriesByReplica = new WeakMap();

function createRegistry(store, { services, runtime }) {
  const { replica } = runtime;
  const sessions = new Map();
  const listeners = new Set();

  // Text that is still unsaved at a sign-out must not reach the next user's account.
  const unsubscribe = store.subscribe(() => {
    if (runtime.replica === replica) return;
    unsubscribe();
    sessions.forEach((session) => session.discardChanges());
  });

  function createSession(options) {
    const onStateChange = (isActive) => {
      if (isActive) sessions.set(options.id, session);
      else sessions.delete(options.id);
      listeners.forEach((listener) => listener());
    };
    const session = new NoteSession({ ...options, store, services, onStateChange });
    return session;
  }

  return {
    getSession: (options) => sessions.get(options.id) ?? createSession(options),
    findUnsavedSession: () =>
      [...sessions.values()].find((session) => {
        const { isOpen, saveFailure } = session.getState();
        return !isOpen && saveFailure;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * Returns the signed-in user's note sessions.
 * @param {object} store The Redux store.
 * @returns {{
 *   getSession: (options: {id: string, folderId?: string}) => NoteSession,
 *   findUnsavedSession: () => NoteSession | undefined,
 *   subscribe: (listener: () => void) => () => void,
 * }} `getSession` returns the note's active session, or else a new one, which has no effect until
 *   it is opened. `findUnsavedSession` returns one that is closed and could not be saved.
 */
export function getNoteSessions(store) {
  const context = store.dispatch((dispatch, getState, extraArgument) => extraArgument);
  const replica = getReplica(context.runtime);
  if (!registriesByReplica.has(replica)) {
    registriesByReplica.set(replica, createRegistry(store, context));
  }
  return registriesByReplica.get(replica);
}
