import { LAYOUT, RADII, SPACING } from '@daysheaf/config';
import { getNumberSymbols } from '@daysheaf/core/numbers';
import { createStylesHook, Icon, Text, Touchable, useFormatter } from '@daysheaf/ui';
import { memo } from 'react';
import { View } from 'react-native';
import { KEYS, LANDSCAPE_ROWS, PORTRAIT_ROWS } from './keys.js';

const KEY_GAP = 6;
const TONES = { operator: 'accent', equals: 'textOnAccent' };

const Key = ({ id, onKey }) => {
  const styles = useStyles();
  const { digits, decimal } = getNumberSymbols(useFormatter());
  const { label = id, text = digits[id] ?? decimal, icon, kind = 'number' } = KEYS[id] ?? {};
  const isCommand = kind === 'command';
  return (
    <Touchable
      aria-label={label}
      // react-native-web otherwise shows no pressed state for a tap shorter than 50 ms.
      delayPressIn={0}
      style={[styles.key, styles[kind]]}
      activeStyle={kind in TONES && styles[kind]}
      onPress={() => onKey(id)}
    >
      {icon ? (
        <Icon name={icon} size={24} />
      ) : (
        <Text
          variant={isCommand ? 'smallLabel' : 'body'}
          tone={TONES[kind]}
          maxFontSizeMultiplier={1.2}
          style={!isCommand && styles.symbol}
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
};

/** Fills the space that `style` gives it, with keys of at least the minimum target size. */
const Keypad = ({ isLandscape, style, onKey }) => {
  const styles = useStyles();
  const rows = isLandscape ? LANDSCAPE_ROWS : PORTRAIT_ROWS;
  const minHeight = rows.length * (LAYOUT.touchTarget + KEY_GAP) - KEY_GAP;
  return (
    <View role="group" aria-label="Keypad" style={[styles.keypad, { minHeight }, style]}>
      {rows.map((ids) => (
        <View key={ids[0]} style={styles.row}>
          {ids.map((id) => (
            <Key key={id} id={id} onKey={onKey} />
          ))}
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  keypad: { gap: KEY_GAP },
  row: { flex: 1, flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADII.modal,
    outlineOffset: SPACING.xs / 2,
    userSelect: 'none',
  },
  number: { backgroundColor: colours.card },
  function: { backgroundColor: colours.chrome },
  command: { backgroundColor: colours.chrome },
  operator: { borderColor: colours.accentFill, backgroundColor: colours.accentFill },
  equals: { borderColor: colours.accent, backgroundColor: colours.accent },
  symbol: { fontSize: 24, lineHeight: 30 },
}));

export default memo(Keypad);
