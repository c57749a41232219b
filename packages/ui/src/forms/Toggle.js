import { RADII, SPACING } from '@daysheaf/config';
import { View } from 'react-native';
import Touchable from '../buttons/Touchable.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

/** An on/off switch. Unlike the platform switch on the web, its target is 44 dp high. */
const Toggle = ({ label, isOn, onChange }) => {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook((colours) => ({
  target: { justifyContent: 'center', paddingHorizontal: SPACING.ms, borderRadius: RADII.card },
  track: {
    width: 44,
    padding: 3,
    borderRadius: RADII.round,
    backgroundColor: colours.controlBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colours.accent },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADII.round,
    backgroundColor: colours.textOnAccent,
  },
}));

export default Toggle;
