import { RADII, SPACING } from '@daysheaf/config';
import { forgetSuggestion } from '@daysheaf/store/shopping';
import { createStylesHook, Icon, Text, Touchable } from '@daysheaf/ui';
import { View } from 'react-native';
import { useUndoableActions } from '../../../shared/useUndoableActions.js';

/** An earlier item, with a button that adds it and one that stops suggesting it. */
const SuggestionChip = ({ suggestion, onAdd, onForget }) => {
  const styles = useStyles();
  const { dispatchWithUndo } = useUndoableActions();
  const { text } = suggestion;
  const forgetItem = () => {
    dispatchWithUndo(forgetSuggestion(suggestion), `Removed “${text}” from the suggestions`);
    onForget();
  };
  return (
    <View style={styles.chip}>
      <Touchable aria-label={`Add ${text}`} onPress={onAdd} style={[styles.part, styles.name]}>
        <Text variant="small" numberOfLines={1}>
          {text}
        </Text>
      </Touchable>
      <Touchable
        aria-label={`Stop suggesting ${text}`}
        onPress={forgetItem}
        style={[styles.part, styles.forget]}
      >
        <Icon name="close" size={16} tone="textMuted" />
      </Touchable>
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  chip: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADII.chip,
    backgroundColor: colours.card,
  },
  part: { justifyContent: 'center', borderRadius: RADII.chip },
  name: { maxWidth: 220, paddingLeft: SPACING.ms },
  forget: { alignItems: 'center' },
}));

export default SuggestionChip;
