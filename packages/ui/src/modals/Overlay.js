import { createContext, useContext } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { createStylesHook } from '../theme/ThemeProvider.js';

/** While its value is true, overlays render nothing. Modals draw above any covering view. */
export const OverlaysHiddenContext = createContext(false);

/** A modal layer with a backdrop. Escape and the Android back button call `onClose`. */
const Overlay = ({ label, style, closesOnBackdrop = false, onClose, children }) => {
  const styles = useStyles();
  if (useContext(OverlaysHiddenContext)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        onStartShouldSetResponder={() => closesOnBackdrop}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.content, style]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = createStylesHook((colours) => ({
  backdrop: { backgroundColor: colours.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
}));

export default Overlay;
