import { SPACING } from '@daysheaf/config';
import { Chip, ContentColumn, RemovableChip, Stack, useIsWideLayout } from '@daysheaf/ui';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PRIORITIES } from '../priorities.js';
import { useTaskFilter } from './useTaskFilter.js';

/** The active filters and the choice of a list. Without either, it shows nothing. */
const FilterChips = () => {
  const isWide = useIsWideLayout();
  const { filter, changeFilter, listChoices, hasLists } = useTaskFilter();
  const { listId, tag, priority } = filter;
  const showsLists = hasLists || listId !== null;
  const conditions = [
    tag !== null && { name: 'tag', icon: 'pricetag-outline', label: `#${tag}` },
    priority !== null && { name: 'priority', icon: 'flag', label: PRIORITIES[priority].label },
  ].filter(Boolean);
  if (!showsLists && conditions.length === 0) return null;

  return (
    <ContentColumn>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={isWide}
        contentContainerStyle={styles.chips}
      >
        {conditions.map(({ name, ...chipProps }) => (
          <RemovableChip
            key={name}
            {...chipProps}
            actionLabel="remove filter"
            onPress={() => changeFilter({ [name]: null })}
          />
        ))}
        {showsLists && (
          <Stack role="radiogroup" aria-label="List" direction="row">
            {listChoices.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === listId}
                onPress={() => changeFilter({ listId: id })}
              />
            ))}
          </Stack>
        )}
      </ScrollView>
    </ContentColumn>
  );
};

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});

export default memo(FilterChips);
