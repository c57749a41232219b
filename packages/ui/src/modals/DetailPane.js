import { LAYOUT, RADII, SPACING } from '@daysheaf/config';
import { useRef } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import Button from '../buttons/Button.js';
import IconButton from '../buttons/IconButton.js';
import Text from '../general/Text.js';
import ScrollPage from '../layout/ScrollPage.js';
import { useIsWideLayout } from '../layout/useIsWideLayout.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import Overlay from './Overlay.js';
import { useEscapeKey } from './useEscapeKey';

/**
 * The container of one record: a pane beside the list in wide windows, otherwise a bottom sheet.
 * With `onSave` the header has Cancel and Save; without it, a close button.
 */
const DetailPane = ({ title, isSaving, onSave, onClose, children }) => {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const paneRef = useRef(null);
  useEscapeKey(paneRef, onClose);

  const content = (
    <>
      <View style={[styles.header, isWide && styles.paneHeader]}>
        {onSave && <Button variant="destructive" label="Cancel" onPress={onClose} />}
        <Text variant="label" headingLevel={2} isCentred={Boolean(onSave)} style={styles.title}>
          {title}
        </Text>
        {onSave ? (
          <Button variant="plain" label="Save" isDisabled={isSaving} onPress={onSave} />
        ) : (
          <IconButton icon="close" label="Close" onPress={onClose} />
        )}
      </View>
      <ScrollPage>{children}</ScrollPage>
    </>
  );

  if (isWide) {
    return (
      <View ref={paneRef} role="dialog" aria-label={title} style={styles.pane}>
        <KeyboardAvoidingView behavior="padding" style={styles.paneContent}>
          {content}
        </KeyboardAvoidingView>
      </View>
    );
  }
  return (
    <Overlay label={title} style={styles.overlay} closesOnBackdrop onClose={onClose}>
      <View style={[styles.sheet, onSave && styles.editorSheet]}>{content}</View>
    </Overlay>
  );
};

const useStyles = createStylesHook((colours) => ({
  pane: {
    width: LAYOUT.detailPaneWidth,
    borderLeftWidth: 1,
    borderLeftColor: colours.border,
    backgroundColor: colours.surface,
  },
  paneContent: { flex: 1 },
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    maxHeight: '90%',
    overflow: 'hidden',
    borderTopLeftRadius: RADII.modal,
    borderTopRightRadius: RADII.modal,
    backgroundColor: colours.surface,
  },
  editorSheet: { height: '90%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
    backgroundColor: colours.chrome,
  },
  paneHeader: {
    minHeight: 72,
    borderBottomWidth: 3,
    borderBottomColor: colours.headerRule,
    backgroundColor: colours.surface,
  },
  title: { flex: 1, paddingHorizontal: SPACING.ms },
}));

export default DetailPane;
