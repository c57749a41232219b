import { LAYOUT } from '@daysheaf/config';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useIsWideLayout } from '../layout/useIsWideLayout.js';
import { useColours } from '../theme/ThemeProvider.js';
import { OverlaysHiddenContext } from './Overlay.js';
import PaneContent from './PaneContent.js';
import SheetSurface from './SheetSurface.js';

/** A sheet of choices that apply at once, open while mounted. Wide windows centre it. */
const BottomSheet = ({ title, onClose, children }) => {
  const { backdrop } = useColours();
  const isWide = useIsWideLayout();
  if (useContext(OverlaysHiddenContext)) return null;
  return (
    <Modal
      isVisible
      avoidKeyboard
      statusBarTranslucent
      aria-label={title}
      animationIn={isWide ? 'fadeIn' : 'slideInUp'}
      animationInTiming={150}
      backdropColor={backdrop}
      backdropOpacity={1}
      backdropTransitionInTiming={150}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={[styles.modal, !isWide && styles.bottomModal]}
    >
      <SheetSurface isFloating={isWide} style={styles.sheet}>
        <PaneContent title={title} onClose={onClose}>
          {children}
        </PaneContent>
      </SheetSurface>
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0, alignItems: 'center' },
  bottomModal: { justifyContent: 'flex-end' },
  sheet: { width: '100%', maxWidth: LAYOUT.formMaxWidth },
});

export default BottomSheet;
