import { isolateText } from '@daysheaf/core';
import { selectRecord } from '@daysheaf/store';
import { Notice } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useIsAccountLoaded } from '../../../shared/loadingState.js';

function describeMissingList(record) {
  if (!record) return 'No list was found at this link. It may not have synced to this device yet.';
  return record.name
    ? `“${isolateText(record.name)}” was deleted. You can restore it from Trash.`
    : 'The list at this link was deleted and is no longer in Trash.';
}

/** Says why the list with this `id` is not shown. */
const MissingListNotice = ({ id, onDismiss }) => {
  const record = useSelector((state) => selectRecord(state, 'shoppingLists', id));
  if (!useIsAccountLoaded()) return null;
  return (
    <Notice
      isBanner
      severity="warning"
      message={describeMissingList(record)}
      action={{ label: 'Dismiss', onPress: onDismiss }}
    />
  );
};

export default MissingListNotice;
