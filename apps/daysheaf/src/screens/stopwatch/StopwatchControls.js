import { Stack } from '@daysheaf/ui';
import { RoundButton } from '@daysheaf/ui/clock';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

/** Lap or Reset, and Start or Stop. Each button keeps the keyboard focus when its label changes. */
const StopwatchControls = ({ status, actions: { onStart, onStop, onLap, onReset } }) => {
  const mainButtonRef = useRef(null);
  const isRunning = status === 'running';
  const handleReset = () => {
    // The pressed button becomes disabled, which would drop the focus.
    mainButtonRef.current.focus();
    onReset();
  };

  return (
    <Stack direction="row" style={styles.row}>
      <RoundButton
        variant="secondary"
        label={status === 'stopped' ? 'Reset' : 'Lap'}
        isDisabled={status === 'idle'}
        onPress={isRunning ? onLap : handleReset}
      />
      <RoundButton
        ref={mainButtonRef}
        variant={isRunning ? 'stop' : 'primary'}
        label={isRunning ? 'Stop' : 'Start'}
        onPress={isRunning ? onStop : onStart}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: 288, justifyContent: 'space-between' },
});

export default StopwatchControls;
