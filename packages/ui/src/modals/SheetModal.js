import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useColours } from '../theme/ThemeProvider.js';
import { OverlaysHiddenContext } from './Overlay.js';
import PrivacyCover from './PrivacyCover.js';

/** A modal layer whose content slides up. The backdrop and the back button call `onClose`. */
const SheetModal = ({ label, style, onClose, children }) => {
  const { backdrop } = useColours();
  if (useContext(OverlaysHiddenContext)) return null;
  return (
    <Modal
      isVisible
      avoidKeyboard
      statusBarTranslucent
      aria-label={label}
      backdropColor={backdrop}
      backdropOpacity={1}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={[styles.modal, style]}
    >
      {children}
      <PrivacyCover />
    </Modal>
  );
};

const styles = StyleSheet.create({ modal: { margin: 0 } });

export default SheetModal;
