import { LIMITS, SPACING } from '@daysheaf/config';
import { Chip, ContentColumn, IconButton, SearchField, useIsWideLayout } from '@daysheaf/ui';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAccountBadges } from '../useAccountBadges.js';

const FilterChips = ({ view: { accountId, isUnreadOnly }, onChangeView }) => {
  const badges = Object.entries(useAccountBadges());
  return (
    <>
      <Chip
        role="checkbox"
        label="Unread"
        isSelected={isUnreadOnly}
        onPress={() => onChangeView({ isUnreadOnly: !isUnreadOnly })}
      />
      {badges.length > 1 &&
        badges.map(([id, { name }]) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={id === accountId}
            onPress={() => onChangeView({ accountId: id === accountId ? null : id })}
          />
        ))}
    </>
  );
};

/** The search field and the filters. Narrow windows hide the field while `searchText` is null. */
const MailToolbar = ({ view, searchText, onChangeView, onChangeSearchText }) => {
  const isWide = useIsWideLayout();
  const showsField = isWide || searchText !== null;
  const chips = <FilterChips view={view} onChangeView={onChangeView} />;
  return (
    <ContentColumn style={styles.toolbar}>
      {showsField && (
        <View style={styles.field}>
          <SearchField
            label="Search mail"
            value={searchText ?? ''}
            autoFocus={!isWide && searchText === ''}
            maxLength={LIMITS.mailQueryLength}
            onChangeText={onChangeSearchText}
            onClear={searchText || !isWide ? () => onChangeSearchText(null) : undefined}
          />
        </View>
      )}
      {isWide ? (
        <View style={[styles.chips, styles.wrappingChips]}>{chips}</View>
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {!showsField && (
            <IconButton icon="search" label="Search" onPress={() => onChangeSearchText('')} />
          )}
          {chips}
        </ScrollView>
      )}
    </ContentColumn>
  );
};

const styles = StyleSheet.create({
  toolbar: { paddingVertical: SPACING.sm },
  field: { paddingHorizontal: SPACING.md },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  wrappingChips: { flexDirection: 'row', flexWrap: 'wrap' },
});

export default MailToolbar;
