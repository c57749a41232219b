import { LAYOUT, RADII, SPACING } from '@daysheaf/config';
import { TextInput, View } from 'react-native';
import IconButton from '../buttons/IconButton.js';
import Icon from '../general/Icon.js';
import { TEXT_STYLES } from '../general/Text.js';
import { createStylesHook, useColours } from '../theme/ThemeProvider.js';

/** An input for a query. With `onClear`, it has a button that calls it. */
const SearchField = ({ label, onClear, ...inputProps }) => {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColours().textMuted}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={[TEXT_STYLES.body, styles.input]}
        {...inputProps}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} tone="textMuted" />
      </View>
      {onClear && (
        <View style={styles.clearButton}>
          <IconButton icon="close" label="Clear search" onPress={onClear} />
        </View>
      )}
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  container: { justifyContent: 'center' },
  input: {
    minHeight: LAYOUT.touchTarget,
    paddingLeft: 40,
    paddingRight: LAYOUT.touchTarget,
    borderWidth: 1,
    borderColor: colours.controlBorder,
    borderRadius: RADII.card,
    outlineColor: colours.accent,
    backgroundColor: colours.card,
    color: colours.text,
  },
  icon: { position: 'absolute', left: SPACING.ms, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));

export default SearchField;
