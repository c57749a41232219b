import { RADII, SPACING } from '@daysheaf/config';
import { isolateText } from '@daysheaf/core';
import { addTimerMinute, pauseTimer, resumeTimer } from '@daysheaf/core/timer';
import { hasTimerEnded } from '@daysheaf/core/timerState';
import { selectClock } from '@daysheaf/store';
import {
  Button,
  Card,
  createStylesHook,
  Icon,
  IconButton,
  ignoreDoublePress,
  Stack,
  Text,
  Touchable,
} from '@daysheaf/ui';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import TimerReadout from './TimerReadout.js';
import { formatLength, getTimerTitle } from './timerTexts.js';
import { useTimerActions } from './useTimerActions.js';

const TimerCard = ({ timer, onRename }) => {
  const styles = useStyles();
  const { deleteTimer, restartTimer, stopTimers, updateTimer } = useTimerActions();
  const hasEnded = useSelector((state) => hasTimerEnded(timer, selectClock(state).nowMs));
  const { id, name, durationMs, endAt } = timer;
  const title = getTimerTitle(timer);
  const isPaused = endAt === null;

  return (
    <Card role="group" aria-label={title} style={hasEnded && styles.ended}>
      <Stack direction="row" gap="xs" style={styles.header}>
        <Touchable aria-label={`Rename ${title}`} onPress={() => onRename(id)} style={styles.title}>
          <Text variant="label" style={styles.name}>
            {isolateText(title)}
            {name !== '' && (
              <Text variant="small" tone="textMuted">{` · ${formatLength(durationMs)}`}</Text>
            )}
          </Text>
          <Icon name="create-outline" size={16} tone="textMuted" />
        </Touchable>
        <IconButton
          icon="refresh-outline"
          label="Restart"
          onPress={ignoreDoublePress(() => restartTimer(timer))}
        />
        {!hasEnded && (
          <IconButton
            icon="trash-outline"
            label="Delete"
            onPress={ignoreDoublePress(() => deleteTimer(timer))}
          />
        )}
      </Stack>
      <Stack gap="xs" style={styles.body}>
        <TimerReadout timer={timer}>
          <Stack direction="row" gap="xs" style={styles.controls}>
            <Button
              variant="plain"
              label="+1 min"
              onPress={() => updateTimer(id, addTimerMinute)}
            />
            {hasEnded ? (
              <Button label="Stop" onPress={ignoreDoublePress(() => stopTimers([id]))} />
            ) : (
              <IconButton
                isPrimary
                icon={isPaused ? 'play' : 'pause'}
                label={isPaused ? 'Resume' : 'Pause'}
                onPress={ignoreDoublePress(() =>
                  updateTimer(id, isPaused ? resumeTimer : pauseTimer),
                )}
              />
            )}
          </Stack>
        </TimerReadout>
      </Stack>
    </Card>
  );
};

const useStyles = createStylesHook((colours) => ({
  ended: { borderColor: colours.warning, backgroundColor: colours.warningFill },
  header: {
    alignItems: 'flex-start',
    padding: SPACING.xs,
    paddingBottom: 0,
    paddingRight: SPACING.md,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.ms,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  name: { flexShrink: 1, minWidth: 0 },
  body: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.ms },
  controls: { marginLeft: 'auto' },
}));

// Reading the stored value creates every timer anew.
export default memo(TimerCard, isEqual);
