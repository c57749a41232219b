import { RADII } from '@daysheaf/config';
import { memo } from 'react';
import { View } from 'react-native';
import Icon from '../general/Icon.js';
import Text from '../general/Text.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

/** A decorative circle with `icon`, or else with the first letter or digit of `name`. */
const Avatar = ({ name, icon, isFilled }) => {
  const styles = useStyles();
  const tone = isFilled ? 'textOnAccent' : 'accent';
  return (
    <View aria-hidden style={[styles.circle, isFilled && styles.filled]}>
      {icon ? (
        <Icon name={icon} size={20} tone={tone} />
      ) : (
        <Text variant="smallLabel" tone={tone} maxFontSizeMultiplier={1.2}>
          {name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase()}
        </Text>
      )}
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colours.accentFill,
  },
  filled: { backgroundColor: colours.accent },
}));

export default memo(Avatar);
