import { RADII, SPACING } from '@daysheaf/config';
import {
  ContentColumn,
  createStylesHook,
  Icon,
  ignoreDoublePress,
  Text,
  Touchable,
} from '@daysheaf/ui';

const RunControl = ({ icon, label, isPrimary, isDisabled, onPress }) => {
  const styles = useStyles();
  const tone = isPrimary ? 'textOnAccent' : 'text';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={ignoreDoublePress(onPress)}
      style={[styles.control, isDisabled && styles.disabled]}
      activeStyle={isPrimary && styles.primary}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant={isPrimary ? 'subtitle' : 'small'} tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
};

/** The footer of the Run screen. Its main control keeps the focus from the first step to Done. */
const RunControls = ({ run, isOpen, onAction, onClose }) => {
  const styles = useStyles();
  const nextLabel = run.stepIndex === run.steps.length - 1 ? 'Finish' : 'Next';
  return (
    <ContentColumn direction="row" style={styles.row}>
      {isOpen && (
        <RunControl
          icon="play-skip-back-outline"
          label="Back"
          isDisabled={run.stepIndex === 0}
          onPress={() => onAction('back')}
        />
      )}
      <RunControl
        isPrimary
        label={isOpen ? nextLabel : 'Done'}
        onPress={isOpen ? () => onAction('next') : onClose}
      />
      {isOpen && (
        <RunControl
          icon="play-skip-forward-outline"
          label="Skip"
          onPress={() => onAction('skip')}
        />
      )}
    </ContentColumn>
  );
};

const useStyles = createStylesHook((colours) => ({
  row: { paddingHorizontal: SPACING.ms, paddingVertical: SPACING.xs },
  control: {
    minWidth: 72,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  primary: { flex: 1, outlineOffset: 2, backgroundColor: colours.accent },
  disabled: { opacity: 0.4 },
}));

export default RunControls;
