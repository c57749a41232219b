import { DetailPane, Notice, useIsWideLayout } from '@daysheaf/ui';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAsyncAction } from '../../../shared/useAsyncAction.js';
import MoveNotesSheet from '../MoveNotesSheet.js';
import { useNoteActions } from '../useNoteActions.js';
import NoteActionSheet from './NoteActionSheet.js';
import NoteContent from './NoteContent.js';
import { describeNoteFailure, describeSaveFailure } from './noteTexts.js';
import UnsavedNoteDialog from './UnsavedNoteDialog.js';
import { useEditorImages } from './useEditorImages.js';
import { useNoteExport } from './useNoteExport.js';
import { useNoteLock } from './useNoteLock.js';
import { useNoteSession } from './useNoteSession.js';

/** The open note. Every change is saved as it is made. */
const NoteEditor = ({ record, recordId, params, onCreate, onClose }) => {
  const note = useNoteSession({ id: recordId, folderId: params.folderId });
  const { session, isCreated, key, saveFailure } = note;
  const { deleteNotes } = useNoteActions();
  const { runAction, pendingName, failure, clearFailure } = useAsyncAction();
  const lock = useNoteLock(note, record, runAction);
  const images = useEditorImages({ noteId: recordId, key, requestNoteKey: lock.requestNoteKey });
  const exportAction = useNoteExport(session);
  const isWide = useIsWideLayout();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  const isStored = isCreated && record?.deleted === false;
  const reportCreation = useEffectEvent(onCreate);
  useEffect(() => {
    if (isStored) reportCreation();
  }, [isStored]);

  // The action that waits for the user's decision about unsaved changes.
  const [blockedAction, setBlockedAction] = useState(null);
  if (blockedAction && !saveFailure) setBlockedAction(null);
  const { runAction: runExit } = useAsyncAction();
  const exitWhenSaved = (exit) =>
    runExit('exit', async () => {
      if (await session.save()) exit();
      else setBlockedAction(() => exit);
    });

  const closeAndDelete = () => {
    onClose();
    deleteNotes([record]);
  };

  const actions = [
    key && { icon: 'lock-open-outline', label: 'Lock now', onPress: () => session.lock() },
    isStored && {
      icon: 'ellipsis-horizontal',
      label: 'Note actions',
      onPress: () => setSheetName('actions'),
    },
  ].filter(Boolean);
  const problem = saveFailure
    ? { message: describeSaveFailure(saveFailure), action: isWide && exportAction }
    : failure && {
        message: describeNoteFailure(failure),
        action: { label: 'Dismiss', onPress: clearFailure },
      };

  return (
    <DetailPane
      isExpanded
      isScrollable={false}
      title="Note"
      actions={actions}
      banner={problem && <Notice severity="error" isBanner {...problem} />}
      onClose={() => exitWhenSaved(onClose)}
    >
      <NoteContent
        note={note}
        record={record}
        isPrompting={pendingName === 'view'}
        images={images}
        onView={lock.viewNote}
      />
      {sheetName === 'actions' && (
        <NoteActionSheet
          session={session}
          record={record}
          lock={lock}
          exportAction={exportAction}
          onMove={() => setSheetName('move')}
          onDelete={() => exitWhenSaved(closeAndDelete)}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'move' && <MoveNotesSheet notes={[record]} onClose={closeSheet} />}
      {blockedAction && saveFailure && (
        <UnsavedNoteDialog
          session={session}
          onKeepEditing={() => setBlockedAction(null)}
          onDiscard={blockedAction}
        />
      )}
      {lock.keyDialog}
    </DetailPane>
  );
};

export default NoteEditor;
