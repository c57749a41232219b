import { LIMITS, SPACING } from '@daysheaf/config';
import { ContentColumn, createStylesHook, IconButton, Text, useFormatter } from '@daysheaf/ui';
import { View } from 'react-native';
import { pickActions } from '../actions/createMessageActions.js';

/** The actions for the selected messages. It is below the list, so that no row moves. */
const SelectionBar = ({ selectedCount, listedCount, actions, onSelectAll, onClear }) => {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const limit = LIMITS.mailSelectionCount;
  const selectAllLabel = listedCount > limit ? `Select the newest ${limit}` : 'Select all';
  return (
    <View role="toolbar" aria-label="Selection" style={styles.bar}>
      <ContentColumn direction="wrap" style={styles.content}>
        <IconButton icon="close" label="Clear selection" onPress={onClear} />
        <Text role="status" variant="smallLabel" style={styles.count}>
          {formatNumber(selectedCount)} selected
        </Text>
        <IconButton icon="checkmark-done" label={selectAllLabel} onPress={onSelectAll} />
        {pickActions(actions, ['file', 'delete', 'more']).map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </ContentColumn>
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  bar: { backgroundColor: colours.accentFill },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  count: { flexGrow: 1 },
}));

export default SelectionBar;
