import { LAYOUT, RADII, SPACING, UNDO_TIMEOUT_MS } from '@daysheaf/config';
import { useLayoutEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import Button from '../buttons/Button.js';
import IconButton from '../buttons/IconButton.js';
import Text from '../general/Text.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

const CONFIRMATION_TIMEOUT_MS = 2_500;
const BOTTOM_BAR_CLEARANCE = 80;
// A press can miss an Undo button that is still moving.
const NO_ANIMATION = { type: 'timing', duration: 0 };

let toastState = { toast: null, suppressorCount: 0 };
const listeners = new Set();

function updateToastState(changes) {
  toastState = { ...toastState, ...changes };
  listeners.forEach((listener) => listener());
}

function addListener(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const useToastState = () => useSyncExternalStore(addListener, () => toastState);

const useBottomOffset = () => useSafeAreaInsets().bottom + BOTTOM_BAR_CLEARANCE;

/**
 * Shows a message at the bottom of the window, replacing the previous one.
 * @param {{message: string, isError?: boolean, isDismissible?: boolean, durationMs?: number,
 *   action?: {label: string, onPress: () => void}}} toast
 */
export function showToast(toast) {
  const defaultMs = toast.action || toast.isError ? UNDO_TIMEOUT_MS : CONFIRMATION_TIMEOUT_MS;
  updateToastState({ toast });
  Toast.show({
    type: 'message',
    visibilityTime: toast.durationMs ?? defaultMs,
    onHide: () => toastState.toast === toast && updateToastState({ toast: null }),
  });
}

/** Hides the current message. */
export function hideToast() {
  Toast.hide();
}

/** While `isActive`, `ToastHost` shows no message. */
export function useToastSuppression(isActive) {
  useLayoutEffect(() => {
    if (!isActive) return undefined;
    updateToastState({ suppressorCount: toastState.suppressorCount + 1 });
    return () => updateToastState({ suppressorCount: toastState.suppressorCount - 1 });
  }, [isActive]);
}

/** @returns {boolean} Whether a new message would show at once and replace none. */
export function useIsToastHostIdle() {
  const { toast, suppressorCount } = useToastState();
  return !toast && suppressorCount === 0;
}

const ToastCard = ({ message, isError, isDismissible, action }) => {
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
      {isDismissible && <IconButton icon="close" label="Dismiss" onPress={hideToast} />}
    </View>
  );
};

const RootToast = () => {
  const { toast, suppressorCount } = useToastState();
  return toast && suppressorCount === 0 && <ToastCard {...toast} />;
};
const TOAST_RENDERERS = { message: ({ isVisible }) => isVisible && <RootToast /> };

/** Renders the messages of `showToast`. */
const ToastHost = () => (
  <Toast
    config={TOAST_RENDERERS}
    position="bottom"
    animationConfig={NO_ANIMATION}
    bottomOffset={useBottomOffset()}
  />
);

/**
 * Takes over the current message in a modal, which covers `ToastHost`. A second host of the library
 * would drop a message, and its Undo, when the modal opens or closes.
 */
export const ModalToast = () => {
  const styles = useStyles();
  const bottom = useBottomOffset();
  const { toast } = useToastState();
  useToastSuppression(true);
  return (
    toast && (
      <View style={[styles.modalSlot, { bottom }]}>
        <ToastCard {...toast} />
      </View>
    )
  );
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
  modalSlot: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  errorCard: { borderLeftColor: colours.error },
  message: { flex: 1, margin: SPACING.ms },
}));

export default ToastHost;
