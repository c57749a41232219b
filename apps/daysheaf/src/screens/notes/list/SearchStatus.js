import { SPACING } from '@daysheaf/config';
import { ContentColumn, Text, useFormatter } from '@daysheaf/ui';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

/** Says how many of `notes` the result of `useNoteSearch` has, and what it could not search. */
const SearchStatus = ({ notes, search: { notes: matches, isIndexing, unreadableCount } }) => {
  const { formatCount, formatNumber } = useFormatter();
  const hasLockedNote = useMemo(() => notes.some(({ locked }) => locked), [notes]);
  const sentences = [
    `${formatNumber(matches.length)} found${isIndexing ? ' so far. Still reading your notes…' : '.'}`,
    hasLockedNote && 'Locked notes are searched by title only.',
    unreadableCount > 0 && `The text of ${formatCount(unreadableCount, 'note')} couldn’t be read.`,
  ];
  return (
    <ContentColumn style={styles.line}>
      <Text role="status" variant="small" tone="textMuted">
        {sentences.filter(Boolean).join(' ')}
      </Text>
    </ContentColumn>
  );
};

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});

export default SearchStatus;
