import { selectRecords } from '@daysheaf/store';
import { Dialog, useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useUndoableActions } from './useUndoableActions.js';

/**
 * Asks before deleting `record` with the records that it holds, in one write. `content` has their
 * `collection` name, their `noun` and the `fieldName` that refers to `record`.
 */
const DeleteContainerDialog = ({ collection, noun, content, record, onDelete, onClose }) => {
  const { formatCount } = useFormatter();
  const { deleteWithUndo } = useUndoableActions();
  const contentReferences = useSelector((state) => selectRecords(state, content.collection))
    .filter((item) => item[content.fieldName] === record.id)
    .map(({ id }) => ({ collection: content.collection, id }));

  const deleteContainer = () => {
    onDelete();
    deleteWithUndo(
      [...contentReferences, { collection: collection.name, id: record.id }],
      `Deleted “${record.name}”`,
    );
  };

  return (
    <Dialog
      title={`Delete “${record.name}”?`}
      message={`This deletes the ${noun} and its ${formatCount(contentReferences.length, content.noun)} on all your devices.`}
      actions={[
        { label: 'Keep', onPress: onClose },
        { label: 'Delete', variant: 'destructive', onPress: deleteContainer },
      ]}
      onClose={onClose}
    />
  );
};

export default DeleteContainerDialog;
