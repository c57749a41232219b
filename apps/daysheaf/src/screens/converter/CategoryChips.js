import { SPACING } from '@daysheaf/config';
import { CATEGORIES } from '@daysheaf/core/converter';
import { Chip, Stack, useIsWideLayout } from '@daysheaf/ui';
import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

/** The categories: wrapped in a wide window, otherwise one row that scrolls to the selected one. */
const CategoryChips = ({ categoryId, onChange }) => {
  const isWide = useIsWideLayout();
  const windowWidth = useWindowDimensions().width;
  const scrollRef = useRef(null);
  const centreChip = ({ nativeEvent: { layout } }) =>
    scrollRef.current?.scrollTo({ x: Math.max(0, layout.x + (layout.width - windowWidth) / 2) });

  const chips = (
    <Stack
      role="radiogroup"
      aria-label="Category"
      direction={isWide ? 'wrap' : 'row'}
      style={!isWide && styles.row}
    >
      {CATEGORIES.map(({ id, title }) => (
        // The check mark widens a chip, so selecting one fires its `onLayout`.
        <View key={id} onLayout={(event) => id === categoryId && centreChip(event)}>
          <Chip label={title} isSelected={id === categoryId} onPress={() => onChange(id)} />
        </View>
      ))}
    </Stack>
  );
  if (isWide) return chips;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.md },
  row: { paddingHorizontal: SPACING.md },
});

export default CategoryChips;
