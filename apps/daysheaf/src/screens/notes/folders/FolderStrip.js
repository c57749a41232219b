import { SPACING } from '@daysheaf/config';
import { selectNoteFolders } from '@daysheaf/store/notes';
import { ChoiceStrip, ContentColumn, useIsWideLayout } from '@daysheaf/ui';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ALL_NOTES } from './useCurrentFolder.js';

/** Switches between the folders. It shows nothing while there are none. */
const FolderStrip = ({ folderId, onOpen }) => {
  const isWide = useIsWideLayout();
  const folders = useSelector(selectNoteFolders);
  if (folders.length === 0) return null;
  const options = [ALL_NOTES, ...folders].map(({ id, name }) => ({ value: id, label: name }));
  return (
    <ContentColumn style={styles.strip}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={isWide}
        contentContainerStyle={styles.content}
      >
        <ChoiceStrip label="Folder" options={options} value={folderId} onChange={onOpen} />
      </ScrollView>
    </ContentColumn>
  );
};

const styles = StyleSheet.create({
  strip: { marginTop: -SPACING.sm, paddingBottom: SPACING.xs },
  content: { flexGrow: 1, paddingHorizontal: SPACING.md },
});

export default memo(FolderStrip);
