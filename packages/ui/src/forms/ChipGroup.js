import Chip from '../buttons/Chip.js';
import Stack from '../layout/Stack.js';

/** A single choice among `options`, each `{value, label}`, as chips that follow `children`. */
const ChipGroup = ({ label, options, value, onChange, children }) => (
  <Stack role="radiogroup" aria-label={label} direction="wrap">
    {children}
    {options.map((option) => (
      <Chip
        key={option.label}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Stack>
);

export default ChipGroup;
