import { getNoteSessions } from '@daysheaf/store/notes';
import { OverlaysHiddenContext } from '@daysheaf/ui';
import { useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { useAppLock } from '../../../context/AppLockContext.js';

/**
 * Keeps a note's session open while the component is mounted.
 * @param {{id: string, folderId?: string}} options Only their first values count.
 * @returns {object} `session`, with the properties of its `NoteSessionState`.
 */
export function useNoteSession(options) {
  const store = useStore();
  const [session] = useState(() => getNoteSessions(store).getSession(options));
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const isAppLocked = useAppLock().isLocked;
  const isCovered = useContext(OverlaysHiddenContext);

  useEffect(() => {
    session.open();
    return () => void session.close();
  }, [session]);

  useEffect(() => {
    if (isAppLocked) session.lock();
    else if (isCovered) session.save();
  }, [session, isAppLocked, isCovered, state.key]);

  return { session, ...state };
}
