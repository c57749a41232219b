import { formatDuration, parseTimeOfDay } from '@daysheaf/core';
import { shiftTimeOfDay } from '@daysheaf/core/alarmEdits';
import { Chip, Stack, Text, TimeField, useFormatter } from '@daysheaf/ui';
import { StyleSheet } from 'react-native';

const STEP_MINUTES = [-60, -5, 5, 60];

/** The time in large digits, with steps that need no keyboard and the time until it rings. */
const AlarmTimeField = ({ form }) => {
  const { values, errors, hasSubmitted, ringText, setValues, submit } = form;
  const { formatTimeOfDay } = useFormatter();
  const time = parseTimeOfDay(values.time);

  const renderStep = (minuteCount) => {
    const durationText = formatDuration(Math.abs(minuteCount));
    return (
      <Chip
        key={minuteCount}
        role="button"
        label={`${minuteCount < 0 ? '−' : '+'}${durationText}`}
        onPress={() =>
          time && setValues({ time: formatTimeOfDay(shiftTimeOfDay(time, minuteCount)) })
        }
      />
    );
  };

  return (
    <Stack gap="ms">
      <TimeField
        label="Time"
        isLabelHidden
        isLarge
        value={values.time}
        error={hasSubmitted ? errors.time : undefined}
        selectTextOnFocus
        onChangeText={(text) => setValues({ time: text })}
        onSubmitEditing={submit}
      />
      <Stack direction="wrap" style={styles.steps}>
        {STEP_MINUTES.map(renderStep)}
      </Stack>
      <Text role="status" variant="smallLabel" tone={ringText ? 'accent' : 'textMuted'} isCentred>
        {ringText ?? 'Enter a time to see when it rings'}
      </Text>
    </Stack>
  );
};

const styles = StyleSheet.create({ steps: { justifyContent: 'center' } });

export default AlarmTimeField;
