import { LAYOUT } from '@daysheaf/config';
import { Pressable } from 'react-native';
import { createStylesHook } from '../theme/ThemeProvider.js';

/** The base of every control: minimum target size, hover and pressed states, keyboard activation. */
const Touchable = ({ role = 'button', style, activeStyle, onPress, ...pressableProps }) => {
  const styles = useStyles();

  // react-native-web activates only the `button` role with the space bar.
  const handleKeyDown = (event) => {
    if (event.key !== ' ' || role === 'button') return;
    event.preventDefault();
    if (!event.repeat) onPress(event);
  };

  return (
    <Pressable
      role={role}
      onPress={onPress}
      onKeyDown={handleKeyDown}
      style={({ hovered, pressed }) => [
        styles.target,
        style,
        hovered && styles.hovered,
        activeStyle,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
};

const useStyles = createStylesHook((colours) => ({
  target: { minWidth: LAYOUT.touchTarget, minHeight: LAYOUT.touchTarget, outlineOffset: -2 },
  hovered: { backgroundColor: colours.hoverFill },
  pressed: { opacity: 0.7 },
}));

export default Touchable;
