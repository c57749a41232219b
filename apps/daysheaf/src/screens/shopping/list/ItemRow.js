import { toggleShoppingEntry } from '@daysheaf/store/shopping';
import { CheckRow } from '@daysheaf/ui';
import { memo } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import ReorderHandle from '../../../shared/ReorderHandle.js';
import { useUndoableActions } from '../../../shared/useUndoableActions.js';

/** A `ShoppingEntry` that can be checked, opened and, while it is unchecked, moved. */
const ItemRow = ({ entry, reorderer, style }) => {
  const { openRecordEditor } = useAppNavigation();
  const { dispatchWithUndo } = useUndoableActions();
  const { id, text, qty, checked } = entry;
  const toggleEntry = () =>
    dispatchWithUndo(toggleShoppingEntry(entry), `${checked ? 'Unchecked' : 'Checked'} “${text}”`);

  // A recycled view reports its layout only if its size changes.
  return (
    <View
      key={id}
      onLayout={({ nativeEvent }) => reorderer.setRowHeight(id, nativeEvent.layout.height)}
      style={style}
    >
      <CheckRow
        title={text}
        isChecked={checked}
        details={qty ? [{ label: qty }] : []}
        onToggle={toggleEntry}
        onOpen={() => openRecordEditor({ collection: 'shoppingItems', id })}
      >
        {!checked && <ReorderHandle rowKey={id} title={text} reorderer={reorderer} />}
      </CheckRow>
    </View>
  );
};

export default memo(ItemRow);
