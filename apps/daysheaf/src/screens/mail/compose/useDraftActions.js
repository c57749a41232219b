import { MAIL } from '@daysheaf/config';
import { selectSyncStatus } from '@daysheaf/store';
import {
  addAttachments,
  closeDraft,
  removeAttachment,
  saveDraft,
  sendDraft,
  updateDraft,
  withdrawMessage,
} from '@daysheaf/store/mail';
import { showToast } from '@daysheaf/ui';
import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../../context/ServicesContext.js';
import { describeFailure } from '../../../shared/describeFailure.js';
import { useAsyncAction } from '../../../shared/useAsyncAction.js';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import { useCompose } from './useCompose.js';
import { useDiscardDraft } from './useDiscardDraft.js';

const selectIsOffline = (state) => selectSyncStatus(state).state === 'offline';

/**
 * @param {string} id The draft's.
 * @param {() => void} onClose
 * @returns {object} The editor's actions, the `pendingName` of the one that is running, and the
 *   `failure` of the last one or of storing the edits.
 */
export function useDraftActions(id, onClose) {
  const dispatch = useDispatch();
  const dispatchReporting = useReportingDispatch();
  const { fileSystem } = useServices();
  const { openDraft } = useCompose();
  const discardWithUndo = useDiscardDraft();
  const isOffline = useSelector(selectIsOffline);
  const { runAction, pendingName, failure, clearFailure } = useAsyncAction();
  const [saveFailure, setSaveFailure] = useState(null);

  // While an action waits for storage, another record can replace this one in the pane.
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);
  const closeEditor = () => isMountedRef.current && onClose();

  const trackSave = (thunk) =>
    dispatch(thunk).then(
      () => setSaveFailure(null),
      (error) =>
        setSaveFailure({
          message: describeFailure(error),
          action: { label: 'Try again', onPress: () => trackSave(saveDraft(id)) },
        }),
    );

  const undoSend = async () => (await dispatchReporting(withdrawMessage(id))) && openDraft(id);

  return {
    pendingName,
    failure: failure ?? saveFailure,
    clearFailure,
    changeFields: (changes) => trackSave(updateDraft(id, changes)),
    // A browser does not always report a cancelled picker, so the action starts after the choice.
    attachFiles: () =>
      dispatchReporting(() =>
        fileSystem.pickAttachments((files) =>
          runAction('attach', () => dispatch(addAttachments(id, files))),
        ),
      ),
    removeFile: (file) => runAction('remove', () => dispatch(removeAttachment(id, file))),
    sendAndClose: () =>
      runAction('send', async () => {
        await dispatch(sendDraft(id));
        closeEditor();
        showToast({
          message: isOffline ? 'Your message will be sent when you’re online' : 'Sending…',
          durationMs: MAIL.undoSendMs,
          action: { label: 'Undo', onPress: undoSend },
        });
      }),
    discardAndClose: () =>
      runAction('discard', async () => {
        await discardWithUndo(id);
        closeEditor();
      }),
    saveAndClose: () =>
      runAction('close', async () => {
        const isKept = await dispatch(closeDraft(id));
        closeEditor();
        if (isKept) showToast({ message: 'Saved to Drafts' });
      }),
  };
}
