import { RADII, SPACING } from '@daysheaf/config';
import { Card, createStylesHook, Stack, Text, Touchable, useFormatter } from '@daysheaf/ui';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import CardButton from '../../shared/CardButton.js';
import { describeTotal } from './amountTexts.js';
import GoalMeter from './GoalMeter.js';

/** Has the height of a `GoalCard` whose `lineCount` is 1. */
export const LoadingGoalCard = () => {
  const styles = useStyles();
  return (
    <Card accessible role="group" aria-label="Loading a goal" aria-busy style={styles.card}>
      <Stack gap="xs" style={styles.content}>
        {['label', 'small', 'small'].map((variant, index) => (
          <Text key={index} variant={variant} style={styles.skeleton}>
            {'\u00a0'}
          </Text>
        ))}
      </Stack>
    </Card>
  );
};

/** A `GoalSummary` that opens its page, with a button that logs. `children` follow the bar. */
const GoalCard = ({ summary, lineCount, children }) => {
  const styles = useStyles();
  const formatter = useFormatter();
  const { openRecordEditor } = useAppNavigation();
  const { id, title, archived } = summary.goal;
  const openGoal = (options) => openRecordEditor({ collection: 'goals', id, ...options });
  // The bar is no child of the button, where a screen reader would skip it.
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Touchable
        aria-label={`Open ${title}`}
        onPress={() => openGoal()}
        style={StyleSheet.absoluteFill}
      />
      <Stack gap="xs" style={styles.content}>
        <Text variant="label" numberOfLines={lineCount}>
          {title}
        </Text>
        <Text variant="small" tone="textMuted" numberOfLines={lineCount}>
          {describeTotal(summary, formatter)}
        </Text>
        <GoalMeter summary={summary} />
        {children}
      </Stack>
      {!archived && (
        <CardButton
          label="Log"
          accessibleName={`Log progress for ${title}`}
          icon="add"
          onPress={() => openGoal({ params: { action: 'log' }, isNested: true })}
        />
      )}
    </Card>
  );
};

const useStyles = createStylesHook((colours) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    padding: SPACING.ms,
  },
  content: { flex: 1, pointerEvents: 'none' },
  skeleton: { borderRadius: RADII.tag, backgroundColor: colours.hoverFill },
}));

export default GoalCard;
