import { selectHasCurrentRecords } from '@daysheaf/store';
import { selectShoppingEntries } from '@daysheaf/store/shopping';
import { StatusMessage } from '@daysheaf/ui';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useIsFirstSyncRunning } from '../../../shared/loadingState.js';
import AddItemField from '../add/AddItemField.js';
import ItemList from './ItemList.js';
import ListStrip from './ListStrip.js';
import MissingListNotice from './MissingListNotice.js';
import ShoppingTitleBar from './ShoppingTitleBar.js';
import { useOpenList } from './useOpenList.js';

const ShoppingScreen = () => {
  const { list, missingId, openList } = useOpenList();
  const entries = useSelector((state) => selectShoppingEntries(state, list.id));
  const hasItems = useSelector((state) => selectHasCurrentRecords(state, 'shoppingItems'));
  const isEmpty = entries.entriesByKey.size === 0;
  const isLoaded = !(useIsFirstSyncRunning() && isEmpty) && hasItems;
  const listStrip = useMemo(
    () => <ListStrip listId={list.id} onOpen={openList} />,
    [list.id, openList],
  );

  const renderContent = () => {
    if (!isLoaded) return <StatusMessage />;
    if (!isEmpty) return <ItemList listId={list.id} {...entries} />;
    return (
      <StatusMessage
        icon="cart-outline"
        title="This list is empty"
        description="Type an item above, such as “2 kg potatoes”, or paste a whole list."
      />
    );
  };

  return (
    <>
      <ShoppingTitleBar
        list={list}
        openEntries={isLoaded ? entries.openEntries : null}
        onDelete={() => openList()}
      />
      {missingId && <MissingListNotice id={missingId} onDismiss={() => openList()} />}
      <AddItemField listId={list.id}>{listStrip}</AddItemField>
      {renderContent()}
    </>
  );
};

export default ShoppingScreen;
