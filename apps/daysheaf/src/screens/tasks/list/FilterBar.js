import { SPACING } from '@daysheaf/config';
import { ChoiceStrip, ContentColumn, RemovableChip, useIsWideLayout } from '@daysheaf/ui';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PRIORITIES } from '../priorities.js';
import { convertToOption } from '../taskTexts.js';
import { useTaskFilter } from './useTaskFilter.js';

/** The active filters and the choice of a list. Without either, it shows nothing. */
const FilterBar = () => {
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
    <ContentColumn style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={isWide}
        contentContainerStyle={styles.content}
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
          <ChoiceStrip
            label="List"
            options={listChoices.map(convertToOption)}
            value={listId}
            onChange={(value) => changeFilter({ listId: value })}
          />
        )}
      </ScrollView>
    </ContentColumn>
  );
};

const styles = StyleSheet.create({
  bar: { marginTop: -SPACING.xs },
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});

export default memo(FilterBar);
