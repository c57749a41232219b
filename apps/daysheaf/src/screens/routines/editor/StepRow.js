import { LAYOUT, RADII, SPACING } from '@daysheaf/config';
import { formatSeconds } from '@daysheaf/core';
import { formatCountdown } from '@daysheaf/core/clockDigits';
import {
  createStylesHook,
  FormField,
  GrowingField,
  Icon,
  ignoreDoublePress,
  Stack,
  Text,
  TextField,
  Touchable,
} from '@daysheaf/ui';
import { View } from 'react-native';
import ReorderHandle from '../../../shared/ReorderHandle.js';
import { convertToStep, findStepErrors } from './stepValues.js';

const TIMER_INPUTS = [
  { name: 'minutes', label: 'Minutes' },
  { name: 'seconds', label: 'Seconds' },
];

const TimerFields = ({ step, error, autoFocus, onChange, onSubmit }) => {
  const styles = useStyles();
  return (
    <FormField error={error} style={styles.indented}>
      <Stack direction="row">
        {TIMER_INPUTS.map(({ name, label }, index) => (
          <TextField
            key={name}
            label={label}
            placeholder="0"
            value={step[name]}
            aria-invalid={Boolean(error)}
            autoFocus={autoFocus && index === 0}
            autoComplete="off"
            inputMode="numeric"
            style={styles.flexible}
            onChangeText={(text) => onChange({ [name]: text })}
            onSubmitEditing={onSubmit}
          />
        ))}
      </Stack>
    </FormField>
  );
};

/** The inputs of one step. Those of its timer show while `isExpanded` or invalid. */
const StepRow = ({
  step,
  number,
  reorderer,
  isExpanded,
  onToggle,
  onChange,
  onRemove,
  onSubmit,
}) => {
  const styles = useStyles();
  const errors = findStepErrors(step);
  const { title, durationSec } = convertToStep(step);
  const name = title || `step ${number}`;
  const hasTimer = durationSec !== null && !errors.timer;
  const showsTimer = isExpanded || Boolean(errors.timer);
  return (
    <Stack gap="xs">
      <View style={styles.row}>
        <ReorderHandle rowKey={step.id} title={name} reorderer={reorderer} />
        <GrowingField
          label={`Step ${number}`}
          value={step.title}
          isInvalid={Boolean(errors.title)}
          onChangeText={(text) => onChange({ title: text.replace(/\n/g, ' ') })}
          onSubmit={onSubmit}
        />
        <Touchable
          aria-label={`Timer for ${name}: ${hasTimer ? formatSeconds(durationSec) : 'none'}`}
          aria-expanded={showsTimer}
          onPress={onToggle}
          style={[styles.button, styles.timerButton]}
          activeStyle={showsTimer && styles.expandedButton}
        >
          {hasTimer ? (
            <Text variant="smallLabel" tone="accent" maxFontSizeMultiplier={1.4}>
              {formatCountdown(durationSec)}
            </Text>
          ) : (
            <Icon name="timer-outline" tone="textMuted" />
          )}
        </Touchable>
        <Touchable
          aria-label={`Remove ${name}`}
          onPress={ignoreDoublePress(onRemove)}
          style={styles.button}
        >
          <Icon name="close" tone="textMuted" />
        </Touchable>
      </View>
      {errors.title && <FormField error={errors.title} style={styles.indented} />}
      {showsTimer && (
        <TimerFields
          step={step}
          error={errors.timer}
          autoFocus={isExpanded}
          onChange={onChange}
          onSubmit={onSubmit}
        />
      )}
    </Stack>
  );
};

const useStyles = createStylesHook((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.sm },
  flexible: { flex: 1 },
  indented: { marginLeft: LAYOUT.touchTarget - SPACING.sm, marginBottom: SPACING.sm },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
  timerButton: { minWidth: 52, marginLeft: SPACING.xs, paddingHorizontal: SPACING.xs },
  expandedButton: { backgroundColor: colours.accentFill },
}));

export default StepRow;
