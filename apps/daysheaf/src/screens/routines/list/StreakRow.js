import { RADII, SPACING } from '@daysheaf/config';
import { countStreaks, isRunComplete, shiftDate } from '@daysheaf/core';
import { createStylesHook, Icon, Stack, Text, Touchable, useFormatter } from '@daysheaf/ui';
import { View } from 'react-native';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { useIsAccountLoaded } from '../../../shared/loadingState.js';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

const DayMark = ({ date, isDone, isCurrent }) => {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  return (
    <View style={[styles.mark, isCurrent && styles.currentMark, isDone && styles.doneMark]}>
      {isDone ? (
        <Icon name="checkmark" size={14} tone="textOnAccent" />
      ) : (
        <Text variant="caption" tone="textMuted" maxFontSizeMultiplier={1.2}>
          {formatDate(date, 'weekdayInitial')}
        </Text>
      )}
    </View>
  );
};

/** A routine's last seven days and its streak, which open its history. */
const StreakRow = ({ status: { routine, runs, date } }) => {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const { openRecordEditor } = useAppNavigation();
  const isLoaded = useIsAccountLoaded();
  const streak = isLoaded ? countStreaks(runs, date).current : 0;
  const streakText = streak > 0 ? `${formatNumber(streak)}-day streak` : null;
  const dates = DAY_OFFSETS.map((days) => shiftDate(date, { days }));
  return (
    <Touchable
      aria-label={[`History of ${routine.name}`, streakText].filter(Boolean).join(', ')}
      onPress={() => openRecordEditor({ collection: 'routineHistory', id: routine.id })}
      style={styles.row}
    >
      <View aria-hidden style={styles.marks}>
        {dates.map((markDate) => (
          <DayMark
            key={markDate}
            date={markDate}
            isCurrent={markDate === date}
            isDone={runs.some((run) => run.date === markDate && isRunComplete(run))}
          />
        ))}
      </View>
      <Stack direction="row" gap="xs">
        {streakText && <Icon name="flame" size={16} tone="warning" />}
        <Text variant="small" tone="textMuted">
          {streakText ?? 'History'}
        </Text>
        <Icon name="chevron-forward" size={16} tone="textMuted" />
      </Stack>
    </Touchable>
  );
};

const useStyles = createStylesHook((colours) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  marks: { flexDirection: 'row', gap: 3 },
  mark: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colours.hoverFill,
  },
  currentMark: { borderWidth: 1, borderColor: colours.controlBorder },
  doneMark: { borderWidth: 0, backgroundColor: colours.success },
}));

export default StreakRow;
