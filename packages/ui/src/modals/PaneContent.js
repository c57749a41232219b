import { SPACING } from '@daysheaf/config';
import { View } from 'react-native';
import Button from '../buttons/Button.js';
import IconButton from '../buttons/IconButton.js';
import Text from '../general/Text.js';
import ScrollPage from '../layout/ScrollPage.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

/**
 * The header and scrolling body of a pane or sheet. With `onSave` the header has Cancel and Save;
 * without it, `actions` (the props of `IconButton`s) and a close button. `banner` does not scroll.
 */
const PaneContent = ({
  title,
  actions = [],
  banner,
  headerStyle,
  isSaving,
  onSave,
  onClose,
  children,
}) => {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.header, headerStyle]}>
        {onSave && <Button variant="destructive" label="Cancel" onPress={onClose} />}
        <Text variant="label" headingLevel={2} isCentred={Boolean(onSave)} style={styles.title}>
          {title}
        </Text>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
        {onSave ? (
          <Button variant="plain" label="Save" isDisabled={isSaving} onPress={onSave} />
        ) : (
          <IconButton icon="close" label="Close" onPress={onClose} />
        )}
      </View>
      {banner}
      <ScrollPage>{children}</ScrollPage>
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
}));

export default PaneContent;
