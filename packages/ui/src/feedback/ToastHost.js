import { LAYOUT, RADII, SPACING, UNDO_TIMEOUT_MS } from '@daysheaf/config';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import Button from '../buttons/Button.js';
import Text from '../general/Text.js';
import { useIsWideLayout } from '../layout/useIsWideLayout.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

const CONFIRMATION_TIMEOUT_MS = 2_500;
const TAB_BAR_CLEARANCE = 80;

/**
 * Shows a message at the bottom of the window, replacing the previous one.
 * @param {{message: string, isError?: boolean, durationMs?: number,
 *   action?: {label: string, onPress: () => void}}} toast
 */
export function showToast(toast) {
  const defaultMs = toast.action || toast.isError ? UNDO_TIMEOUT_MS : CONFIRMATION_TIMEOUT_MS;
  Toast.show({ type: 'message', visibilityTime: toast.durationMs ?? defaultMs, props: toast });
}

/** Hides the current message. */
export function hideToast() {
  Toast.hide();
}

const ToastCard = ({ message, isError, action }) => {
  const styles = useStyles();
  const handleAction = () => {
    hideToast();
    action.onPress();
  };
  return (
    <View style={[styles.card, isError && styles.errorCard]}>
      <View style={styles.message}>
        <Text role="alert" variant="small" numberOfLines={3}>
          {message}
        </Text>
      </View>
      {action && <Button variant="plain" label={action.label} onPress={handleAction} />}
    </View>
  );
};

const TOAST_RENDERERS = {
  message: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

/** Renders the messages of `showToast`. */
const ToastHost = () => {
  const clearance = useIsWideLayout() ? SPACING.lg : TAB_BAR_CLEARANCE;
  const bottomOffset = useSafeAreaInsets().bottom + clearance;
  return <Toast config={TOAST_RENDERERS} position="bottom" bottomOffset={bottomOffset} />;
};

const useStyles = createStylesHook((colours) => ({
  card: {
    width: '92%',
    maxWidth: LAYOUT.formMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderLeftWidth: 4,
    borderLeftColor: colours.success,
    borderRadius: RADII.card,
    backgroundColor: colours.hoverFill,
    boxShadow: `0 2px 12px ${colours.shadow}`,
  },
  errorCard: { borderLeftColor: colours.error },
  message: { flex: 1, margin: SPACING.ms },
}));

export default ToastHost;
