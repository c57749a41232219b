import { isolateText } from '@daysheaf/core';
import { formatListText } from '@daysheaf/core/shopping';
import { DEFAULT_SHOPPING_LIST } from '@daysheaf/store/shopping';
import { TitleBar, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { useServices } from '../../../context/ServicesContext.js';
import { useCopyText } from '../../../shared/useCopyText.js';
import { describeOpenCount } from '../useShoppingSummary.js';
import EditListDialog from './EditListDialog.js';

/** The count and the actions of `list`. `openEntries` is null while they load. */
const ShoppingTitleBar = ({ list, openEntries, onDelete }) => {
  const formatter = useFormatter();
  const { textSharing } = useServices();
  const copyText = useCopyText();
  const [editedId, setEditedId] = useState(null);
  const storedId = list === DEFAULT_SHOPPING_LIST ? null : list.id;
  // Another device can delete the list while its dialog is open.
  if (editedId && editedId !== storedId) setEditedId(null);

  const shareList = async () => {
    const text = formatListText(list.name, openEntries);
    if (await textSharing.shareText({ title: list.name, text })) return;
    await copyText(text, 'Copied the list. Paste it into a message.');
  };
  const actions = [
    openEntries?.length > 0 && { icon: 'share-outline', label: 'Share list', onPress: shareList },
    openEntries &&
      storedId && {
        icon: 'create-outline',
        label: 'Edit list',
        onPress: () => setEditedId(list.id),
      },
  ].filter(Boolean);

  return (
    <>
      <TitleBar
        title="Shopping"
        subtitle={
          openEntries &&
          `${isolateText(list.name)} · ${describeOpenCount(openEntries.length, formatter)}`
        }
        actions={actions}
      />
      {editedId && (
        <EditListDialog list={list} onDelete={onDelete} onClose={() => setEditedId(null)} />
      )}
    </>
  );
};

export default ShoppingTitleBar;
