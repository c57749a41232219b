import { LAYOUT, RADII } from '@daysheaf/config';
import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import Spinner from '../feedback/Spinner.js';
import Icon from '../general/Icon.js';
import { TEXT_STYLES } from '../general/Text.js';
import { useColours } from '../theme/ThemeProvider.js';
import { memoizeControl } from './memoizeControl.js';

const VARIANTS = {
  primary: { mode: 'contained', tone: 'textOnAccent' },
  secondary: { mode: 'outlined', tone: 'text' },
  plain: { mode: 'text', tone: 'accent' },
  destructive: { mode: 'text', tone: 'error' },
};

/** A labelled button. While `isBusy` it shows a spinner and ignores presses. */
const Button = ({
  label,
  accessibleName = label,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  onPress,
}) => {
  const colours = useColours();
  const { mode, tone } = VARIANTS[variant];
  const renderIcon = () =>
    isBusy ? (
      <Spinner size={18} />
    ) : (
      <Icon name={icon} size={20} tone={isDisabled ? 'textMuted' : tone} />
    );

  return (
    <PaperButton
      mode={mode}
      accessibilityLabel={accessibleName}
      textColor={colours[tone]}
      icon={icon || isBusy ? renderIcon : undefined}
      disabled={isBusy || isDisabled}
      maxFontSizeMultiplier={1.4}
      onPress={onPress}
      style={styles.button}
      contentStyle={mode === 'text' ? styles.textContent : styles.content}
      labelStyle={TEXT_STYLES.label}
    >
      {label}
    </PaperButton>
  );
};

const styles = StyleSheet.create({
  button: { borderRadius: RADII.card },
  content: { minHeight: 48 },
  textContent: { minHeight: LAYOUT.touchTarget },
});

export default memoizeControl(Button);
