import { RADII } from '@daysheaf/config';
import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeProvider.js';

/** The surface of a sheet. With `isFloating`, its bottom corners are rounded too. */
const SheetSurface = ({ isFloating, style, children }) => {
  const styles = useStyles();
  return <View style={[styles.sheet, isFloating && styles.floating, style]}>{children}</View>;
};

const useStyles = createStylesHook((colours) => ({
  sheet: {
    maxHeight: '90%',
    overflow: 'hidden',
    borderTopLeftRadius: RADII.modal,
    borderTopRightRadius: RADII.modal,
    backgroundColor: colours.surface,
  },
  floating: { borderRadius: RADII.modal },
}));

export default SheetSurface;
