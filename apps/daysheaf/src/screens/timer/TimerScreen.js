import { SPACING } from '@daysheaf/config';
import { TIMER_LIMIT_MESSAGES, TIMER_LIMITS } from '@daysheaf/core/timer';
import {
  Button,
  Notice,
  ScrollPage,
  showToast,
  Stack,
  StatusMessage,
  TitleBar,
  useFormatter,
} from '@daysheaf/ui';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import NotificationBanner from '../../shared/NotificationBanner.js';
import NewTimerDialog from './NewTimerDialog.js';
import PresetGrid from './PresetGrid.js';
import RecentTimers from './RecentTimers.js';
import RenameTimerDialog from './RenameTimerDialog.js';
import TimerCard from './TimerCard.js';
import { selectTimers } from './timerSelectors.js';
import { useTimerActions } from './useTimerActions.js';

const RING_CONDITION = Platform.select({
  web: 'Timers ring here only while this tab stays open.',
  ios: 'Turn silent mode off to hear your timers.',
});

const TimerScreen = () => {
  const { formatCount } = useFormatter();
  const { startTimer } = useTimerActions();
  const isFocused = useIsFocused();
  const timers = useSelector(selectTimers, shallowEqual);
  const [isCreating, setIsCreating] = useState(false);
  const [renamedId, setRenamedId] = useState(null);
  const renamedTimer = timers.find(({ id }) => id === renamedId);
  const scrollRef = useRef(null);

  const handleStart = useCallback(
    (setting) => {
      scrollRef.current.scrollTo({ y: 0 });
      return startTimer(setting);
    },
    [startTimer],
  );
  const openNewTimer = () =>
    timers.length < TIMER_LIMITS.timerCount
      ? setIsCreating(true)
      : showToast({ message: TIMER_LIMIT_MESSAGES.tooMany, isError: true });

  return (
    <>
      <TitleBar
        title="Timer"
        subtitle={timers.length > 0 ? formatCount(timers.length, 'timer') : undefined}
        actions={[{ icon: 'add', label: 'New timer', isPrimary: true, onPress: openNewTimer }]}
      />
      <ScrollPage ref={scrollRef} contentStyle={styles.page}>
        <PresetGrid onStart={handleStart} />
        <Stack>
          <NotificationBanner />
          {timers.map((timer) => (
            <TimerCard key={timer.id} timer={timer} onRename={setRenamedId} />
          ))}
          {timers.length === 0 && (
            <StatusMessage
              icon="hourglass-outline"
              title="No timers running"
              description="Choose a time above, or set your own."
            >
              <Button label="Set a timer" onPress={openNewTimer} />
            </StatusMessage>
          )}
          {RING_CONDITION && timers.length > 0 && <Notice message={RING_CONDITION} />}
        </Stack>
        <RecentTimers onStart={handleStart} />
      </ScrollPage>
      {isFocused && isCreating && (
        <NewTimerDialog onStart={handleStart} onClose={() => setIsCreating(false)} />
      )}
      {isFocused && renamedTimer && (
        <RenameTimerDialog timer={renamedTimer} onClose={() => setRenamedId(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ page: { gap: SPACING.md } });

export default TimerScreen;
