import { SPACING } from '@daysheaf/config';
import { View } from 'react-native';
import IconButton from '../buttons/IconButton.js';
import Text from '../general/Text.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

/**
 * The header of a screen.
 * @param {{title: string, subtitle?: string, onBack?: () => void, actions?: object[]}} props
 *   Each action holds the props of an `IconButton`.
 */
const TitleBar = ({ title, subtitle, onBack, actions = [] }) => {
  const styles = useStyles();
  return (
    <View style={[styles.bar, onBack && styles.barWithBack]}>
      {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      <View style={styles.titles}>
        <Text variant="title" headingLevel={1} numberOfLines={subtitle ? 1 : 2}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="small" tone="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  bar: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 3,
    borderBottomColor: colours.headerRule,
    backgroundColor: colours.surface,
  },
  barWithBack: { paddingLeft: SPACING.sm },
  titles: { flex: 1 },
}));

export default TitleBar;
