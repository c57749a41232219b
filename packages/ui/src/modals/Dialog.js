import { LAYOUT, RADII, SPACING } from '@daysheaf/config';
import { ScrollView, View } from 'react-native';
import Button from '../buttons/Button.js';
import Text from '../general/Text.js';
import Stack from '../layout/Stack.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import Overlay from './Overlay.js';

/**
 * A centred dialog, open while mounted. Each of `actions` holds the props of a `Button`. `footer`
 * stays in view above them.
 */
const Dialog = ({ title, message, footer, actions = [], onClose, children }) => {
  const styles = useStyles();
  return (
    <Overlay label={title} style={styles.overlay} onClose={onClose}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text variant="subtitle" headingLevel={2}>
            {title}
          </Text>
          {message && <Text tone="textMuted">{message}</Text>}
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
        <Stack direction="wrap" style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="plain" {...action} />
          ))}
        </Stack>
      </View>
    </Overlay>
  );
};

const useStyles = createStylesHook((colours) => ({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '92%',
    maxWidth: LAYOUT.formMaxWidth,
    maxHeight: '80%',
    borderRadius: RADII.modal,
    backgroundColor: colours.surface,
    boxShadow: `0 2px 8px ${colours.shadow}`,
  },
  content: { gap: SPACING.ms, padding: SPACING.lg, paddingBottom: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  actions: { justifyContent: 'flex-end', padding: SPACING.ms },
}));

export default Dialog;
