import { LAYOUT, SPACING } from '@daysheaf/config';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../buttons/IconButton.js';
import Text from '../general/Text.js';
import Stack from '../layout/Stack.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import Overlay from './Overlay.js';

/** A modal panel at the trailing edge, open while mounted. */
const SidePanel = ({ title, onClose, children }) => {
  const styles = useStyles();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} style={styles.overlay} closesOnBackdrop onClose={onClose}>
      <ScrollView style={styles.panel} contentContainerStyle={{ paddingTop, paddingBottom }}>
        <Stack direction="row" style={styles.header}>
          <Text variant="subtitle" headingLevel={2}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Stack>
        {children}
      </ScrollView>
    </Overlay>
  );
};

const useStyles = createStylesHook((colours) => ({
  overlay: { alignItems: 'flex-end' },
  panel: { width: LAYOUT.menuWidth, backgroundColor: colours.surface },
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
}));

export default SidePanel;
