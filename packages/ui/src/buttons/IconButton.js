import { RADII } from '@daysheaf/config';
import Spinner from '../feedback/Spinner.js';
import Icon from '../general/Icon.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import { memoizeControl } from './memoizeControl.js';
import Touchable from './Touchable.js';

/** A round button with an icon. `label` is its accessible name. */
const IconButton = ({ icon, label, isPrimary = false, isBusy = false, onPress }) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={styles.button}
      activeStyle={isPrimary && styles.primary}
    >
      {isBusy ? <Spinner /> : <Icon name={icon} tone={isPrimary ? 'textOnAccent' : 'text'} />}
    </Touchable>
  );
};

const useStyles = createStylesHook((colours) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  primary: { backgroundColor: colours.accent, outlineOffset: 2 },
}));

export default memoizeControl(IconButton);
