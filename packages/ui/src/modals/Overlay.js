import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { createStylesHook } from '../theme/ThemeProvider.js';
import PrivacyCover from './PrivacyCover.js';
import { useEscapeKey } from './useEscapeKey';

/** While its value is true, overlays render nothing. Modals draw above any covering view. */
export const OverlaysHiddenContext = createContext(false);

// On the web, a modal that another one covers stays exposed to screen readers unless it is hidden.
const SetParentCoveredContext = createContext(null);

/** A modal layer with a backdrop. Escape and the Android back button call `onClose`. */
const Overlay = ({ label, style, closesOnBackdrop = false, onClose, children }) => {
  const styles = useStyles();
  const backdropRef = useRef(null);
  useEscapeKey(backdropRef, onClose);
  const [isCovered, setIsCovered] = useState(false);
  const setParentCovered = useContext(SetParentCoveredContext);
  useEffect(() => {
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [setParentCovered]);
  // Modals that mount in one commit stack child first, so a nested one returns a commit later.
  const isHidden = useContext(OverlaysHiddenContext);
  const [wasHidden, setWasHidden] = useState(isHidden);
  useEffect(() => setWasHidden(isHidden), [isHidden]);

  if (isHidden) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onClose}
    >
      <View
        ref={backdropRef}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        onStartShouldSetResponder={() => closesOnBackdrop}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.content, style]}>
        <SetParentCoveredContext value={setIsCovered}>
          <OverlaysHiddenContext value={wasHidden}>{children}</OverlaysHiddenContext>
        </SetParentCoveredContext>
      </KeyboardAvoidingView>
      <PrivacyCover />
    </Modal>
  );
};

const useStyles = createStylesHook((colours) => ({
  backdrop: { backgroundColor: colours.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
}));

export default Overlay;
