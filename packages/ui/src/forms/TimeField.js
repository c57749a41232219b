import { parseTimeOfDay } from '@daysheaf/core';
import Stack from '../layout/Stack.js';
import { useFormatter } from '../theme/FormatterContext.js';
import ChipGroup from './ChipGroup.js';
import TextField from './TextField.js';

/** The message for text that `parseTimeOfDay` refuses. */
export const INVALID_TIME_MESSAGE = 'Enter a time such as 9:30 am or 14:00.';

/** A typed time. `value` is the typed text; the optional `presets` are `HH:mm` shortcuts. */
const TimeField = ({ label, value, presets, onChangeText, ...textFieldProps }) => {
  const { formatTimeOfDay } = useFormatter();
  const time = parseTimeOfDay(value);
  return (
    <Stack>
      <TextField
        label={label}
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        onChangeText={onChangeText}
        onBlur={() => time && onChangeText(formatTimeOfDay(time))}
        {...textFieldProps}
      />
      {presets && (
        <ChipGroup
          label={`${label} shortcuts`}
          options={presets.map((preset) => ({ value: preset, label: formatTimeOfDay(preset) }))}
          value={time}
          onChange={(preset) => onChangeText(formatTimeOfDay(preset))}
        />
      )}
    </Stack>
  );
};

export default TimeField;
