import { formatDuration, parseDuration } from '@daysheaf/core';
import { Chip, Stack, TextField } from '@daysheaf/ui';

const PRESET_MINUTES = [15, 30, 60, 120];

const DurationField = ({ form: { values, errors, hasSubmitted, setValues, submit } }) => (
  <Stack>
    <TextField
      label="Estimated duration"
      placeholder="No estimate"
      value={values.duration}
      error={hasSubmitted ? errors.duration : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      onChangeText={(duration) => setValues({ duration })}
      onSubmitEditing={submit}
    />
    <Stack role="radiogroup" aria-label="Estimated duration shortcuts" direction="wrap">
      {PRESET_MINUTES.map((minutes) => (
        <Chip
          key={minutes}
          label={formatDuration(minutes)}
          isSelected={minutes === parseDuration(values.duration)}
          onPress={() => setValues({ duration: formatDuration(minutes) })}
        />
      ))}
    </Stack>
  </Stack>
);

export default DurationField;
