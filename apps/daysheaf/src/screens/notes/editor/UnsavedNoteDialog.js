import { Dialog } from '@daysheaf/ui';
import { describeNoteFailure } from './noteTexts.js';
import { useNoteExport } from './useNoteExport.js';

/** Asks what becomes of the changes that `session` could not save. */
const UnsavedNoteDialog = ({ session, onKeepEditing, onDiscard }) => {
  const exportAction = useNoteExport(session);
  const discardChanges = async () => {
    await session.discardChanges();
    onDiscard?.();
  };
  return (
    <Dialog
      title="This note isn’t saved"
      message={describeNoteFailure(session.getState().saveFailure)}
      actions={[
        { label: 'Keep editing', onPress: onKeepEditing },
        ...(exportAction ? [exportAction] : []),
        { label: 'Discard changes', variant: 'destructive', onPress: discardChanges },
      ]}
      onClose={onKeepEditing}
    />
  );
};

export default UnsavedNoteDialog;
