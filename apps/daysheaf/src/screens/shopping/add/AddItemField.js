import { LAYOUT, LIMITS, SPACING } from '@daysheaf/config';
import {
  Button,
  ContentColumn,
  FormField,
  GrowingField,
  IconButton,
  RemovableChip,
  Stack,
  useFormatter,
  useIsWideLayout,
} from '@daysheaf/ui';
import { memo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import SuggestionChip from './SuggestionChip.js';
import { useItemEntry } from './useItemEntry.js';

/**
 * Adds an item for each line of its text, and keeps the focus for the next one. The recognised
 * quantity and the suggestions replace `children`, so that no row of the list moves.
 */
const AddItemField = ({ listId, children }) => {
  const isWide = useIsWideLayout();
  const { formatCount } = useFormatter();
  const inputRef = useRef(null);
  const { text, items, error, suggestions, changeText, addItems, keepInName } =
    useItemEntry(listId);
  const qty = items.length === 1 ? items[0].qty : null;
  const hasChoices = items.length > 1 || qty !== null || suggestions.length > 0;
  const focusInput = () => inputRef.current.focus();
  const submitItems = (newItems = items) => {
    addItems(newItems);
    focusInput();
  };

  return (
    <ContentColumn style={styles.column}>
      <FormField error={error}>
        <Stack direction="row" style={styles.fieldRow}>
          <GrowingField
            ref={inputRef}
            label="Add an item"
            placeholder="Add an item"
            enterKeyHint="next"
            value={text}
            // A megabyte takes seconds to lay out. One extra character makes a cut paste an error.
            maxLength={LIMITS.pastedShoppingTextLength + 1}
            isInvalid={Boolean(error)}
            onChangeText={changeText}
            onSubmit={submitItems}
          />
          {items.length === 1 && (
            <IconButton icon="arrow-up" label="Add item" isPrimary onPress={() => submitItems()} />
          )}
        </Stack>
      </FormField>
      <View style={styles.slot}>
        <View style={hasChoices && styles.hidden}>{children}</View>
        {hasChoices && (
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={isWide}
            contentContainerStyle={styles.choices}
          >
            {items.length > 1 && (
              <Button
                label={`Add ${formatCount(items.length, 'item')}`}
                onPress={() => submitItems()}
              />
            )}
            {qty && (
              <RemovableChip
                icon="scale-outline"
                label={qty}
                actionLabel="keep in the name"
                onPress={() => {
                  keepInName();
                  focusInput();
                }}
              />
            )}
            {suggestions.map((suggestion) => (
              <SuggestionChip
                key={suggestion.id}
                suggestion={suggestion}
                onAdd={() => submitItems([{ text: suggestion.text, qty }])}
                onForget={focusInput}
              />
            ))}
          </ScrollView>
        )}
      </View>
    </ContentColumn>
  );
};

const styles = StyleSheet.create({
  column: { padding: SPACING.md, paddingBottom: SPACING.sm },
  fieldRow: { alignItems: 'flex-start' },
  slot: { minHeight: LAYOUT.touchTarget + SPACING.xs, justifyContent: 'center' },
  hidden: { display: 'none' },
  choices: { alignItems: 'center', gap: SPACING.sm },
});

export default memo(AddItemField);
