import { LAYOUT } from '@daysheaf/config';
import { useRef, useState } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalToast } from '../feedback/ToastHost.js';
import { useIsWideLayout } from '../layout/useIsWideLayout.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import Overlay from './Overlay.js';
import PaneContent from './PaneContent.js';
import SheetSurface from './SheetSurface.js';
import { useEscapeKey } from './useEscapeKey';
import { usePaneFocus } from './usePaneFocus';

/**
 * The container of one record: a pane beside the list in wide windows, otherwise a bottom sheet.
 * With `isExpanded` it is wider than the list, or fills the window. Other props go to `PaneContent`.
 */
const DetailPane = ({ isExpanded, ...contentProps }) => {
  const { title, onSave, onClose } = contentProps;
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const { top: paddingTop, left: paddingLeft, right: paddingRight } = useSafeAreaInsets();
  const paneRef = useRef(null);
  useEscapeKey(paneRef, onClose);
  usePaneFocus(paneRef, Boolean(onSave));
  // `KeyboardAvoidingView` knows its position only relative to its parent.
  const [paneTop, setPaneTop] = useState(0);
  const measurePane = () => paneRef.current?.measureInWindow((x, y) => setPaneTop(y));

  if (isWide) {
    return (
      <View
        ref={paneRef}
        role="dialog"
        aria-label={title}
        tabIndex={-1}
        style={[styles.pane, isExpanded && styles.expandedPane]}
        onLayout={Platform.OS === 'web' ? undefined : measurePane}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={paneTop}
          style={styles.paneContent}
        >
          <PaneContent {...contentProps} headerStyle={styles.paneHeader} />
        </KeyboardAvoidingView>
      </View>
    );
  }
  if (isExpanded) {
    return (
      <Overlay label={title} onClose={onClose}>
        <View style={[styles.window, { paddingTop, paddingLeft, paddingRight }]}>
          <PaneContent {...contentProps} headerStyle={styles.windowHeader} />
          <ModalToast />
        </View>
      </Overlay>
    );
  }
  return (
    <Overlay label={title} style={styles.overlay} closesOnBackdrop onClose={onClose}>
      <SheetSurface style={onSave && styles.editorSheet}>
        <PaneContent {...contentProps} />
      </SheetSurface>
      <ModalToast />
    </Overlay>
  );
};

const useStyles = createStylesHook((colours) => ({
  pane: {
    width: LAYOUT.detailPaneWidth,
    outlineOffset: -2,
    borderLeftWidth: 1,
    borderLeftColor: colours.border,
    backgroundColor: colours.surface,
  },
  expandedPane: { flex: 1.5 },
  window: { flex: 1, backgroundColor: colours.surface },
  windowHeader: { backgroundColor: colours.surface },
  paneContent: { flex: 1 },
  paneHeader: {
    minHeight: 72,
    borderBottomWidth: 3,
    borderBottomColor: colours.headerRule,
    backgroundColor: colours.surface,
  },
  overlay: { justifyContent: 'flex-end' },
  editorSheet: { height: '90%' },
}));

export default DetailPane;
