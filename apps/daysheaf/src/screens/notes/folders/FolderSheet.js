import { SPACING } from '@daysheaf/config';
import { noteFolderCollection } from '@daysheaf/core';
import { reorderNoteFolders, selectNoteCounts, selectNoteFolders } from '@daysheaf/store/notes';
import { BottomSheet, Button, Card, IconButton, ListRow, Stack, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import DeleteContainerDialog from '../../../shared/DeleteContainerDialog.js';
import NameDialog from '../../../shared/NameDialog.js';
import ReorderHandle from '../../../shared/ReorderHandle.js';
import { useListReordering } from '../../../shared/useListReordering.js';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import { getCurrentChoiceProps } from '../getCurrentChoiceProps.js';
import { ALL_NOTES } from './useCurrentFolder.js';

const CONTENT = { collection: 'notes', noun: 'note', fieldName: 'folderId' };

const FolderEditor = ({ folder, onDelete, onClose }) => {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <NameDialog collection={noteFolderCollection} noun="folder" record={folder} onClose={onClose}>
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Delete folder"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteContainerDialog
          collection={noteFolderCollection}
          noun="folder"
          content={CONTENT}
          record={folder}
          onDelete={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </NameDialog>
  );
};

/** Opens, creates, edits and reorders folders. `folderId` is that of the open one, or null. */
const FolderSheet = ({ folderId, onOpen, onClose }) => {
  const dispatch = useReportingDispatch();
  const { formatCount } = useFormatter();
  const folders = useSelector(selectNoteFolders);
  const noteCounts = useSelector(selectNoteCounts);
  const [isCreating, setIsCreating] = useState(false);
  const [editedId, setEditedId] = useState(null);
  const editedFolder = folders.find(({ id }) => id === editedId);
  const { reorderer, getRowProps } = useListReordering({
    items: folders,
    itemLabel: 'Folder',
    gap: SPACING.sm,
    onChange: (items) => dispatch(reorderNoteFolders(items.map(({ id }) => id))),
  });

  const openFolder = (id) => {
    onClose();
    onOpen(id);
  };
  const renderRow = ({ id, name }, accessory) => {
    const countText = formatCount(noteCounts.get(id) ?? 0, 'note');
    return (
      <Card>
        <ListRow
          {...getCurrentChoiceProps(id === folderId)}
          icon={id ? 'folder-outline' : 'documents-outline'}
          title={name}
          description={countText}
          aria-label={`${name}, ${countText}`}
          accessory={accessory}
          onPress={() => openFolder(id)}
        />
      </Card>
    );
  };
  const renderControls = ({ id, name }) => (
    <Stack direction="row" gap="xs">
      <IconButton icon="pencil-outline" label={`Edit ${name}`} onPress={() => setEditedId(id)} />
      {folders.length > 1 && <ReorderHandle rowKey={id} title={name} reorderer={reorderer} />}
    </Stack>
  );

  const footer = (
    <Button variant="plain" icon="add" label="New folder" onPress={() => setIsCreating(true)} />
  );

  return (
    <BottomSheet title="Folders" footer={footer} onClose={onClose}>
      <Stack gap="sm">
        {renderRow(ALL_NOTES)}
        {folders.map((folder) => (
          <View key={folder.id} {...getRowProps(folder.id)}>
            {renderRow(folder, renderControls(folder))}
          </View>
        ))}
      </Stack>
      {isCreating && (
        <NameDialog
          collection={noteFolderCollection}
          noun="folder"
          onCreate={openFolder}
          onClose={() => setIsCreating(false)}
        />
      )}
      {editedFolder && (
        <FolderEditor
          folder={editedFolder}
          onDelete={() => openFolder(editedId === folderId ? null : folderId)}
          onClose={() => setEditedId(null)}
        />
      )}
    </BottomSheet>
  );
};

export default FolderSheet;
