import { shoppingListCollection } from '@daysheaf/core';
import { selectShoppingLists } from '@daysheaf/store/shopping';
import { Button, ChoiceStrip, Stack, useIsWideLayout } from '@daysheaf/ui';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import NameDialog from '../../../shared/NameDialog.js';

/** Chooses the open list, and creates lists. */
const ListStrip = ({ listId, onOpen }) => {
  const isWide = useIsWideLayout();
  const lists = useSelector(selectShoppingLists);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Stack direction="row" gap="xs">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={isWide}
        contentContainerStyle={styles.content}
      >
        <ChoiceStrip
          label="List"
          options={lists.map(({ id, name }) => ({ value: id, label: name }))}
          value={listId}
          onChange={onOpen}
        />
      </ScrollView>
      <Button variant="plain" label="New list" onPress={() => setIsCreating(true)} />
      {isCreating && (
        <NameDialog
          collection={shoppingListCollection}
          noun="list"
          onCreate={onOpen}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

export default ListStrip;
