import { RADII, SPACING } from '@daysheaf/config';
import {
  createStylesHook,
  Icon,
  Text,
  TitleBar,
  Touchable,
  useEscapeKey,
  useFormatter,
} from '@daysheaf/ui';
import { useRef } from 'react';
import { View } from 'react-native';

/** The title bar of a list in its selection mode. */
export const SelectionTitleBar = ({ selectedCount, onSelectAll, onEnd }) => (
  <TitleBar
    title={`${useFormatter().formatNumber(selectedCount)} selected`}
    actions={[
      { icon: 'checkmark-done', label: 'Select all', onPress: onSelectAll },
      { icon: 'close', label: 'Stop selecting', onPress: onEnd },
    ]}
  />
);

/** The `actions` for a selection, each `{icon, label, isDisabled, onPress}`. Escape calls `onEnd`. */
export const SelectionToolbar = ({ label, actions, onEnd }) => {
  const styles = useStyles();
  const toolbarRef = useRef(null);
  useEscapeKey(toolbarRef, onEnd);
  const renderAction = ({ icon, label: actionLabel, isDisabled, onPress }, index) => {
    const tone = isDisabled ? 'textMuted' : 'accent';
    return (
      <Touchable key={index} disabled={isDisabled} onPress={onPress} style={styles.button}>
        <Icon name={icon} size={20} tone={tone} />
        <Text variant="captionLabel" tone={tone}>
          {actionLabel}
        </Text>
      </Touchable>
    );
  };
  return (
    <View ref={toolbarRef} role="toolbar" aria-label={label} style={styles.toolbar}>
      {actions.map(renderAction)}
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.card,
    backgroundColor: colours.accentFaintFill,
  },
  button: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
  },
}));
