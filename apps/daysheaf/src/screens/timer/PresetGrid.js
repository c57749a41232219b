import { RADII } from '@daysheaf/config';
import { TIMER_PRESETS } from '@daysheaf/core/timer';
import { createStylesHook, ignoreDoublePress, Stack, Text, Touchable } from '@daysheaf/ui';
import { memo } from 'react';
import { formatLength } from './timerTexts.js';

const PresetGrid = ({ onStart }) => {
  const styles = useStyles();
  return (
    <Stack role="group" aria-label="Quick start" direction="wrap">
      {TIMER_PRESETS.map((durationMs) => (
        <Touchable
          key={durationMs}
          aria-label={`Start ${formatLength(durationMs)}`}
          onPress={ignoreDoublePress(() => onStart({ name: '', durationMs }))}
          style={styles.preset}
        >
          <Text variant="label" tone="accent" isCentred maxFontSizeMultiplier={1.3}>
            {formatLength(durationMs)}
          </Text>
        </Touchable>
      ))}
    </Stack>
  );
};

const useStyles = createStylesHook((colours) => ({
  preset: {
    flexGrow: 1,
    flexBasis: '21%',
    minHeight: 48,
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: colours.accentFill,
  },
}));

export default memo(PresetGrid);
