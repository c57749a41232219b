import { isPurgedRecord, noteFolderCollection } from '@daysheaf/core';
import { Button, StatusMessage, TitleBar } from '@daysheaf/ui';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { useIsAccountLoaded } from '../../../shared/loadingState.js';

const UNKNOWN_MESSAGE = {
  icon: 'search-outline',
  title: 'No folder found at this link',
  description: 'It may belong to another account, or it hasn’t synced to this device yet.',
};

/** Replaces the list at a link to a `folder` that is deleted or, if undefined, unknown. */
const UnavailableFolder = ({ folder, onShowAll }) => {
  const { openTool } = useAppNavigation();
  const isLoading = !useIsAccountLoaded() && !folder;
  const isInTrash = folder && !isPurgedRecord(noteFolderCollection, folder);
  const deletedMessage = {
    icon: 'trash-outline',
    title: 'This folder was deleted',
    description: isInTrash ? 'You can restore it with its notes.' : 'It is no longer in Trash.',
  };
  return (
    <>
      <TitleBar title="Notes" />
      {isLoading ? (
        <StatusMessage />
      ) : (
        <StatusMessage {...(folder ? deletedMessage : UNKNOWN_MESSAGE)}>
          <Button label="Show all notes" onPress={onShowAll} />
          {isInTrash && (
            <Button variant="secondary" label="Open Trash" onPress={() => openTool('trash')} />
          )}
        </StatusMessage>
      )}
    </>
  );
};

export default UnavailableFolder;
