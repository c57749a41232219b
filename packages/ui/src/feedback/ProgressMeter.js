import { RADII } from '@daysheaf/config';
import { View } from 'react-native';
import Text from '../general/Text.js';
import Stack from '../layout/Stack.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

/** A labelled bar filled to `value` out of `total`. `tone` is `accent` or `success`. */
const ProgressMeter = ({ label, accessibleName = label, value, total, tone = 'accent' }) => {
  const styles = useStyles();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={accessibleName}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      direction="row"
      gap="ms"
    >
      <View style={styles.track}>
        <View style={[styles.fill, styles[tone], { width: `${(100 * value) / total}%` }]} />
      </View>
      <Text variant="small" tone="textMuted">
        {label}
      </Text>
    </Stack>
  );
};

const useStyles = createStylesHook((colours) => ({
  track: { flex: 1, borderRadius: RADII.round, backgroundColor: colours.border },
  fill: { height: 6, borderRadius: RADII.round },
  accent: { backgroundColor: colours.accent },
  success: { backgroundColor: colours.success },
}));

export default ProgressMeter;
