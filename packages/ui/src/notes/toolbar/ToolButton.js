import { RADII } from '@daysheaf/config';
import { Platform, View } from 'react-native';
import Touchable from '../../buttons/Touchable.js';
import Icon from '../../general/Icon.js';
import Text from '../../general/Text.js';
import { createStylesHook, getFontFamily } from '../../theme/ThemeProvider.js';

// React Native has no `aria-pressed`.
const PRESSED_PROP = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';
const SERIF_FONT = Platform.OS === 'ios' ? 'Georgia' : 'serif';

/**
 * A toolbar button that shows `glyph` (text in `glyphStyle`), `icon`, or both side by side. A toggle
 * has `isActive`.
 */
const ToolButton = ({ label, icon, glyph, glyphStyle, isActive, isDisabled, onPress }) => {
  const styles = useStyles();
  const tone = isActive ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={label}
      {...{ [PRESSED_PROP]: isActive }}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <View aria-hidden style={[styles.face, isActive && styles.activeFace]}>
        {glyph && (
          <Text tone={tone} allowFontScaling={false} style={[styles.glyph, styles[glyphStyle]]}>
            {glyph}
          </Text>
        )}
        {icon && <Icon name={icon} tone={tone} />}
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook((colours) => ({
  button: { padding: 2, borderRadius: RADII.card },
  disabled: { opacity: 0.35 },
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.transparent,
    borderRadius: RADII.card,
  },
  activeFace: { borderColor: colours.accent, backgroundColor: colours.accentFill },
  glyph: { fontSize: 18 },
  heading: { fontSize: 16, fontFamily: getFontFamily('semibold') },
  bold: { fontFamily: getFontFamily('bold') },
  italic: { fontSize: 20, fontStyle: 'italic', fontFamily: SERIF_FONT },
  underline: { textDecorationLine: 'underline' },
  strike: { textDecorationLine: 'line-through' },
  highlight: { paddingHorizontal: 5, borderRadius: RADII.tag, backgroundColor: colours.highlight },
  marker: { fontSize: 13, fontFamily: getFontFamily('semibold') },
  quote: { marginTop: 14, fontSize: 36, lineHeight: 24, fontFamily: SERIF_FONT },
}));

export default ToolButton;
