import { formatDuration, parseDuration } from '@daysheaf/core';
import { ChipGroup, Stack, TextField } from '@daysheaf/ui';

const PRESETS = [15, 30, 60, 120].map((minutes) => ({
  value: minutes,
  label: formatDuration(minutes),
}));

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
    <ChipGroup
      label="Estimated duration shortcuts"
      options={PRESETS}
      value={parseDuration(values.duration)}
      onChange={(minutes) => setValues({ duration: formatDuration(minutes) })}
    />
  </Stack>
);

export default DurationField;
