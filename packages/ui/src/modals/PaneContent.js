import { SPACING } from '@daysheaf/config';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../buttons/Button.js';
import IconButton from '../buttons/IconButton.js';
import Text from '../general/Text.js';
import ScrollPage from '../layout/ScrollPage.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

/**
 * The header and scrolling body of a pane or sheet. The header has `actions` (the props of
 * `IconButton`s), with Cancel and Save if `onSave` is given, else with a close button. `banner` and
 * `footer` do not scroll. The body returns to its top when `contentKey` changes. With
 * `isScrollable={false}`, `children` fill the body and scroll themselves.
 */
const PaneContent = ({
  title,
  actions = [],
  banner,
  footer,
  contentKey,
  headerStyle,
  isScrollable = true,
  saveLabel = 'Save',
  closeLabel,
  isSaving,
  onSave,
  onClose,
  children,
}) => {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xs;
  const scrollRef = useRef(null);
  useLayoutEffect(() => {
    if (contentKey) scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [contentKey]);
  return (
    <>
      <View style={[styles.header, headerStyle]}>
        {onSave && (
          <Button
            variant={closeLabel ? 'plain' : 'destructive'}
            label={closeLabel ?? 'Cancel'}
            onPress={onClose}
          />
        )}
        <Text variant="label" headingLevel={2} isCentred={Boolean(onSave)} style={styles.title}>
          {title}
        </Text>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
        {onSave ? (
          <Button variant="plain" label={saveLabel} isDisabled={isSaving} onPress={onSave} />
        ) : (
          <IconButton icon="close" label="Close" onPress={onClose} />
        )}
      </View>
      {banner}
      {isScrollable ? <ScrollPage ref={scrollRef}>{children}</ScrollPage> : children}
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </>
  );
};

const useStyles = createStylesHook((colours) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
    backgroundColor: colours.chrome,
  },
  title: { flex: 1, paddingHorizontal: SPACING.ms },
  footer: { padding: SPACING.xs, borderTopWidth: 1, borderTopColor: colours.border },
}));

export default PaneContent;
