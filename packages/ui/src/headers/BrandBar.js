import { SPACING } from '@daysheaf/config';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Wordmark from '../general/Wordmark.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

/** The bar above every signed-in screen: the app name, then `children` at the trailing edge. */
const BrandBar = ({ children }) => {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.xs;
  return (
    <View role="banner" style={[styles.bar, { paddingTop }]}>
      <Wordmark />
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
    backgroundColor: colours.chrome,
  },
  actions: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
}));

export default BrandBar;
