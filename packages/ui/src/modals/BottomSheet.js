import { LAYOUT } from '@daysheaf/config';
import { StyleSheet } from 'react-native';
import { useIsWideLayout } from '../layout/useIsWideLayout.js';
import PaneContent from './PaneContent.js';
import SheetModal from './SheetModal';
import SheetSurface from './SheetSurface.js';

/** A sheet of choices that apply at once, open while mounted. Wide windows centre it. */
const BottomSheet = ({ title, footer, onClose, children }) => {
  const isWide = useIsWideLayout();
  return (
    <SheetModal label={title} style={isWide ? styles.centre : styles.bottom} onClose={onClose}>
      <SheetSurface isFloating={isWide} style={isWide && styles.floatingSheet}>
        <PaneContent title={title} footer={footer} onClose={onClose}>
          {children}
        </PaneContent>
      </SheetSurface>
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  floatingSheet: { width: LAYOUT.formMaxWidth },
});

export default BottomSheet;
