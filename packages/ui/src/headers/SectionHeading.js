import { LAYOUT, RADII, SPACING } from '@daysheaf/config';
import { View } from 'react-native';
import Touchable from '../buttons/Touchable.js';
import Text from '../general/Text.js';
import { useFormatter } from '../theme/FormatterContext.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

/**
 * The heading of a list section, with an optional count. It ends with `children`, or with a button
 * whose `label`, `onPress` and optional `accessibleName` are in `action`.
 */
const SectionHeading = ({ title, count, tone = 'text', action, children }) => {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const hasCount = count > 0;
  return (
    <View style={styles.row}>
      <View
        accessible
        role="heading"
        aria-level={2}
        aria-label={hasCount ? `${title}, ${count}` : title}
        style={styles.heading}
      >
        <Text variant="label" tone={tone} style={styles.title}>
          {title}
        </Text>
        {hasCount && (
          <View style={styles.badge}>
            <Text variant="captionLabel" tone="textMuted">
              {formatNumber(count)}
            </Text>
          </View>
        )}
      </View>
      {children}
      {action && (
        <Touchable
          aria-label={action.accessibleName}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="smallLabel" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  row: { minHeight: LAYOUT.touchTarget, flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
  action: {
    maxWidth: '65%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
  },
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.round,
    backgroundColor: colours.hoverFill,
  },
}));

export default SectionHeading;
