import { SPACING } from '@daysheaf/config';
import { GrowingField, Text, useFormatter } from '@daysheaf/ui';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

/** The title field of the open note, and the time of its last edit. */
const NoteHeading = ({ session, record, onSubmit }) => {
  const { formatInstant } = useFormatter();
  const title = useSyncExternalStore(session.subscribe, session.getTitle);
  return (
    <View style={styles.heading}>
      <Text variant="caption" tone="textMuted">
        {record?.editedAt ? `Edited: ${formatInstant(record.editedAt)}` : 'Saves as you type'}
      </Text>
      <GrowingField
        isHeading
        label="Title"
        placeholder="Title"
        enterKeyHint="next"
        autoFocus={!record}
        value={title}
        onChangeText={(text) => session.changeTitle(text.replace(/\n/g, ' '))}
        onSubmit={onSubmit}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.md, paddingTop: SPACING.ms },
});

export default NoteHeading;
