import { lockNote, removeNoteLock, unlockNoteImages } from '@daysheaf/store/notes';
import { OverlaysHiddenContext, showToast } from '@daysheaf/ui';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../../context/ServicesContext.js';
import { useNoteKeyRequest } from '../../../shared/useNoteKeyRequest.js';
import { useScreenProtection } from '../../../shared/useScreenProtection.js';
import { getLockedTitle } from './noteTexts.js';

/**
 * The lock of the open note. One that is locked when it opens asks for its key at once.
 * @param {object} note The result of `useNoteSession`.
 * @param {object | undefined} record
 * @param {(name: string, action: () => Promise<void>) => Promise<void>} runAction
 * @returns {object} `viewNote`, `addLock` and `removeLock`, with the result of `useNoteKeyRequest`.
 */
export function useNoteLock({ session, key: openKey }, record, runAction) {
  const { requestNoteKey, keyDialog } = useNoteKeyRequest();
  const { fileSystem } = useServices();
  useScreenProtection(openKey !== null);

  // A phone keeps the last shared file, which can hold this note's clear text.
  const isLocked = record?.locked;
  useEffect(() => {
    if (!isLocked) return undefined;
    fileSystem.removeSharedFile();
    return () => fileSystem.removeSharedFile();
  }, [fileSystem, isLocked, openKey]);

  const requestKey = (verb) =>
    requestNoteKey({
      keyId: record.keyId ?? undefined,
      promptMessage: `${verb} “${getLockedTitle(session)}”`,
    });

  const viewNote = () =>
    runAction('view', async () => {
      const key = await requestKey('View');
      if (key) await session.unlock(key);
    });

  const addLock = () =>
    runAction('lock', async () => {
      const key = await requestNoteKey({ promptMessage: 'Lock this note' });
      if (key) await session.dispatchWhenSaved(lockNote(record.id, key));
    });

  const removeLock = () =>
    runAction('removeLock', async () => {
      const key = openKey ?? (await requestKey('Remove the lock of'));
      if (!key) return;
      await session.dispatchWhenSaved(async (dispatch) => {
        await dispatch(unlockNoteImages(session.getRecord(), key));
        await dispatch(removeNoteLock(record.id, key));
      });
      showToast({ message: 'Lock removed' });
    });

  // Behind the app's own lock or a ringing alarm, the prompt waits.
  const isCovered = useContext(OverlaysHiddenContext);
  const needsPromptRef = useRef(record?.locked);
  const promptOnce = useEffectEvent(() => {
    if (needsPromptRef.current && record.locked) viewNote();
    needsPromptRef.current = false;
  });
  useEffect(() => {
    if (!isCovered) promptOnce();
  }, [isCovered]);

  return { viewNote, addLock, removeLock, requestNoteKey, keyDialog };
}
